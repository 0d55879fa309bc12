// What a card says about when an event is, as facts that the app puts into words.
import { type Day, dayOf, daysBetween, HOUR_MS, MINUTE_MS, shiftDay, timeOf, toMs } from './day'
import type { Category, EventStatus } from './vocabulary'

export type Timed = { startAt: string; endAt: string; category: Category; status: EventStatus }

/** Until then, the small hours still belong to the night before. */
export const NIGHT_ENDS = '06:00'

export type EventState =
  | { kind: 'cancelled' | 'ended' | 'onNow' | 'until' }
  | { kind: 'startsIn'; minutes: number }
  | { kind: 'dayCount'; day: number; of: number }

/** `range` is `23:30–05:00`; `from` is `From Sat 23:00`, which leaves the end to the status line. */
export type TimeStyle = 'allDay' | 'range' | 'from'

/** How many days a festival runs, or 1 for a single day or night, however late it ends. */
export function countDays({ startAt, endAt, category }: Timed): number {
  const longestSitting = (category === 'nightlife' ? 24 : 12) * HOUR_MS
  if (toMs(endAt) - toMs(startAt) <= longestSitting) return 1
  const lastDay = shiftDay(dayOf(endAt), timeOf(endAt) <= NIGHT_ENDS ? -1 : 0)
  return Math.max(1, daysBetween(dayOf(startAt), lastDay) + 1)
}

const fillsItsDays = ({ startAt, endAt }: Timed) =>
  timeOf(startAt) === '00:00' && ['00:00', '23:59'].includes(timeOf(endAt))

/** `listDay` is the day whose list shows the card, or null outside Home. */
export function timeStyleOf(event: Timed, listDay: Day | null): TimeStyle {
  if (fillsItsDays(event)) return 'allDay'
  const begunEarlier = listDay !== null && dayOf(event.startAt) < listDay
  return begunEarlier || countDays(event) > 1 ? 'from' : 'range'
}

/** The status line, or null where the time says it all. */
export function stateOf(event: Timed, listDay: Day | null, now: number): EventState | null {
  if (event.status === 'cancelled') return { kind: 'cancelled' }
  if (toMs(event.endAt) <= now) return { kind: 'ended' }

  const style = timeStyleOf(event, listDay)
  const today = dayOf(now)
  const dayNumber = daysBetween(dayOf(event.startAt), listDay ?? today) + 1
  const minutes = Math.ceil((toMs(event.startAt) - now) / MINUTE_MS)
  const days = countDays(event)

  if (minutes > 0 && minutes <= 60 && dayNumber <= 1 && style !== 'allDay')
    return { kind: 'startsIn', minutes }
  // Its hours on each day are unknown, so a run of days is never called "on now".
  if (days > 1)
    return dayNumber >= 1 && dayNumber <= days
      ? { kind: 'dayCount', day: dayNumber, of: days }
      : { kind: 'until' }
  if (style === 'allDay') return null
  if (minutes <= 0 && (listDay ?? today) === today) return { kind: 'onNow' }
  return style === 'from' ? { kind: 'until' } : null
}
