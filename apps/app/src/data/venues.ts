import type { Venue, VenuePin } from '@nearby/domain/contracts/venue'
import type { Category } from '@nearby/domain/vocabulary'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { api } from './api'

/** The whole area around a province, so that moving the map tells the server nothing. */
export const useVenuePins = (category: Category, province: string) =>
  useQuery({
    queryKey: ['pins', province, category],
    queryFn: async () =>
      (await api.get<{ businesses: VenuePin[] }>('/businesses', { params: { category, province } }))
        .data.businesses,
  })

/** The venue, with the events of every page loaded so far. */
export const useVenue = (id: string) =>
  useInfiniteQuery({
    queryKey: ['venue', id],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Venue>(`/businesses/${encodeURIComponent(id)}`, { params: { cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages[0] && { ...pages[0], events: pages.flatMap((page) => page.events) },
    staleTime: 0,
  })
