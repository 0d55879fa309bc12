// The week's lists for one area. Only the day, the category and the province are ever sent.
import type { DayList } from '@nearby/domain/contracts/event'
import { type Day, dayOf, HOUR_MS, MINUTE_MS } from '@nearby/domain/day'
import { CATEGORIES, type Category } from '@nearby/domain/vocabulary'
import { useInfiniteQuery, useQueries } from '@tanstack/react-query'
import { useDeferredValue, useEffect, useMemo } from 'react'
import { api } from './api'
import { usePreferences } from './preferences'
import { queryClient } from './query-client'
import { STORED } from './stored-queries'
import { currentViewpoint } from './viewpoint'

export type DayListScope = { day: Day; category: Category; province: string | null }

const DAY_LISTS = 'day-list'
const keyOf = ({ day, category, province }: DayListScope) =>
  [DAY_LISTS, province, day, category] as const

async function fetchDayList(scope: DayListScope, cursor?: string | null): Promise<DayList> {
  const now = Date.now()
  // To the hour, so that everyone shares the server's cached answer.
  const thisHour = new Date(now - (now % HOUR_MS)).toISOString()
  const endsAfter = scope.province === null && scope.day === dayOf(now) ? thisHour : null
  return (await api.get<DayList>('/events', { params: { ...scope, endsAfter, cursor } })).data
}

const dayListQuery = (scope: DayListScope) => ({
  ...STORED,
  queryKey: keyOf(scope),
  queryFn: () => fetchDayList(scope),
})

/** Asks for the list that Home opens on, so that it travels while Home is first drawn. */
export function requestFirstList(): void {
  const { category } = usePreferences.getState()
  const { province } = currentViewpoint()
  void queryClient.prefetchQuery(dayListQuery({ day: dayOf(Date.now()), category, province }))
}

/** After a write that may have changed what is on. */
export const refreshDayLists = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [DAY_LISTS] })

/**
 * Loads the chosen list first, then the other days and the other category, so that no later switch
 * needs a request. Returns the chosen category's queries, day by day, and all of them.
 */
export function useWeekOfLists(days: Day[], chosen: DayListScope) {
  const { province } = chosen
  const chosenHasAnswered =
    (queryClient.getQueryState(keyOf(chosen))?.status ?? 'pending') !== 'pending'
  // Starting thirteen requests takes a while, so the chosen list's cards are painted first.
  const restMayLoad = useDeferredValue(chosenHasAnswered, false) && chosenHasAnswered
  const awaited = restMayLoad ? null : `${chosen.day} ${chosen.category}`
  const queries = useMemo(
    () =>
      CATEGORIES.flatMap((category) =>
        days.map((day) => ({
          ...dayListQuery({ day, category, province }),
          enabled: awaited === null || awaited === `${day} ${category}`,
          refetchInterval: 10 * MINUTE_MS,
        })),
      ),
    [days, province, awaited],
  )
  const results = useQueries({ queries })

  // Once this area's week is in, past days and other areas make room for it.
  const complete = results.every((result) => result.isSuccess)
  useEffect(() => {
    if (!complete) return
    queryClient.removeQueries({
      queryKey: [DAY_LISTS],
      predicate: ({ queryKey }) => queryKey[1] !== province || !days.includes(String(queryKey[2])),
    })
  }, [complete, province, days])

  const first = CATEGORIES.indexOf(chosen.category) * days.length
  return { queries: results.slice(first, first + days.length), all: results }
}

/** The pages of all Italy after the first. None loads until `fetchNextPage` asks for it. */
export const useLaterPages = (scope: DayListScope, firstCursor: string | null) =>
  useInfiniteQuery({
    queryKey: [...keyOf(scope), 'after', firstCursor],
    queryFn: ({ pageParam }) => fetchDayList(scope, pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  })
