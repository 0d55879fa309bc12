import type { Day } from '@nearby/domain/day'
import { memo, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import { EventCard } from '@/components/event-card/event-card'
import { SPACE } from '@/styles/metrics'
import type { DayRow } from './day-rows'
import { EndedLine, FoldedLine } from './quiet-lines'

type DayListRowProps = {
  row: DayRow
  day: Day
  coarse: boolean
  belowTheFold: boolean
  onUnfold(): void
}

export const DayListRow = memo(function DayListRow(props: DayListRowProps) {
  // After a switch of day the rows in sight are painted first, and the others follow.
  const deferred = useDeferredValue(props)
  const { row, day, coarse, onUnfold } = props.belowTheFold ? deferred : props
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
