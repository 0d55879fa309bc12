// When an event may take place, and the dates of one that repeats.
import {
  DAY_MS,
  type Day,
  dayOf,
  daysBetween,
  HOUR_MS,
  italianInstant,
  italianOffsetMs,
  shiftDay,
  timeOf,
} from './day'
import { LIMITS } from './limits'

export type Span = { startAt: Date; endAt: Date }
export type Repeat = { alsoOn: Day[]; repeatWeeklyUntil: Day | null }

const SMALL_HOURS_END = '07:00'

export const hasEnded = ({ endAt }: Pick<Span, 'endAt'>, now: Date): boolean => endAt <= now

export const isTooFarAhead = (startAt: Date, now: Date): boolean =>
  Number(startAt) - Number(now) > LIMITS.daysAhead * DAY_MS

/** Whether `19:00` to `01:00`, written under one date, ends on the next morning. */
export const endsNextMorning = (startTime: string, endTime: string): boolean =>
  endTime < startTime && endTime < SMALL_HOURS_END

/** The same time on Italian clocks, days later; an hour on where the spring change skips it. */
export function daysLater(instant: Date, days: number): Date {
  if (days === 0) return instant
  const day = shiftDay(dayOf(instant), days)
  const asUtc = Date.parse(`${day}T${timeOf(instant)}Z`)
  return (
    italianInstant(day, timeOf(instant)) ?? new Date(asUtc - italianOffsetMs(asUtc - 3 * HOUR_MS))
  )
}

/** Every day on which the event starts, in order. Its own and each added one repeat weekly. */
export function startDays(first: Day, { alsoOn, repeatWeeklyUntil }: Repeat): Day[] {
  const days = new Set([first, ...alsoOn])
  // A Set's iterator also visits what is added on the way.
  for (const day of days) {
    const next = shiftDay(day, 7)
    if (repeatWeeklyUntil && next <= repeatWeeklyUntil) days.add(next)
    if (days.size > LIMITS.datesPerRepeat) break
  }
  return [...days].sort()
}

/** One span for each start day, all at the same wall-clock times. */
export function spansOf(event: Span & Repeat): Span[] {
  const first = dayOf(event.startAt)
  return startDays(first, event).map((day) => {
    const startAt = daysLater(event.startAt, daysBetween(first, day))
    const endAt = daysLater(event.endAt, daysBetween(first, day))
    const length = Number(event.endAt) - Number(event.startAt)
    return { startAt, endAt: endAt > startAt ? endAt : new Date(Number(startAt) + length) }
  })
}
