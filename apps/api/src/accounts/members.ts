import { type Db, prepared } from '@nearby/db'
import { businesses, users } from '@nearby/db/schema'
import type { Member } from '@nearby/domain/contracts/account'
import { and, eq, exists, isNull, sql } from 'drizzle-orm'
import type { Services } from '../services'

const activeUser = prepared('active user', (db) => {
  const id = sql.placeholder('id')
  const owned = db.select({ id: businesses.id }).from(businesses).where(eq(businesses.ownerId, id))
  return db
    .select({ user: users, ownsBusiness: exists(owned).mapWith(Boolean) })
    .from(users)
    .where(and(eq(users.id, id), isNull(users.suspendedAt)))
})

/** Null for an account that is gone or suspended. */
export async function findMember(db: Db, id: string): Promise<Member | null> {
  const [row] = await activeUser(db).execute({ id })
  if (!row) return null
  const { displayName, email, moderator, reminderLeadMin, createdAt } = row.user
  const role = moderator ? 'moderator' : row.ownsBusiness ? 'organiser' : 'member'
  return { id, displayName, email, role, reminderLeadMin, createdAt: createdAt.toISOString() }
}

export type Session = { id: string; member: Member }

export async function findSession({ auth, db }: Services, token: string): Promise<Session | null> {
  // A token is printable ASCII; anything else cannot even be put in a header.
  if (!/^[!-~]+$/.test(token)) return null
  const found = await auth.api.getSession({ headers: { authorization: `Bearer ${token}` } })
  const member = found && (await findMember(db, found.user.id))
  return member && { id: found.session.id, member }
}
