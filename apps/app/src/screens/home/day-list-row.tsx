import type { Day } from '@nearby/domain/day'
import type { Category } from '@nearby/domain/vocabulary'
import { memo, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import { EventCard } from '@/components/event-card/event-card'
import { SPACE } from '@/styles/metrics'
import { CategoryContext } from '@/styles/theme'
import type { DayRow } from './day-rows'
import { EndedLine, FoldedLine } from './quiet-lines'

type DayListRowProps = {
  row: DayRow
  day: Day
  category: Category
  coarse: boolean
  belowTheFold: boolean
  onUnfold(): void
}

export const DayListRow = memo(function DayListRow(props: DayListRowProps) {
  // After a switch the rows in sight are painted first. The others follow, and so does their theme.
  const deferred = useDeferredValue(props)
  const { category, belowTheFold: _, ...shown } = props.belowTheFold ? deferred : props
  return (
    <CategoryContext value={category}>
      <RowContent {...shown} />
    </CategoryContext>
  )
})

const RowContent = memo(function RowContent({
  row,
  day,
  coarse,
  onUnfold,
}: Omit<DayListRowProps, 'category' | 'belowTheFold'>) {
  return (
    <View style={styles.row}>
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
    </View>
  )
})

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.m } })
