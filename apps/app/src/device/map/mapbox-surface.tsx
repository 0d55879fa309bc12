import {
  Camera,
  type MapState,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps'
import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { MAPBOX_TOKEN } from './engine'
import { MAX_ZOOM, type MapViewport, MIN_ZOOM, mapboxStyle, type SurfaceProps } from './surface'

// Telemetry is on by default and reports the position. It can be turned off only with a token set.
const configured = setAccessToken(MAPBOX_TOKEN).then(() => setTelemetryEnabled(false))

function viewportOf({ properties: { bounds, center, zoom } }: MapState): MapViewport {
  const [[west = 0, south = 0], [east = 0, north = 0]] = [bounds.sw, bounds.ne]
  const [lng = 0, lat = 0] = center
  return { box: { south, west, north, east }, camera: { lat, lng, zoom } }
}

export default function MapboxSurface(props: SurfaceProps) {
  const { label, camera, markers, palette, still, onRest, onTap, onUnable } = props
  const [ready, setReady] = useState(false)
  const mover = useRef<Camera>(null)
  const stop = useMemo(
    () => ({
      centerCoordinate: [camera.lng, camera.lat],
      zoomLevel: camera.streetZoom ?? camera.zoom,
    }),
    [camera],
  )
  useEffect(() => void configured.then(() => setReady(true), onUnable), [onUnable])
  useEffect(() => mover.current?.setCamera({ ...stop, animationDuration: 300 }), [stop])

  if (!ready) return null
  return (
    <MapView
      testID="mapbox"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      styleURL={`mapbox://styles/mapbox/${mapboxStyle(palette)}`}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      requestDisallowInterceptTouchEvent={!still}
      onMapIdle={(state) => onRest?.(viewportOf(state))}
      onPress={({ geometry }) => {
        const [lng = 0, lat = 0] = geometry.coordinates
        onTap?.({ lat, lng })
      }}
    >
      <Camera ref={mover} defaultSettings={stop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      {markers.map(({ key, lat, lng, view }) => (
        <MarkerView key={key} coordinate={[lng, lat]} allowOverlap>
          {view}
        </MarkerView>
      ))}
    </MapView>
  )
}
