import type { Db } from '@nearby/db'
import { statCounts } from '@nearby/db/schema'
import type { StatCounts, Statistics } from '@nearby/domain/contracts/dashboard'
import { type Day, daysFrom, shiftDay } from '@nearby/domain/day'
import { and, between, eq, sql } from 'drizzle-orm'

type Scope = { businessId: string; eventId: string | null; today: Day; days: number }

const zeros = (): StatCounts => ({ view: 0, profile_open: 0, map_click: 0, ticket_click: 0 })

export async function readStatistics(db: Db, scope: Scope): Promise<Statistics> {
  const first = shiftDay(scope.today, 1 - scope.days)
  const { day, kind, count, businessId, eventId } = statCounts
  const rows = await db
    .select({ day, kind, count: sql`sum(${count})`.mapWith(Number) })
    .from(statCounts)
    .where(
      and(
        eq(businessId, scope.businessId),
        scope.eventId ? eq(eventId, scope.eventId) : undefined,
        between(day, first, scope.today),
      ),
    )
    .groupBy(day, kind)

  const totals = zeros()
  const byDay = new Map(daysFrom(first, scope.days).map((day) => [day, { day, ...zeros() }]))
  for (const row of rows) {
    Object.assign(byDay.get(row.day) ?? {}, { [row.kind]: row.count })
    totals[row.kind] += row.count
  }
  return { totals, days: [...byDay.values()] }
}
