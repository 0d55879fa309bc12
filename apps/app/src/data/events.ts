import type { EventDetail, EventSummary } from '@nearby/domain/contracts/event'
import { useQuery } from '@tanstack/react-query'
import { api } from './api'
import { queryClient } from './query-client'

const eventKey = (id: string) => ['event', id] as const
const summaryKey = (id: string) => ['event-summary', id] as const

/** Lets an event's screens open at once, and offline, from what its card already knows. */
export const rememberSummary = (event: EventSummary): void =>
  void queryClient.setQueryData(summaryKey(event.id), event)

/** `known` is the best that can be shown so far: the detail, or else the card's summary. */
export function useEvent(id: string) {
  const query = useQuery({
    queryKey: eventKey(id),
    queryFn: async () => (await api.get<EventDetail>(`/events/${encodeURIComponent(id)}`)).data,
    staleTime: 0,
  })
  return { query, known: query.data ?? queryClient.getQueryData<EventSummary>(summaryKey(id)) }
}
