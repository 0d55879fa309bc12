// Joins the week's lists with the position: what Home shows for each of its seven days.
import type { DayList } from '@nearby/domain/contracts/event'
import { type Day, dayOf, daysFrom } from '@nearby/domain/day'
import { countNotEnded, eventsInReach, type Reached, type Viewpoint } from '@nearby/domain/reach'
import type { Category } from '@nearby/domain/vocabulary'
import { useEffect, useMemo } from 'react'
import { useLaterPages, useWeekOfLists } from '@/data/day-lists'

export const DAYS_SHOWN = 7
const STILL_MS = 500

/** `count` is of the events in reach that have not ended. Both are null until the day has loaded. */
export type WeekDay = { day: Day; reached: Reached[] | null; count: number | null }

type WeekOptions = { now: number; wantedDay: Day | null; category: Category; viewpoint: Viewpoint }

export function useWeek({ now, wantedDay, category, viewpoint }: WeekOptions) {
  const today = dayOf(now)
  const days = useMemo(() => daysFrom(today, DAYS_SHOWN), [today])
  // A chosen day that has slipped into the past gives way to today.
  const day = wantedDay !== null && days.includes(wantedDay) ? wantedDay : today
  const scope = { day, category, province: viewpoint.province }
  const { queries, all } = useWeekOfLists(days, scope)
  const index = days.indexOf(day)
  const query = queries[index]

  // Each list is measured and sorted once for a viewpoint, so a switch of day does neither.
  const inReach = useMemo(() => {
    const sorted = new WeakMap<DayList, Reached[]>()
    return (list: DayList) => {
      const reached = sorted.get(list) ?? eventsInReach(list.events, viewpoint)
      sorted.set(list, reached)
      return reached
    }
  }, [viewpoint])

  // The other category's lists too, once the screen has been still for a moment.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const { data } of all) if (data) inReach(data)
    }, STILL_MS)
    return () => clearTimeout(timer)
  }, [all, inReach])

  const week = days.map((day, at): WeekDay => {
    const list = queries[at]?.data
    if (!list) return { day, reached: null, count: null }
    const reached = inReach(list)
    const onLaterPages = (list.total ?? list.events.length) - list.events.length
    return { day, reached, count: countNotEnded(reached, now) + onLaterPages }
  })

  const list = query?.data
  const later = useLaterPages(scope, list?.nextCursor ?? null)
  const laterPages = later.data?.pages
  const reached = useMemo(
    () => list && [list, ...(laterPages ?? [])].flatMap(inReach),
    [list, laterPages, inReach],
  )
  const hasMore = laterPages ? later.hasNextPage : Boolean(list?.nextCursor)

  return {
    week,
    index,
    day,
    today,
    reached,
    error: query?.error ?? null,
    updatedAt: query?.dataUpdatedAt ?? 0,
    more: hasMore
      ? { error: later.error, load: () => later.fetchNextPage({ cancelRefetch: false }) }
      : null,
  }
}

export type Week = ReturnType<typeof useWeek>
