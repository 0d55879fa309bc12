// Written exactly as the index `events_by_time_and_place` has them, so that it is used.
import { events } from '@nearby/db/schema'
import type { Box } from '@nearby/domain/distance'
import { type Column, inArray, sql } from 'drizzle-orm'

export const isPublished = sql`${events.status} = 'published'`

/** Anyone may open these. Drafts and hidden events are "no longer available". */
export const isPublic = inArray(events.status, ['published', 'cancelled'])

const span = sql`tstzrange(${events.startAt}, ${events.endAt})`

/** Under way at some moment from `from` up to `to`. */
export const runsDuring = (from: Date, to: Date) =>
  sql`${span} && tstzrange(${from.toISOString()}, ${to.toISOString()})`

export const runsAt = (moment: Date) => sql`${span} @> ${moment.toISOString()}::timestamptz`

export const liesIn = (
  { lat, lng }: { lat: Column; lng: Column },
  { south, west, north, east }: Box,
) => sql`point(${lng}, ${lat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`
