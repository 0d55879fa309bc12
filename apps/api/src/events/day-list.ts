import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList } from '@nearby/domain/contracts/event'
import { dayBounds } from '@nearby/domain/day'
import { provinceOf } from '@nearby/domain/provinces'
import { clamp } from 'date-fns/clamp'
import { and, eq, inArray } from 'drizzle-orm'
import { selectSummaries } from './columns'
import { isPublished, liesIn, runsDuring } from './conditions'
import { BY_START, firstPageOf, selectStarts, startsAfter } from './paging'

function listedBy({ day, category, province, endsAfter }: DayListQuery) {
  const { from, to } = dayBounds(day)
  const since = endsAfter ? clamp(endsAfter, { start: from, end: to }) : from
  const inTheArea = province ? liesIn(events, provinceOf(province).area) : undefined
  return and(isPublished, runsDuring(since, to), eq(events.category, category), inTheArea)
}

export async function loadDayList(db: Db, query: DayListQuery): Promise<DayList> {
  const listed = listedBy(query)
  if (query.province)
    return {
      events: await selectSummaries(db)
        .where(listed)
        .orderBy(...BY_START),
    }
  const starts = selectStarts(db).where(and(listed, startsAfter(query.cursor)))
  const [page, total] = await Promise.all([
    firstPageOf(db, starts.getSQL()),
    db.$count(events, listed),
  ])
  return { ...page, total }
}

/** What `loadDayList` would give for a province now, reading only the events that have changed. */
export async function amendDayList(
  db: Db,
  query: DayListQuery,
  old: DayList,
  changedIds: string[],
): Promise<DayList> {
  const changed = await selectSummaries(db).where(
    and(inArray(events.id, changedIds), listedBy(query)),
  )
  const kept = old.events.filter(({ id }) => !changedIds.includes(id))
  return {
    events: [...kept, ...changed].sort((a, b) =>
      (a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt) ? -1 : 1,
    ),
  }
}
