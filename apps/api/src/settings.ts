import { resolve } from 'node:path'
import { OperatorError, type Storage } from '@nearby/db'
import { z } from 'zod'

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
const PORT_RULE = 'must be a whole number from 0 to 65535'

const environment = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
})

export type Settings = z.output<typeof environment>

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).filter(([, value]) => value?.trim())
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (data) return data
  const faults = new Set(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`))
  throw new OperatorError(`${[...faults].join('; ')}.`)
}

export const storageOf = ({ DATABASE_URL, DATA_DIR }: Settings): Storage =>
  DATABASE_URL ? { kind: 'postgres', url: DATABASE_URL } : { kind: 'folder', path: DATA_DIR }
