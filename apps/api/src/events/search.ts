import type { Db } from '@nearby/db'
import { events, townKey } from '@nearby/db/schema'
import type { EventPage } from '@nearby/domain/contracts/event'
import type { SearchQuery } from '@nearby/domain/contracts/search'
import { dayBounds, dayOf, startOfItalianDay } from '@nearby/domain/day'
import { toCents } from '@nearby/domain/price'
import { and, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm'
import { findTown } from '../gazetteer/find-town'
import { selectSummaries } from './columns'
import { isPublished } from './conditions'
import { BY_START, PAGE_PROBE, startsAfter, toPage } from './paging'

/** The name as typed, and the official one where that differs, as with `Bozen` or a locality. */
function cityKeys({ city, province }: SearchQuery): (SQL | undefined)[] {
  if (!city) return [undefined]
  const town = findTown(city, province)
  return [...new Set([city, 'city' in town ? town.city : city])].map(
    (name) => sql`${events.cityKey} = ${townKey(sql`${name}::text`)}`,
  )
}

/** An event matches if its range overlaps the wanted one. No price counts as 0. */
function priceMatches({ priceMin, priceMax, free }: SearchQuery) {
  const low = sql`coalesce(${events.priceMinCents}, ${events.priceMaxCents}, 0)`
  const high = sql`coalesce(${events.priceMaxCents}, ${events.priceMinCents}, 0)`
  return and(
    free ? sql`${high} = 0` : undefined,
    priceMin ? sql`${high} >= ${toCents(priceMin)}` : undefined,
    priceMax === null ? undefined : sql`${low} <= ${toCents(priceMax)}`,
  )
}

/** What has ended is left out, unless the dates ask for a past day. */
function earliestEnd({ from }: SearchQuery, now: Date): Date {
  return from === null || from === dayOf(now) ? now : startOfItalianDay(from)
}

export async function searchEvents(db: Db, query: SearchQuery, now: Date): Promise<EventPage> {
  const { to, category, province, venueType, cursor } = query
  const since = earliestEnd(query, now)
  const wanted = and(
    isPublished,
    to ? lt(events.startAt, dayBounds(to).to) : undefined,
    category ? eq(events.category, category) : undefined,
    province ? eq(events.province, province) : undefined,
    venueType ? inArray(events.venueType, venueType) : undefined,
    priceMatches(query),
    startsAfter(cursor),
  )
  const ids = (where: SQL | undefined) =>
    db.select({ id: events.id, startAt: events.startAt }).from(events).where(and(wanted, where))

  // Asked as one range, the answer would mean sorting all coming events or walking all past ones.
  // So the few under way come from the index of spans, and the rest in order from an index of starts.
  const parts = cityKeys(query).flatMap((inCity) => {
    const later = ids(and(inCity, gte(events.startAt, since)))
      .orderBy(...BY_START)
      .limit(PAGE_PROBE)
    if (cursor && cursor.at >= since) return [later]
    const span = sql`tstzrange(${events.startAt}, ${events.endAt})`
    return [later, ids(and(inCity, sql`${span} @> ${since.toISOString()}::timestamptz`))]
  })
  const page = sql`select id from (${sql.join(parts, sql` union `)}) as found order by start_at, id limit ${PAGE_PROBE}`
  return toPage(
    await selectSummaries(db)
      .where(sql`${events.id} = any(array(${page}))`)
      .orderBy(...BY_START),
  )
}
