// The web's map: bundled outlines (Natural Earth) and town names (ISTAT, GeoNames), which need no
// network, under Mapbox's streets where the server has a token.
import type { FeatureCollection, MultiPolygon, Position } from 'geojson'
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl'
import type { Palette } from '@/styles/palette'
import outlines from './outlines.generated.json'
import { mapboxStyle } from './surface'
import townNames from './town-names.generated.json'

/** Reads what scripts/gazetteer/base-map.ts writes: thousandths of a degree from point to point. */
function decodeRing(steps: number[]): Position[] {
  let [lng, lat] = [0, 0]
  return Array.from({ length: steps.length / 2 }, (_, index) => {
    lng += steps[2 * index] ?? 0
    lat += steps[2 * index + 1] ?? 0
    return [lng / 1000, lat / 1000]
  })
}

const LAND: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: outlines.map((rings) => rings.map(decodeRing)),
}

const TOWNS: FeatureCollection = {
  type: 'FeatureCollection',
  features: (townNames as [string, number, number][]).map(([name, lng, lat], rank) => ({
    type: 'Feature',
    properties: { name, rank },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  })),
}

const CITIES = 150

const baseLayers = ({ well, card, ink, inkSoft, outline }: Palette): LayerSpecification[] => [
  { id: 'sea', type: 'background', paint: { 'background-color': well } },
  { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': card } },
  {
    id: 'borders',
    type: 'line',
    source: 'land',
    paint: { 'line-color': outline, 'line-opacity': 0.45 },
  },
  {
    id: 'towns',
    type: 'symbol',
    source: 'towns',
    filter: ['<', ['get', 'rank'], ['step', ['zoom'], CITIES, 7, 1000, 9, townNames.length]],
    layout: {
      'text-field': ['get', 'name'],
      // With no address for glyphs, MapLibre draws them from the page's own fonts.
      'text-font': ['PlusJakartaSans-Regular'],
      'text-size': ['step', ['get', 'rank'], 14, CITIES, 11.5],
      'text-padding': 10,
      // Clear of a pin on the town's centre.
      'text-anchor': 'top',
      'text-offset': [0, 1.4],
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: {
      'text-color': ['step', ['get', 'rank'], ink, CITIES, inkSoft],
      'text-halo-color': card,
      'text-halo-width': 1,
    },
  },
]

export function baseStyle(palette: Palette, token: string | null): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    sources: { land: { type: 'geojson', data: LAND }, towns: { type: 'geojson', data: TOWNS } },
    layers: baseLayers(palette),
  }
  if (token) {
    const tile = `${mapboxStyle(palette)}/tiles/512/{z}/{x}/{y}@2x?access_token=${token}`
    style.sources.streets = {
      type: 'raster',
      tiles: [`https://api.mapbox.com/styles/v1/mapbox/${tile}`],
    }
    style.layers.push({ id: 'streets', type: 'raster', source: 'streets' })
  }
  return style
}
