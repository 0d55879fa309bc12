// Written exactly as the index `events_by_time_and_place` has them, so that it is used.
import { events } from '@nearby/db/schema'
import type { Box } from '@nearby/domain/distance'
import { type Column, inArray, sql } from 'drizzle-orm'

export const isPublished = sql`${events.status} = 'published'`

/** Anyone may open these. Drafts and hidden events are "no longer available". */
export const isPublic = inArray(events.status, ['published', 'cancelled'])

/** Under way at some moment from `from` up to `to`. Null leaves the end open. */
export const runsDuring = (from: Date, to: Date | null) =>
  sql`tstzrange(${events.startAt}, ${events.endAt}) && tstzrange(${from.toISOString()}, ${to?.toISOString() ?? null})`

export const liesIn = (
  { lat, lng }: { lat: Column; lng: Column },
  { south, west, north, east }: Box,
) => sql`point(${lng}, ${lat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`
