import { reports } from '@nearby/db/schema'
import { REPORTS_TO_HIDE } from '@nearby/domain/chat'
import { reportInput } from '@nearby/domain/contracts/moderation'
import { LIMITS } from '@nearby/domain/limits'
import { Hono } from 'hono'
import { takeTurn } from '../chat/rooms'
import { readBody } from '../http/input'
import { countAttempt } from '../http/rate-limit'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import { isOpenReportOf, KINDS } from '../moderation/targets'
import type { Services } from '../services'

export const reportsRouter = (services: Services) =>
  new Hono().post('/', membersOnly(services), async (c) => {
    const { db, now } = services
    const { reason, ...target } = await readBody(c, reportInput)
    const reporterId = c.var.member.id
    if (!(await countAttempt(services, `report ${reporterId}`, LIMITS.reportsPerMinute)))
      throw refusal(429, 'rate')

    const { column, find, hide } = KINDS[target.targetType]
    await db.transaction(async (tx) => {
      // Reports that arrive together must each count the others.
      await takeTurn(tx, target.targetId)
      const [item] = await find(tx, target.targetId, reporterId)
      if (!item) throw refusal(404, 'not_found')
      if (item.authorId === reporterId) throw refusal(409, 'own_content')
      // Reopening it would let Dismiss undo another moderator's Hide.
      if (item.hidden) return
      await tx
        .insert(reports)
        .values({ [column]: target.targetId, reporterId, reason, createdAt: now() })
        .onConflictDoNothing()
      if (target.targetType !== 'message') return
      if ((await tx.$count(reports, isOpenReportOf(target))) >= REPORTS_TO_HIDE)
        await hide(tx, target.targetId, now())
    })
    return c.json(target, 201)
  })
