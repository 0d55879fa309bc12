import type { VenuePin } from '@nearby/domain/contracts/venue'
import type { Point } from '@nearby/domain/distance'
import { readable } from '@nearby/domain/readable'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Supercluster from 'supercluster'
import { MapFrame } from '@/components/map/map-frame'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { KIND_ICONS } from '@/components/venue'
import { MAX_ZOOM, type MapCamera, type MapMarker, type MapViewport } from '@/device/map/surface'
import { PILL_RADIUS, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

const OPENING_ZOOM = 9

const indexOf = (pins: VenuePin[]) =>
  new Supercluster<{ pin: VenuePin }>({ radius: TOUCH + 8, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  )

type VenueMapProps = {
  pins: VenuePin[]
  opensOn: Point
  onPin(pin: VenuePin): void
  /** For pins that no zoom would part, such as all those placed on one town's centre. */
  onStack(pins: VenuePin[]): void
}

/** The pins in the visible area, clustered where they would overlap. */
export function VenueMap({ pins, opensOn: { lat, lng }, onPin, onStack }: VenueMapProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [camera, setCamera] = useState<MapCamera>({ lat, lng, zoom: OPENING_ZOOM })
  const [viewport, setViewport] = useState<MapViewport | null>(null)
  const index = useMemo(() => indexOf(pins), [pins])

  function openCluster(id: number, point: Point) {
    const zoom = index.getClusterExpansionZoom(id)
    if (zoom <= MAX_ZOOM) setCamera({ ...point, zoom })
    else onStack(index.getLeaves(id, pins.length).map(({ properties }) => properties.pin))
  }

  function markerFor({
    properties,
    geometry,
  }: ReturnType<typeof index.getClusters>[number]): MapMarker {
    const [lng = 0, lat = 0] = geometry.coordinates
    if ('cluster_id' in properties) {
      const { cluster_id: id, point_count: count } = properties
      const view = (
        <Touchable
          aria-label={t('map.cluster', { count })}
          style={[styles.target, styles.cluster]}
          onPress={() => openCluster(id, { lat, lng })}
        >
          <Text compact variant="smallStrong" tone="highlight">
            {count}
          </Text>
        </Touchable>
      )
      return { key: String(id), lat, lng, view }
    }
    const { pin } = properties
    const view = (
      <Touchable aria-label={readable(pin.name)} style={styles.target} onPress={() => onPin(pin)}>
        <View style={styles.pin}>
          <Icon name={KIND_ICONS[pin.kind]} size={18} tone="onHighlight" />
        </View>
      </Touchable>
    )
    return { key: pin.id, lat, lng, view }
  }

  // A map that eased to a whole level can rest a hair short of it.
  const markersIn = ({ box: { west, south, east, north }, camera: { zoom } }: MapViewport) =>
    index.getClusters([west, south, east, north], Math.floor(zoom + 0.01)).map(markerFor)

  return (
    <MapFrame
      label={t('map.label')}
      camera={camera}
      markers={viewport ? markersIn(viewport) : []}
      style={styles.map}
      onRest={setViewport}
    />
  )
}

const useStyles = themedStyles(({ highlight, ground }) => ({
  map: { flex: 1, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0, borderBottomWidth: 0 },
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  pin: {
    padding: 6,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: ground,
    backgroundColor: highlight,
  },
  cluster: {
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: highlight,
    backgroundColor: ground,
  },
}))
