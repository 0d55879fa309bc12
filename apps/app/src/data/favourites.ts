// The server's list, and over it the taps that the server has not yet answered.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { MINUTE_MS } from '@nearby/domain/day'
import { type Favourites, withFavourite, withKnownTitles } from '@nearby/domain/favourites'
import { hashKey, queryOptions } from '@tanstack/react-query'
import { create } from 'zustand'
import { api } from './api'
import { queryClient } from './query-client'
import { bearer, PRIVATE, useSession } from './session'
import { STORED } from './stored-queries'

const queryKey = [PRIVATE, 'favourites']
const confirmedFavourites = () => queryClient.getQueryData<Favourites>(queryKey)

export const favouritesQuery = queryOptions({
  ...STORED,
  queryKey,
  queryFn: async ({ signal }) =>
    withKnownTitles(
      (await api.get<Favourites>('/favourites', { signal })).data,
      confirmedFavourites(),
    ),
  // Reminders hang on it, so each launch, resume and reconnection asks again.
  staleTime: 0,
  refetchInterval: 5 * MINUTE_MS,
})

/** `event` is null for a removal. */
type Tap = { id: string; event: EventSummary | null }

type FavouritesState = {
  confirmed: Favourites | undefined
  taps: Tap[]
  /** The two together. */
  shown: Favourites
  savedIds: ReadonlySet<string>
}

const NONE: Favourites = { events: [], gone: [] }

function stateWith(taps: Tap[]): FavouritesState {
  const confirmed = confirmedFavourites()
  const shown = taps.reduce(
    (list, { id, event }) => withFavourite(list, id, event),
    confirmed ?? NONE,
  )
  return { confirmed, taps, shown, savedIds: new Set(shown.events.map(({ id }) => id)) }
}

export const useFavourites = create(() => stateWith([]))

const changeTaps = (change: (taps: Tap[]) => Tap[]) =>
  useFavourites.setState(({ taps }) => stateWith(change(taps)))

const QUERY_HASH = hashKey(queryKey)
queryClient.getQueryCache().subscribe(({ query }) => {
  if (
    query.queryHash === QUERY_HASH &&
    confirmedFavourites() !== useFavourites.getState().confirmed
  )
    changeTaps((taps) => taps)
})
useSession.subscribe(({ session }, before) => {
  if (session?.token !== before.session?.token) changeTaps(() => [])
})

/** Redraws its caller only when this one event is saved or removed. */
export const useIsSaved = (id: string): boolean => useFavourites(({ savedIds }) => savedIds.has(id))

async function send({ id, event }: Tap) {
  const path = `/favourites/${id}`
  const saved = event && (await api.put<EventSummary>(path)).data
  if (!event) await api.delete(path)
  const state = queryClient.getQueryState<Favourites>(queryKey)
  if (state?.data) {
    queryClient.setQueryData(queryKey, withFavourite(state.data, id, saved))
    // A list that is on its way may have been read before this write.
    if (state.fetchStatus !== 'idle') void queryClient.refetchQueries({ queryKey })
  } else {
    await queryClient.cancelQueries({ queryKey })
    await queryClient.prefetchQuery(favouritesQuery)
  }
}

let lastWrite: Promise<unknown> = Promise.resolve()

/** Shows at once, and is undone if it rejects. Writes go out in the order of their taps. */
export function setFavourite(id: string, event: EventSummary | null): Promise<void> {
  const tap = { id, event }
  const owner = bearer()
  changeTaps((taps) => [...taps, tap])
  const write = lastWrite
    .then(() => (bearer() === owner ? send(tap) : undefined))
    .finally(() => changeTaps((taps) => taps.filter((other) => other !== tap)))
  lastWrite = write.catch(() => {})
  return write
}
