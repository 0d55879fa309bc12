import type { EventPage } from '@nearby/domain/contracts/event'
import type { TypedFilters } from '@nearby/domain/contracts/search'
import { useInfiniteQuery } from '@tanstack/react-query'
import { api } from './api'

/** The events of every page loaded so far. */
export const useSearch = (filters: TypedFilters, enabled: boolean) =>
  useInfiniteQuery({
    queryKey: ['search', filters],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<EventPage>('/events/search', { params: { ...filters, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
    enabled,
  })
