import { sendSignal } from '@nearby/db'
import { reports, sessions, users } from '@nearby/db/schema'
import { decisionInput, type MemberList } from '@nearby/domain/contracts/moderation'
import { desc, eq, isNotNull } from 'drizzle-orm'
import { Hono } from 'hono'
import { takeTurn } from '../chat/rooms'
import { readBody, readId } from '../http/input'
import { refusal } from '../http/refusal'
import { moderatorsOnly } from '../middleware/members'
import { readQueue } from '../moderation/queue'
import { isOpenReportOf, KINDS, setMessageHidden } from '../moderation/targets'
import type { Services } from '../services'

export function reviewRouter(services: Services) {
  const { db, now } = services
  const moderator = moderatorsOnly(services)

  return new Hono()
    .get('/queue', moderator, async (c) => c.json(await readQueue(db)))

    .post('/decisions', moderator, async (c) => {
      const { action, ...target } = await readBody(c, decisionInput)
      const { targetType, targetId } = target
      await db.transaction(async (tx) => {
        await takeTurn(tx, targetId)
        const resolved = await tx
          .update(reports)
          .set({ status: 'resolved' })
          .where(isOpenReportOf(target))
          .returning({ id: reports.id })
        if (resolved.length === 0) throw refusal(409, 'already_reviewed')
        if (action === 'hide') await KINDS[targetType].hide(tx, targetId, now())
        else if (targetType === 'message') await setMessageHidden(tx, targetId, false)
      })
      return c.body(null, 204)
    })

    .get('/suspensions', moderator, async (c) => {
      const members = await db
        .select({ id: users.id, displayName: users.displayName })
        .from(users)
        .where(isNotNull(users.suspendedAt))
        .orderBy(desc(users.suspendedAt))
      return c.json({ members } satisfies MemberList)
    })

    .put('/suspensions/:id', moderator, async (c) => {
      const userId = readId(c)
      await db.transaction(async (tx) => {
        const [user] = await tx
          .update(users)
          .set({ suspendedAt: now() })
          .where(eq(users.id, userId))
          .returning()
        if (!user) throw refusal(404, 'not_found')
        // Only the operator unmakes a moderator, so that none can lock the others out.
        if (user.moderator) throw refusal(409, 'is_moderator')
        await tx.delete(sessions).where(eq(sessions.userId, userId))
        await sendSignal(tx, 'sessionsEnded', { userId })
      })
      return c.body(null, 204)
    })

    .delete('/suspensions/:id', moderator, async (c) => {
      await db
        .update(users)
        .set({ suspendedAt: null })
        .where(eq(users.id, readId(c)))
      return c.body(null, 204)
    })
}
