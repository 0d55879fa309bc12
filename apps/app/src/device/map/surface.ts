// What the app asks of a map, whichever library draws it.
import type { Box, Point } from '@nearby/domain/distance'
import type { ReactElement } from 'react'
import type { Palette } from '@/styles/palette'

export const MIN_ZOOM = 4
export const MAX_ZOOM = 17

/** `streetZoom` replaces `zoom` on a map with streets. Without them a close view would be blank. */
export type MapCamera = Point & { zoom: number; streetZoom?: number }
export type MapViewport = { box: Box; camera: MapCamera }
/** `view` is centred on the point. */
export type MapMarker = Point & { key: string; view: ReactElement }

export type SurfaceProps = {
  label: string
  /** The map goes there whenever this is another object. In between, the user moves it. */
  camera: MapCamera
  markers: MapMarker[]
  palette: Palette
  /** A picture, which lets the screen around it scroll. */
  still?: boolean
  /** Once the map shows, and whenever it comes to rest. */
  onRest?(viewport: MapViewport): void
  onTap?(point: Point): void
  /** This device turns out to be unable to draw a map. */
  onUnable(): void
}

export const mapboxStyle = ({ dark }: Palette): string => (dark ? 'dark-v11' : 'streets-v12')
