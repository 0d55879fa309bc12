import type { Point } from '@nearby/domain/distance'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { MapCamera, MapMarker } from '@/device/map/surface'
import { Icon } from '../ui/icon'
import { MapFrame } from './map-frame'

const PIN_SIZE = 36
const AROUND_A_PLACE = { zoom: 9.5, streetZoom: 13.5 }
const ITALY: MapCamera = { lat: 42, lng: 12.5, zoom: 4 }
/** About a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(5))

const markerAt = ({ lat, lng }: Point): MapMarker => ({
  key: 'place',
  lat,
  lng,
  view: (
    <View testID="place-pin" style={styles.pin}>
      <Icon name="map-marker" size={PIN_SIZE} tone="highlight" />
    </View>
  ),
})

/** A small picture of where something is. */
export function PlaceMap({ place: { lat, lng }, label }: { place: Point; label: string }) {
  const camera = useMemo(() => ({ lat, lng, ...AROUND_A_PLACE }), [lat, lng])
  return (
    <MapFrame
      still
      label={label}
      camera={camera}
      markers={[markerAt(camera)]}
      style={styles.picture}
    />
  )
}

type PinPlacerProps = {
  pin: Point | null
  /** Where to look until there is a pin, such as a provincial capital. Else all Italy shows. */
  near?: Point | null
  onPlace(point: Point): void
}

/** A tap places the pin. It shows nothing where `useCanDrawMap` is false, so offer another way too. */
export function PinPlacer({ pin, near, onPlace }: PinPlacerProps) {
  const { t } = useTranslation()
  const focus = pin ?? near
  const aim = () => (focus ? { lat: focus.lat, lng: focus.lng, ...AROUND_A_PLACE } : ITALY)
  const [camera, setCamera] = useState(aim)
  const tapped = useRef<Point | null>(null)

  // The map follows a pin that arrives from outside, and stays still under one that was tapped.
  const isAt = (point: Point | null) => point?.lat === focus?.lat && point?.lng === focus?.lng
  if (focus && !isAt(camera) && !isAt(tapped.current)) setCamera(aim())

  return (
    <MapFrame
      label={t('map.placePin')}
      camera={camera}
      markers={pin ? [markerAt(pin)] : []}
      style={styles.placer}
      onTap={({ lat, lng }) => {
        tapped.current = { lat: rounded(lat), lng: rounded(lng) }
        onPlace(tapped.current)
      }}
    />
  )
}

const styles = StyleSheet.create({
  picture: { height: 170 },
  placer: { height: 280 },
  // Markers are centred on their point, and this one's tip must be there.
  pin: { paddingBottom: PIN_SIZE - 6, pointerEvents: 'none' },
})
