import type { VenuePin } from '@nearby/domain/contracts/venue'
import { haversineKm, type Point } from '@nearby/domain/distance'
import { readable } from '@nearby/domain/readable'
import { useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Row } from '@/components/ui/row'
import { addressText, KIND_ICONS } from '@/components/venue'
import { GUTTER, SPACE } from '@/styles/metrics'

type PinListProps = { pins: VenuePin[]; from: Point; onPin(pin: VenuePin): void }

/** Pins as rows, nearest first and then by name. */
export function PinList({ pins, from, onPin }: PinListProps) {
  const sorted = useMemo(
    () =>
      pins
        .map((pin) => ({ pin, km: haversineKm(from, pin) }))
        .sort((a, b) => a.km - b.km || a.pin.name.localeCompare(b.pin.name))
        .map(({ pin }) => pin),
    [pins, from],
  )
  return (
    <FlatList
      data={sorted}
      initialNumToRender={14}
      contentContainerStyle={styles.rows}
      renderItem={({ item: pin }) => (
        <Row
          icon={KIND_ICONS[pin.kind]}
          title={readable(pin.name)}
          detail={addressText(pin)}
          onPress={() => onPin(pin)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: GUTTER, paddingBottom: SPACE.l } })
