import type { Day } from '@nearby/domain/day'
import type { Reached } from '@nearby/domain/reach'
import type { Category } from '@nearby/domain/vocabulary'
import { useScrollToTop } from 'expo-router'
import { t } from 'i18next'
import { type ReactElement, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { FlatList, type ListRenderItemInfo, StyleSheet, useWindowDimensions } from 'react-native'
import { refreshDayLists } from '@/data/day-lists'
import { useNow } from '@/device/clock'
import { refreshPosition } from '@/device/position'
import { PullToReload } from '@/device/pull-to-reload'
import { GUTTER, SPACE } from '@/styles/metrics'
import { usePalette } from '@/styles/theme'
import { DayListRow } from './day-list-row'
import { type DayRow, layOutDay, rowsInSight } from './day-rows'

type DayListProps = {
  /** Changes with the day, the category or the place. Each such list opens at its top. */
  listId: string
  day: Day
  category: Category
  reached: Reached[] | undefined
  coarse: boolean
  header: ReactElement
  footer: ReactElement
  onEndReached?(): void
}

/** The header, the day strip and the tab bar take at least this much of the window. */
const BARS_HEIGHT = 260

// By position, so that a switch of day refills the cards on screen instead of mounting new ones.
const keyOf = (_: DayRow, position: number) => String(position)

export function DayList({
  listId,
  day,
  category,
  reached,
  coarse,
  header,
  footer,
  onEndReached,
}: DayListProps) {
  const now = useNow()
  const { highlight, card } = usePalette()
  const list = useRef<FlatList<DayRow>>(null)
  const scrolled = useRef(false)
  const [unfoldedList, setUnfoldedList] = useState<string | null>(null)
  const [refreshing, setRefreshing] = useState(false)
  const rows = useMemo(
    () => layOutDay(reached ?? [], now, unfoldedList === listId),
    [reached, now, unfoldedList, listId],
  )

  const inSight = rowsInSight(rows, useWindowDimensions().height - BARS_HEIGHT)

  useScrollToTop(list)
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new list is the reason to scroll
  useLayoutEffect(() => {
    // Even a scroll to where it already is makes a browser lay the page out an extra time.
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [listId])

  const unfold = useCallback(() => setUnfoldedList(listId), [listId])
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<DayRow>) => (
      <DayListRow
        row={item}
        day={day}
        category={category}
        coarse={coarse}
        belowTheFold={index >= inSight}
        onUnfold={unfold}
      />
    ),
    [day, category, coarse, inSight, unfold],
  )

  async function refresh() {
    setRefreshing(true)
    await Promise.all([refreshPosition(), refreshDayLists()])
    setRefreshing(false)
  }

  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={inSight}
      maxToRenderPerBatch={2}
      windowSize={3}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y !== 0
      }}
      onEndReached={onEndReached}
      refreshControl={
        <PullToReload
          refreshing={refreshing}
          onRefresh={refresh}
          aria-label={t('home.refreshing')}
          tintColor={highlight}
          colors={[highlight]}
          progressBackgroundColor={card}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.m },
})
