import { sendSignal } from '@nearby/db'
import { users, verifications } from '@nearby/db/schema'
import { type Member, profileChange } from '@nearby/domain/contracts/account'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { readBody } from '../http/input'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function accountRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .get('/', signedIn, (c) => c.json(c.var.member))

    .patch('/', signedIn, async (c) => {
      const [changed] = await db
        .update(users)
        .set({ ...(await readBody(c, profileChange)), updatedAt: now() })
        .where(eq(users.id, c.var.member.id))
        .returning({ displayName: users.displayName, reminderLeadMin: users.reminderLeadMin })
      return c.json({ ...c.var.member, ...changed } satisfies Member)
    })

    .delete('/', signedIn, async (c) => {
      const userId = c.var.member.id
      await db.transaction(async (tx) => {
        // Every other table follows through its foreign key.
        await tx.delete(verifications).where(eq(verifications.value, userId))
        await tx.delete(users).where(eq(users.id, userId))
        await sendSignal(tx, 'sessionsEnded', { userId })
      })
      return c.body(null, 204)
    })
}
