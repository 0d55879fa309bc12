import type { Day } from '@nearby/domain/day'
import type { Category } from '@nearby/domain/vocabulary'
import { createContext, memo, type ReactNode, use } from 'react'
import { StyleSheet } from 'react-native'
import { EventCard } from '@/components/event-card/event-card'
import { Box } from '@/device/elements'
import { SPACE } from '@/styles/metrics'
import { CategoryContext } from '@/styles/theme'
import type { DayRow } from './day-rows'
import { EndedLine, FoldedLine } from './quiet-lines'

export type Listing = {
  rows: DayRow[]
  /** How many of them the first screenful can hold. */
  inSight: number
  day: Day
  category: Category
  coarse: boolean
  onUnfold(): void
}

/** The first screenful reaches its places through this, so it changes without the list rendering. */
export const InSightContext = createContext<{ header: ReactNode; listing: Listing } | null>(null)

export const DayListHeader = () => use(InSightContext)?.header

/** `listing` is the list's own, which lags behind just after a switch. */
export function DayListRow({ position, listing }: { position: number; listing: Listing }) {
  const latest = use(InSightContext)?.listing
  const { rows, day, category, coarse, onUnfold } =
    latest && position < latest.inSight ? latest : listing
  const row = rows[position]
  return (
    <CategoryContext value={category}>
      {row && <RowContent row={row} day={day} coarse={coarse} onUnfold={onUnfold} />}
    </CategoryContext>
  )
}

const RowContent = memo(function RowContent({
  row,
  day,
  coarse,
  onUnfold,
}: { row: DayRow } & Pick<Listing, 'day' | 'coarse' | 'onUnfold'>) {
  return (
    <Box style={styles.row}>
      {row.kind === 'folded' ? (
        <FoldedLine count={row.count} onPress={onUnfold} />
      ) : row.kind === 'ended' ? (
        <EndedLine item={row.item} coarse={coarse} />
      ) : (
        <EventCard
          event={row.item.event}
          km={row.item.km}
          coarse={coarse}
          listDay={day}
          large={row.kind === 'large'}
        />
      )}
    </Box>
  )
})

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.m } })
