import type { EventSummary } from '@nearby/domain/contracts/event'
import { roundedKm } from '@nearby/domain/distance'
import { FlatList, type FlatListProps, StyleSheet } from 'react-native'
import { usePosition } from '@/device/position'
import { GUTTER, SPACE } from '@/styles/metrics'
import { EventCard } from './event-card/event-card'

/** A row card with its date, and its distance where the position is known. */
export function EventRow({ event }: { event: EventSummary }) {
  const fix = usePosition((position) => position.fix)
  return <EventCard event={event} km={fix && roundedKm(fix, event)} coarse={fix?.coarse} />
}

const renderRow = ({ item }: { item: EventSummary }) => <EventRow event={item} />

type EventListProps = Omit<FlatListProps<EventSummary>, 'data' | 'renderItem'> & {
  events: EventSummary[]
}

/** Events outside Home, in the order given. */
export const EventList = ({ events, ...props }: EventListProps) => (
  <FlatList
    data={events}
    renderItem={renderRow}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
)

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl, gap: SPACE.m },
})
