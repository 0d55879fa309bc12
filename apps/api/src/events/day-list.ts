import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList } from '@nearby/domain/contracts/event'
import { dayBounds } from '@nearby/domain/day'
import { provinceOf } from '@nearby/domain/provinces'
import { clamp } from 'date-fns/clamp'
import { and, eq } from 'drizzle-orm'
import { selectSummaries } from './columns'
import { isPublished, liesIn, runsDuring } from './conditions'
import { BY_START, PAGE_PROBE, startsAfter, toPage } from './paging'

export async function loadDayList(
  db: Db,
  { day, category, province, endsAfter, cursor }: DayListQuery,
): Promise<DayList> {
  const { from, to } = dayBounds(day)
  const since = endsAfter ? clamp(endsAfter, { start: from, end: to }) : from
  const onTheDay = and(isPublished, runsDuring(since, to), eq(events.category, category))
  if (province) {
    const inTheArea = and(onTheDay, liesIn(events, provinceOf(province).area))
    return {
      events: await selectSummaries(db)
        .where(inTheArea)
        .orderBy(...BY_START),
    }
  }
  const [rows, total] = await Promise.all([
    selectSummaries(db)
      .where(and(onTheDay, startsAfter(cursor)))
      .orderBy(...BY_START)
      .limit(PAGE_PROBE),
    db.$count(events, onTheDay),
  ])
  return { ...toPage(rows), total }
}
