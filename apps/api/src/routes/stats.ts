import { businesses, events, statCounts } from '@nearby/db/schema'
import { statInput } from '@nearby/domain/contracts/stat'
import { dayOf } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { and, eq, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { isPublic } from '../events/conditions'
import { readBody } from '../http/input'
import { limitByAddress } from '../http/local-limit'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

export const statsRouter = ({ db, now }: Services) =>
  new Hono().post('/', limitByAddress({ now }, LIMITS.countsPerMinute), async (c) => {
    const { kind, businessId, eventId } = await readBody(c, statInput)
    const subject = eventId
      ? sql`${events} where ${and(eq(events.id, eventId), eq(events.businessId, businessId), isPublic)}`
      : sql`${businesses} where ${eq(businesses.id, businessId)}`
    // One statement checks and counts. Its lock keeps the subject from being deleted in between.
    const counted = await db
      .insert(statCounts)
      .select(
        sql`select ${businessId}::uuid, ${dayOf(now())}::date, ${kind}, ${eventId}::uuid, 1 from ${subject} for key share`,
      )
      .onConflictDoUpdate({
        target: [statCounts.businessId, statCounts.day, statCounts.kind, statCounts.eventId],
        set: { count: sql`${statCounts.count} + 1` },
      })
      .returning({ count: statCounts.count })
    if (counted.length === 0) throw refusal(404, 'not_found')
    return c.body(null, 204)
  })
