import type { CatalogueChange, Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import type { DayList, EventSummary } from '@nearby/domain/contracts/event'
import { dayBounds } from '@nearby/domain/day'
import { type Box, boxesOverlap } from '@nearby/domain/distance'
import { provinceOf } from '@nearby/domain/provinces'
import type { Category } from '@nearby/domain/vocabulary'
import { clamp } from 'date-fns/clamp'
import { and, eq } from 'drizzle-orm'
import { selectSummaries } from './columns'
import { isPublished, liesIn, runsDuring } from './conditions'
import { BY_START, firstPageOf, selectStarts, startsAfter } from './paging'

/** What, when and where the events of one list are. */
export type Scope = { category: Category; from: Date; to: Date; area: Box | undefined }

export function scopeOf({ day, category, province, endsAfter }: DayListQuery): Scope {
  const { from, to } = dayBounds(day)
  return {
    category,
    from: endsAfter ? clamp(endsAfter, { start: from, end: to }) : from,
    to,
    area: province ? provinceOf(province).area : undefined,
  }
}

export const isInScope = (
  { category, from, to, area }: Scope,
  extent: Omit<CatalogueChange, 'ids'>,
): boolean =>
  extent.category === category &&
  Math.max(extent.fromMs, from.getTime()) < Math.min(extent.toMs, to.getTime()) &&
  (!area || boxesOverlap(area, extent))

const listedIn = ({ category, from, to, area }: Scope) =>
  and(
    isPublished,
    runsDuring(from, to),
    eq(events.category, category),
    area && liesIn(events, area),
  )

export async function loadDayList(db: Db, query: DayListQuery): Promise<DayList> {
  const listed = listedIn(scopeOf(query))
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

const extentOf = ({ category, startAt, endAt, lat, lng }: EventSummary) => ({
  category,
  fromMs: Date.parse(startAt),
  toMs: Date.parse(endAt),
  south: lat,
  north: lat,
  west: lng,
  east: lng,
})

/** What `loadDayList` would give for a province now, given what is left of the changed events. */
export function amendDayList(
  scope: Scope,
  old: DayList,
  changedIds: string[],
  current: EventSummary[],
): DayList {
  const changed = current.filter(
    (event) => event.status === 'published' && isInScope(scope, extentOf(event)),
  )
  const kept = old.events.filter(({ id }) => !changedIds.includes(id))
  return {
    events: [...kept, ...changed].sort((a, b) =>
      (a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt) ? -1 : 1,
    ),
  }
}
