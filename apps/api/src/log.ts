import { DrizzleQueryError } from 'drizzle-orm'
import pino from 'pino'

export type Log = pino.Logger

// Libraries quote the value that they choke on, and name the address that they could not reach.
const PERSONAL = [
  /"[\s\S]*"/g,
  /\S+@\S+/g,
  /\b\d{1,3}(\.\d{1,3}){3}\b/g,
  /\b([\da-f]*:){2,}[\da-f]+\b/gi,
]

function withoutUserData(error: unknown) {
  // A failed query's own message lists its parameters.
  const fault = error instanceof DrizzleQueryError ? error.cause : error
  if (!(fault instanceof Error)) return { type: typeof fault }
  const { code, constraint } = fault as { code?: string; constraint?: string }
  const message = PERSONAL.reduce((text, pattern) => text.replace(pattern, '…'), fault.message)
  const stack = fault.stack?.replace(fault.message, '').match(/(?<=^ +at ).*/gm)
  return { type: fault.name, code, constraint, message, stack }
}

/** JSON lines on standard error. Pass errors as `err`. */
export const createLog = (
  level: pino.LevelWithSilent = 'info',
  // Unlike pino's own writer, the console does not throw when the disk is full.
  write = (line: string) => console.error(line.trimEnd()),
): Log =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      hooks: {
        // Given no message, pino would use the error's own, values and all.
        logMethod([first, message], method) {
          if (typeof first === 'string') method.call(this, first)
          else method.call(this, first instanceof Error ? { err: first } : first, message ?? '')
        },
      },
      serializers: { err: withoutUserData },
    },
    { write },
  )
