import { sendSignal } from '@nearby/db'
import { blocks, users } from '@nearby/db/schema'
import type { MemberList } from '@nearby/domain/contracts/moderation'
import { and, desc, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { readId } from '../http/input'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function blocksRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .get('/', signedIn, async (c) => {
      const members = await db
        .select({ id: users.id, displayName: users.displayName })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(eq(blocks.userId, c.var.member.id))
        .orderBy(desc(blocks.createdAt))
      return c.json({ members } satisfies MemberList)
    })

    .put('/:id', signedIn, async (c) => {
      const [userId, blockedId] = [c.var.member.id, readId(c)]
      if (userId === blockedId) throw refusal(409, 'own_content')
      await db.transaction(async (tx) => {
        const found = await tx
          .select({ id: users.id })
          .from(users)
          .where(eq(users.id, blockedId))
          .for('key share')
        if (found.length === 0) throw refusal(404, 'not_found')
        await tx
          .insert(blocks)
          .values({ userId, blockedId, createdAt: now() })
          .onConflictDoNothing()
        await sendSignal(tx, 'blocksChanged', { userId })
      })
      return c.body(null, 204)
    })

    .delete('/:id', signedIn, async (c) => {
      const [userId, blockedId] = [c.var.member.id, readId(c)]
      await db.transaction(async (tx) => {
        await tx
          .delete(blocks)
          .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)))
        await sendSignal(tx, 'blocksChanged', { userId })
      })
      return c.body(null, 204)
    })
}
