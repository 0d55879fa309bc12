import { Map as MapLibre, Marker } from 'maplibre-gl'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { createPortal } from 'react-dom'
import { FONTS } from '@/styles/typography'
import { baseStyle } from './base-style'
import { MAX_ZOOM, type MapMarker, MIN_ZOOM, type SurfaceProps } from './surface'

// The few rules of MapLibre's style sheet that are needed. Imported, it would load with Home.
const RULES = `
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0 }
.maplibregl-interactive, .maplibregl-interactive canvas { cursor: grab; touch-action: none; user-select: none }
.maplibregl-control-container { display: none }`

const BASE_CREDITS = {
  'Natural Earth': 'naturalearthdata.com',
  ISTAT: 'istat.it',
  GeoNames: 'geonames.org',
}
const STREET_CREDITS = {
  '© Mapbox': 'mapbox.com/about/maps',
  '© OpenStreetMap': 'openstreetmap.org/copyright',
  'Improve this map': 'mapbox.com/map-feedback',
}

const streetsToken: Promise<string | null> = fetch('/map/streets')
  .then(async (answer) => (await answer.json()).token ?? null)
  .catch(() => null)

function Placed({ map, lat, lng, view }: Omit<MapMarker, 'key'> & { map: MapLibre }) {
  const [element] = useState(() => document.createElement('div'))
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map)
    // The view inside has a role and a name of its own.
    for (const name of ['role', 'aria-label']) element.removeAttribute(name)
    return () => void marker.remove()
  }, [map, element, lat, lng])
  return createPortal(view, element)
}

export default function MapLibreSurface(props: SurfaceProps) {
  const { label, camera, markers, palette, still, onRest, onTap, onUnable } = props
  const container = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<MapLibre | null>(null)
  const [token, keepToken] = useState<string | null>(null)
  const zoom = token ? (camera.streetZoom ?? camera.zoom) : camera.zoom

  const reportTap = useEffectEvent((lat: number, lng: number) => onTap?.({ lat, lng }))
  const reportRest = useEffectEvent((shown: MapLibre) => {
    const [[west, south], [east, north]] = shown.getBounds().toArray()
    onRest?.({
      box: { south, west, north, east },
      camera: { ...shown.getCenter(), zoom: shown.getZoom() },
    })
  })
  const open = useEffectEvent((element: HTMLElement) => {
    try {
      return new MapLibre({
        container: element,
        center: camera,
        zoom: camera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        interactive: !still,
        dragRotate: false,
        renderWorldCopies: false,
        attributionControl: false,
        validateStyle: false,
        locale: { 'Map.Title': label },
      })
    } catch {
      // The browser has no WebGL.
      onUnable()
      return null
    }
  })

  useEffect(() => {
    const opened = container.current && open(container.current)
    if (!opened) return
    opened.touchZoomRotate.disableRotation()
    opened.keyboard.disableRotation()
    opened.on('moveend', () => reportRest(opened))
    opened.on('click', ({ lngLat }) => reportTap(lngLat.lat, lngLat.lng))
    reportRest(opened)
    setMap(opened)
    void streetsToken.then(keepToken)
    return () => opened.remove()
  }, [])
  useEffect(() => void map?.setStyle(baseStyle(palette, token)), [map, palette, token])
  useEffect(() => void map?.easeTo({ center: camera, zoom, duration: 300 }), [map, camera, zoom])

  return (
    <>
      <style>{RULES}</style>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map(({ key, ...marker }) => <Placed key={key} map={map} {...marker} />)}
      <div
        style={{
          position: 'absolute',
          right: 0,
          bottom: 0,
          display: 'flex',
          gap: 8,
          padding: '0 10px',
          font: `11px/24px ${FONTS.sans}`,
          background: palette.card,
        }}
      >
        {Object.entries(token ? STREET_CREDITS : BASE_CREDITS).map(([name, site]) => (
          <a
            key={name}
            href={`https://www.${site}`}
            target="_blank"
            rel="noreferrer"
            style={{ color: palette.inkSoft, textDecoration: 'none' }}
          >
            {name}
          </a>
        ))}
      </div>
    </>
  )
}
