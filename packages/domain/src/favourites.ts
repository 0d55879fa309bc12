import type { EventSummary } from './contracts/event'
import { toMs } from './day'

/** A saved event that was hidden or deleted. Only a device that had listed it knows its title. */
export type GoneFavourite = { id: string; title?: string }

export type Favourites = { events: EventSummary[]; gone: GoneFavourite[] }

/** The favourites with one event saved, or with null removed. */
export const withFavourite = (
  { events, gone }: Favourites,
  id: string,
  event: EventSummary | null,
): Favourites => ({
  events: [...events.filter((other) => other.id !== id), ...(event ? [event] : [])],
  gone: gone.filter((other) => other.id !== id),
})

/** Gives events that are gone the titles that an earlier list had for them. */
export function withKnownTitles(fresh: Favourites, earlier: Favourites | undefined): Favourites {
  const known = earlier ? [...earlier.events, ...earlier.gone] : []
  const titles = new Map(known.map(({ id, title }) => [id, title]))
  return { ...fresh, gone: fresh.gone.map(({ id }) => ({ id, title: titles.get(id) })) }
}

/** Upcoming holds all that has not ended, soonest first. Past has the latest first. */
export function groupFavourites(events: EventSummary[], now: number) {
  const inOrder = [...events].sort(
    (a, b) => toMs(a.startAt) - toMs(b.startAt) || (a.id < b.id ? -1 : 1),
  )
  return {
    upcoming: inOrder.filter(({ endAt }) => toMs(endAt) > now),
    past: inOrder.filter(({ endAt }) => toMs(endAt) <= now).reverse(),
  }
}
