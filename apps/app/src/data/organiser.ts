// A member's own businesses, with their events and statistics.
import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventTense, Statistics, StatPeriod } from '@nearby/domain/contracts/dashboard'
import type { EventDetail, EventPage } from '@nearby/domain/contracts/event'
import type { StoredImage } from '@nearby/domain/contracts/image'
import type { Place } from '@nearby/domain/contracts/place'
import type { ImageKind } from '@nearby/domain/vocabulary'
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { api } from './api'
import { queryClient } from './query-client'
import { PRIVATE } from './session'

const UPLOAD_TIMEOUT_MS = 90_000
const BUSINESSES_KEY = [PRIVATE, 'businesses']

const read = async <T>(path: string, params?: object) => (await api.get<T>(path, { params })).data
const eventPath = (id: string) => `/events/${encodeURIComponent(id)}`

/** An event shows in day lists, searches, favourites and venue pages, so all of them load again. */
async function write<T>(method: string, url: string, data?: object): Promise<T> {
  try {
    return (await api.request<T>({ method, url, data })).data
  } finally {
    // Also after a failure, since only the answer may have been lost.
    void queryClient.invalidateQueries()
  }
}

export const useOwnBusinesses = () =>
  useQuery({
    queryKey: BUSINESSES_KEY,
    queryFn: async () =>
      (await read<{ businesses: OwnBusiness[] }>('/account/businesses')).businesses,
    staleTime: 0,
  })

/** With an id it edits that business; without, it registers one. */
export async function saveBusiness(id: string | undefined, body: object): Promise<OwnBusiness> {
  const saved = await (id
    ? write<OwnBusiness>('PATCH', `/businesses/${id}`, body)
    : write<OwnBusiness>('POST', '/businesses', body))
  queryClient.setQueryData<OwnBusiness[]>(BUSINESSES_KEY, (known = []) => [
    ...known.filter((business) => business.id !== saved.id),
    saved,
  ])
  return saved
}

export const useOwnEvents = (businessId: string, when: EventTense) =>
  useInfiniteQuery({
    queryKey: [PRIVATE, 'own-events', businessId, when],
    queryFn: ({ pageParam: cursor }) =>
      read<EventPage>(`/businesses/${businessId}/events`, { when, cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ events }) => events),
    staleTime: 0,
  })

/** Never from the cache: a form that opened on an old copy would save it back. Null for no id. */
export const useOwnEvent = (id: string | undefined) =>
  useQuery({
    queryKey: [PRIVATE, 'own-event', id],
    queryFn: () => (id ? read<EventDetail>(`/account${eventPath(id)}`) : null),
    initialData: id ? undefined : null,
    gcTime: 0,
  })

/** With an id it edits that event; without, it makes one for each of the body's dates. */
export const saveEvent = (id: string | undefined, body: object) =>
  write<EventDetail & { dates?: number }>(
    id ? 'PATCH' : 'POST',
    id ? eventPath(id) : '/events',
    body,
  )

export type EventAction = 'publish' | 'cancel' | 'delete'

export const useEventAction = (id: string) =>
  useMutation({
    mutationFn: (action: EventAction) =>
      action === 'delete'
        ? write('DELETE', eventPath(id))
        : write('POST', `${eventPath(id)}/${action}`),
  })

export const useStatistics = (businessId: string, days: StatPeriod, eventId?: string) =>
  useQuery({
    queryKey: [PRIVATE, 'statistics', businessId, days, eventId],
    queryFn: () => read<Statistics>(`/businesses/${businessId}/stats`, { days, eventId }),
    staleTime: 0,
  })

type Address = { address: string; city: string; province: string | null; businessId?: string }

/** Where the server would put an address that has no pin. */
export const usePlaceOf = (address: Address) =>
  useQuery({
    queryKey: [PRIVATE, 'place', address],
    queryFn: () => read<Place>('/account/place', address),
    enabled: address.city.trim() !== '',
    placeholderData: keepPreviousData,
  })

export async function uploadPicture(kind: ImageKind, bytes: ArrayBuffer): Promise<StoredImage> {
  const headers = { 'content-type': 'application/octet-stream' }
  const options = { params: { kind }, headers, timeout: UPLOAD_TIMEOUT_MS }
  return (await api.post<StoredImage>('/images', bytes, options)).data
}
