import type { Day } from '@nearby/domain/day'
import type { Reached } from '@nearby/domain/reach'
import type { Category } from '@nearby/domain/vocabulary'
import { useScrollToTop } from 'expo-router'
import { t } from 'i18next'
import {
  memo,
  type ReactElement,
  type RefObject,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react'
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native'
import { refreshDayLists } from '@/data/day-lists'
import { useNow } from '@/device/clock'
import { refreshPosition } from '@/device/position'
import { PullToReload } from '@/device/pull-to-reload'
import { GUTTER, SPACE } from '@/styles/metrics'
import { PALETTES } from '@/styles/palette'
import { DayListHeader, DayListRow, InSightContext, type Listing } from './day-list-row'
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

/** After a switch the first screenful is painted by itself. The rest follows, and so does its theme. */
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
  const height = useWindowDimensions().height - BARS_HEIGHT
  const list = useRef<FlatList<DayRow>>(null)
  const scrolled = useRef(false)
  const [unfoldedList, setUnfoldedList] = useState<string | null>(null)

  const listing = useMemo((): Listing => {
    const rows = layOutDay(reached ?? [], now, unfoldedList === listId)
    const onUnfold = () => setUnfoldedList(listId)
    return { rows, inSight: rowsInSight(rows, height), day, category, coarse, onUnfold }
  }, [reached, now, unfoldedList, listId, height, day, category, coarse])

  const latest = useMemo(() => ({ listing, footer, onEndReached }), [listing, footer, onEndReached])
  const earlier = useDeferredValue(latest)
  // The end of a short list is in sight, so it cannot wait.
  const mayLag = listing.inSight < Math.min(listing.rows.length, earlier.listing.rows.length)

  useScrollToTop(list)
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new list is the reason to scroll
  useLayoutEffect(() => {
    // Even a scroll to where it already is makes a browser lay the page out an extra time.
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [listId])

  return (
    <InSightContext value={{ header, listing }}>
      <Scroller list={list} scrolled={scrolled} {...(mayLag ? earlier : latest)} />
    </InSightContext>
  )
}

type ScrollerProps = Pick<DayListProps, 'footer' | 'onEndReached'> & {
  list: RefObject<FlatList<DayRow> | null>
  scrolled: RefObject<boolean>
  listing: Listing
}

// By position, so that a switch of day refills the cards on screen instead of mounting new ones.
const keyOf = (_: DayRow, position: number) => String(position)

const Scroller = memo(function Scroller({
  list,
  scrolled,
  listing,
  footer,
  onEndReached,
}: ScrollerProps) {
  const { highlight, card } = PALETTES[listing.category]
  const [refreshing, setRefreshing] = useState(false)

  async function refresh() {
    setRefreshing(true)
    await Promise.all([refreshPosition(), refreshDayLists()])
    setRefreshing(false)
  }

  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={listing.rows}
      keyExtractor={keyOf}
      renderItem={({ index }) => <DayListRow position={index} listing={listing} />}
      initialNumToRender={listing.inSight}
      maxToRenderPerBatch={2}
      windowSize={3}
      contentContainerStyle={styles.content}
      ListHeaderComponent={DayListHeader}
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
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.m },
})
