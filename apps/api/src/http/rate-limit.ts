// Counts per minute, kept in the database so that several servers share them.
import { rateLimits } from '@nearby/db/schema'
import { MINUTE_MS } from '@nearby/domain/day'
import { eq, lte, sql } from 'drizzle-orm'
import type { Services } from '../services'

// Keys hold e-mail and network addresses, so only a keyed hash of each is stored.
const hashed = ({ auth }: Services, key: string) =>
  new Bun.CryptoHasher('sha256', auth.options.secret).update(key).digest('base64url')

/** Counts one attempt under `key`, and says whether it is within the minute's limit. */
export async function countAttempt(
  services: Services,
  key: string,
  perMinute: number,
): Promise<boolean> {
  const { db, now } = services
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, now()))
  const [row] = await db
    .insert(rateLimits)
    .values({
      key: hashed(services, key),
      count: 1,
      resetsAt: new Date(now().getTime() + MINUTE_MS),
    })
    .onConflictDoUpdate({ target: rateLimits.key, set: { count: sql`${rateLimits.count} + 1` } })
    .returning({ count: rateLimits.count })
  return row !== undefined && row.count <= perMinute
}

export async function forgetAttempts(services: Services, key: string): Promise<void> {
  await services.db.delete(rateLimits).where(eq(rateLimits.key, hashed(services, key)))
}
