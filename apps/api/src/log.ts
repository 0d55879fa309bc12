import { DrizzleQueryError } from 'drizzle-orm'
import pino from 'pino'

export type Log = pino.Logger

// A failed query's own message lists its parameters, which are users' data.
function withoutUserData(error: Error) {
  const fault = error instanceof DrizzleQueryError && error.cause ? error.cause : error
  return { type: fault.name, code: (fault as NodeJS.ErrnoException).code, stack: fault.stack }
}

/** JSON lines on standard output. Pass errors as `err`. */
export const createLog = (level: pino.LevelWithSilent = 'info'): Log =>
  pino({
    level,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: withoutUserData },
  })
