// Better Auth keeps passwords and sessions. Its own HTTP routes are not mounted: ours call it.
import { randomBytes } from 'node:crypto'
import type { Db } from '@nearby/db'
import { accounts, secrets, sessions, users, verifications } from '@nearby/db/schema'
import { LIMITS } from '@nearby/domain/limits'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { betterAuth } from 'better-auth/minimal'
import { bearer } from 'better-auth/plugins/bearer'
import { sql } from 'drizzle-orm'
import type { Settings } from '../settings'

const DAY_S = 24 * 60 * 60

/** A random secret, made the first time that its name is asked for. */
export async function storedSecret(db: Db, name: string, bytes: number): Promise<string> {
  const fresh = randomBytes(bytes).toString('base64url')
  const [row] = await db
    .insert(secrets)
    .values({ name, value: fresh })
    .onConflictDoUpdate({ target: secrets.name, set: { value: sql`${secrets.value}` } })
    .returning()
  return row?.value ?? fresh
}

export async function createAuth(db: Db, settings: Settings) {
  return betterAuth({
    secret: settings.AUTH_SECRET ?? (await storedSecret(db, 'auth', 32)),
    baseURL: settings.PUBLIC_URL ?? 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      usePlural: true,
      schema: { users, sessions, accounts, verifications },
    }),
    advanced: { database: { generateId: 'uuid' } },
    telemetry: { enabled: false },
    // Its messages carry e-mail addresses.
    logger: { disabled: true },
    user: { fields: { name: 'displayName' } },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: LIMITS.passwordMinLength,
      maxPasswordLength: LIMITS.passwordMaxLength,
      revokeSessionsOnPasswordReset: true,
    },
    session: { expiresIn: 180 * DAY_S, updateAge: DAY_S, freshAge: 0 },
    verification: { storeIdentifier: 'hashed' },
    databaseHooks: {
      session: {
        create: {
          before: async (session) => ({ data: { ...session, ipAddress: null, userAgent: null } }),
        },
      },
    },
    // Without the signature, a token read from the database or a backup would open the account.
    plugins: [bearer({ requireSignature: true })],
  })
}

export type Auth = Awaited<ReturnType<typeof createAuth>>
