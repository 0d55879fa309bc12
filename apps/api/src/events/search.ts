import type { Db } from '@nearby/db'
import { events, townKey } from '@nearby/db/schema'
import type { EventPage } from '@nearby/domain/contracts/event'
import type { SearchQuery } from '@nearby/domain/contracts/search'
import { dayBounds, dayOf, startOfItalianDay } from '@nearby/domain/day'
import { toCents } from '@nearby/domain/price'
import { CATEGORIES, VENUE_TYPES } from '@nearby/domain/vocabulary'
import { and, eq, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm'
import { findTown } from '../gazetteer/find-town'
import { isPublished, runsAt } from './conditions'
import { BY_START, firstPageOf, PAGE_PROBE, selectStarts, startsAfter } from './paging'

/** The name as typed, and the official one where that differs, as with `Bozen` or a locality. */
function cityKeys({ city, province }: SearchQuery): (SQL | undefined)[] {
  if (!city) return [undefined]
  const town = findTown(city, province)
  return [...new Set([city, 'city' in town ? town.city : city])].map(
    (name) => sql`${events.cityKey} = ${townKey(sql`${name}::text`)}`,
  )
}

/** An event matches if its range overlaps the wanted one. It has both prices, or none and is free. */
function priceMatches({ priceMin, priceMax, free }: SearchQuery) {
  return and(
    free ? sql`coalesce(${events.priceMaxCents}, 0) = 0` : undefined,
    priceMin ? sql`${events.priceMaxCents} >= ${toCents(priceMin)}` : undefined,
    priceMax === null
      ? undefined
      : sql`coalesce(${events.priceMinCents}, 0) <= ${toCents(priceMax)}`,
  )
}

/** What has ended is left out, unless the dates ask for a past day. */
function earliestEnd({ from }: SearchQuery, now: Date): Date {
  return from === null || from === dayOf(now) ? now : startOfItalianDay(from)
}

export function searchEvents(db: Db, query: SearchQuery, now: Date): Promise<EventPage> {
  const { to, province, cursor } = query
  const categories = query.category ? [query.category] : [...CATEGORIES]
  const venueTypes = query.venueType ?? [...VENUE_TYPES]
  const since = earliestEnd(query, now)
  const wanted = and(
    isPublished,
    to ? lt(events.startAt, dayBounds(to).to) : undefined,
    province ? eq(events.province, province) : undefined,
    priceMatches(query),
    startsAfter(cursor),
  )

  // A page of each category and venue type, so that a rare pair costs no walk past the others.
  function startingLater(inCity: SQL | undefined) {
    const ofKind = sql`${events.category} = one_category and ${events.venueType} = one_type`
    const page = selectStarts(db)
      .where(and(wanted, inCity, ofKind, gte(events.startAt, since)))
      .orderBy(...BY_START)
      .limit(PAGE_PROBE)
    return sql`select page.* from unnest(${sql.param(categories)}::text[]) as one_category,
      unnest(${sql.param(venueTypes)}::text[]) as one_type, lateral ${page} as page`
  }

  const cities = cityKeys(query)
  const ofKinds = and(inArray(events.category, categories), inArray(events.venueType, venueTypes))
  const underWay = selectStarts(db).where(and(wanted, or(...cities), ofKinds, runsAt(since)))

  // Asked as one range, the answer would mean sorting all coming events or walking all past ones.
  const parts = [...cities.map(startingLater), ...(cursor && cursor.at >= since ? [] : [underWay])]
  return firstPageOf(db, sql.join(parts, sql` union `))
}
