// Which of an area's events the user sees, and in what order. It runs only on the device.
import type { EventSummary } from './contracts/event'
import { type Day, italianInstant, startOfItalianDay, toMs } from './day'
import { haversineKm, type Point, RADIUS_KM, roundedKm } from './distance'
import { NIGHT_ENDS } from './timing'

/** The device's position. A coarse one may be more than half a kilometre off. */
export type Fix = Point & { coarse: boolean }

export type Viewpoint = {
  /** Whose area to load, or null for all Italy. */
  province: string | null
  /** Gives distances, and orders by them. */
  fix: Fix | null
  /** Keeps what is within the radius of the fix, instead of what is inside the province. */
  withinRadius: boolean
}

export type Reached = { event: EventSummary; km: number | null; startMs: number; endMs: number }

/** By distance as shown, then by start. Without a fix, by start alone. */
export function eventsInReach(
  events: readonly EventSummary[],
  { province, fix, withinRadius }: Viewpoint,
): Reached[] {
  const reached: Reached[] = []
  for (const event of events) {
    const km = fix && roundedKm(fix, event)
    const kept =
      withinRadius && km !== null
        ? km <= RADIUS_KM
        : province === null || event.province === province
    if (kept) reached.push({ event, km, startMs: toMs(event.startAt), endMs: toMs(event.endAt) })
  }
  return reached.sort((a, b) => (a.km ?? 0) - (b.km ?? 0) || a.startMs - b.startMs)
}

export const countNotEnded = (reached: readonly Reached[], now: number): number =>
  reached.reduce((count, { endMs }) => count + Number(endMs > now), 0)

/** How many of `day`'s events start in its small hours, and so belong to the night before. */
export function countAfterMidnight(reached: readonly Reached[], day: Day): number {
  const from = toMs(startOfItalianDay(day))
  const to = toMs(italianInstant(day, NIGHT_ENDS) ?? from)
  return reached.filter(({ startMs }) => startMs >= from && startMs < to).length
}

const REAL_MOVE_KM = 0.25

/** A fix wanders by tens of metres. Only a real move, or a finer fix, may re-sort the list. */
export const isWorthResorting = (shown: Fix | null, fresh: Fix): boolean =>
  shown === null || (shown.coarse && !fresh.coarse) || haversineKm(shown, fresh) >= REAL_MOVE_KM
