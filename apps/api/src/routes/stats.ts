import { prepared } from '@nearby/db'
import { businesses, events, statCounts } from '@nearby/db/schema'
import { statInput } from '@nearby/domain/contracts/stat'
import { dayOf } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { isPublic } from '../events/conditions'
import { readBody } from '../http/input'
import { limitByAddress } from '../http/local-limit'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

const given = sql.placeholder

/** One statement checks and counts. Its lock keeps the subject from being deleted in between. */
const counter = (name: string, subject: SQL) =>
  prepared(name, (db) =>
    db
      .insert(statCounts)
      .select(
        sql`select ${given('businessId')}::uuid, ${given('day')}::date, ${given('kind')},
          ${given('eventId')}::uuid, 1 from ${subject} for key share`,
      )
      .onConflictDoUpdate({
        target: [statCounts.businessId, statCounts.day, statCounts.kind, statCounts.eventId],
        set: { count: sql`${statCounts.count} + 1` },
      })
      .returning({ count: statCounts.count }),
  )

const countForEvent = counter(
  'count for event',
  sql`${events} where ${and(eq(events.id, given('eventId')), eq(events.businessId, given('businessId')), isPublic)}`,
)
const countForBusiness = counter(
  'count for business',
  sql`${businesses} where ${eq(businesses.id, given('businessId'))}`,
)

export const statsRouter = ({ db, now }: Services) =>
  new Hono().post('/', limitByAddress({ now }, LIMITS.countsPerMinute), async (c) => {
    const action = await readBody(c, statInput)
    const count = action.eventId ? countForEvent : countForBusiness
    const counted = await count(db).execute({ ...action, day: dayOf(now()) })
    if (counted.length === 0) throw refusal(404, 'not_found')
    return c.body(null, 204)
  })
