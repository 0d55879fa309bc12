// Calendar days and wall-clock times in Italy, whatever the zone of the phone or the server.
import { tzOffset } from '@date-fns/tz/tzOffset'

export const ITALY_ZONE = 'Europe/Rome'
export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** A calendar day in Italy, as `2027-01-09`. */
export type Day = string
/** A moment: a Date, milliseconds since 1970, or an ISO string with its offset. */
export type Instant = Date | number | string

export const toMs = (instant: Instant): number =>
  typeof instant === 'string' ? Date.parse(instant) : Number(instant)

// Asking Intl costs microseconds and a list asks thousands of times. Clocks change on the hour.
const offsetByHour = new Map<number, number>()
const REMEMBERED_HOURS = 50_000

/** How far Italian clocks are ahead of UTC at that moment. */
export function italianOffsetMs(instant: Instant): number {
  const hour = Math.floor(toMs(instant) / HOUR_MS)
  let offset = offsetByHour.get(hour)
  if (offset === undefined) {
    if (offsetByHour.size >= REMEMBERED_HOURS) offsetByHour.clear()
    offset = tzOffset(ITALY_ZONE, new Date(hour * HOUR_MS)) * MINUTE_MS
    offsetByHour.set(hour, offset)
  }
  return offset
}

const wallClock = (instant: Instant): string =>
  new Date(toMs(instant) + italianOffsetMs(instant)).toISOString()

export const dayOf = (instant: Instant): Day => wallClock(instant).slice(0, 10)

/** The time on Italian clocks, as `23:30`. */
export const timeOf = (instant: Instant): string => wallClock(instant).slice(11, 16)

export const shiftDay = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index))

/**
 * The moment when Italian clocks show `time` (`19:30`) on `day`: null for a time that the spring
 * change skips, and the first of the two for one that the autumn change repeats.
 */
export function italianInstant(day: Day, time: string): Date | null {
  const asUtc = Date.parse(`${day}T${time}Z`)
  if (Number.isNaN(asUtc)) return null
  // With the offset of the day before, then of the day after: they differ only at a clock change.
  const readings = [-DAY_MS, DAY_MS].map((aside) => asUtc - italianOffsetMs(asUtc + aside))
  const found = readings.find((ms) => wallClock(ms).startsWith(`${day}T${time}`))
  return found === undefined ? null : new Date(found)
}

/** Clocks change at 01:00 UTC, so the offset at midnight UTC is also that of Italy's midnight. */
export const startOfItalianDay = (day: Day): Date =>
  new Date(Date.parse(day) - italianOffsetMs(day))

/** The day from its first moment up to, but not including, the first of the next. */
export const dayBounds = (day: Day): { from: Date; to: Date } => ({
  from: startOfItalianDay(day),
  to: startOfItalianDay(shiftDay(day, 1)),
})
