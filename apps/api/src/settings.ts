import { resolve } from 'node:path'
import { OperatorError, type Storage } from '@nearby/db'
import { z } from 'zod'

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
const appId = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be an identifier, as in com.example.nearby')
const PORT_RULE = 'must be a whole number from 0 to 65535'

const environment = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000)
    .describe('the port to listen on (3000)'),
  HOST: z
    .string()
    .default('127.0.0.1')
    .describe('the address to listen on (127.0.0.1); 0.0.0.0 for all'),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((path) => resolve(path))
    .describe('where the embedded database lives (./data)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('a PostgreSQL database to use in place of the embedded one'),
  PUBLIC_URL: webAddress
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('the address that people open, as in https://events.example.com'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional()
    .describe('the mail server for password resets, as in smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an e-mail address')
    .optional()
    .describe("the sender of that mail (no-reply at PUBLIC_URL's host)"),
  TRUSTED_PROXIES: z
    .string()
    .regex(/^\d$/, 'must be the number of proxies, from 0 to 9')
    .transform(Number)
    .default(0)
    .describe('how many proxies in front of the server append to X-Forwarded-For (0)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info')
    .describe('debug, info, warn or error (info); debug logs each request'),
  MAPBOX_TOKEN: z
    .string()
    .regex(/^pk\./, 'must be a public token, starting with pk.')
    .optional()
    .describe('a public Mapbox token, for streets on the web app’s map'),
  APP_STORE_URL: webAddress.optional().describe('where share links send an iPhone without the app'),
  PLAY_STORE_URL: webAddress.optional().describe('where share links send Android without the app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional()
    .describe('with IOS_BUNDLE_ID, lets share links open the iOS app'),
  IOS_BUNDLE_ID: appId.optional().describe('the identifier that the iOS app was built with'),
  ANDROID_PACKAGE: appId.optional().describe('the identifier that the Android app was built with'),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (prints) => prints.every((print) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(print)),
      'must be SHA-256 fingerprints, as in 14:6D:…:E5, separated by commas',
    )
    .optional()
    .describe('with ANDROID_PACKAGE, lets share links open the Android app'),
  AUTH_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .optional()
    .describe('signs sessions (generated and kept in the database)'),
})

export type Settings = z.output<typeof environment>

export const SETTING_NAMES = Object.keys(environment.shape)

export const SETTINGS_HELP = [
  '\nSettings, from the environment or a .env file in the current folder:',
  ...Object.entries(environment.shape).map(
    ([name, { description }]) => `  ${name.padEnd(26)}${description}`,
  ),
].join('\n')

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined])
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (data?.SMTP_URL && !data.PUBLIC_URL)
    throw new OperatorError('SMTP_URL needs PUBLIC_URL, from which the links in e-mails are made.')
  if (data) return data
  const faults = new Set(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`))
  throw new OperatorError(`${[...faults].join('; ')}.`)
}

export const storageOf = ({ DATABASE_URL, DATA_DIR }: Settings): Storage =>
  DATABASE_URL ? { kind: 'postgres', url: DATABASE_URL } : { kind: 'folder', path: DATA_DIR }
