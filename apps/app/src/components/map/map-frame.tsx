import { type ComponentType, lazy, Suspense, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { create } from 'zustand'
import { HAS_ENGINE, loadEngine } from '@/device/map/engine'
import { MAX_ZOOM, MIN_ZOOM, type SurfaceProps } from '@/device/map/surface'
import { RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles, usePalette } from '@/styles/theme'
import { IconButton } from '../ui/button'

/** False on a phone without a Mapbox token, or in a browser without WebGL. No map then shows. */
export const useCanDrawMap = create<boolean>(() => HAS_ENGINE)
const giveUp = () => useCanDrawMap.setState(false, true)

// A map that fails to load must not take its screen with it.
const Surface = lazy<ComponentType<SurfaceProps>>(() =>
  loadEngine().catch(() => {
    giveUp()
    return { default: () => null }
  }),
)

type MapFrameProps = Omit<SurfaceProps, 'palette' | 'onUnable'> & { style: StyleProp<ViewStyle> }

/** A map in the theme around it, with zoom buttons. Its library loads when the first one shows. */
export function MapFrame({ style, camera, onRest, ...surface }: MapFrameProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const palette = usePalette()
  const resting = useRef(camera)
  const [zoomed, setZoomed] = useState({ from: camera, to: camera })
  function zoomBy(levels: number) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, resting.current.zoom + levels))
    setZoomed({ from: camera, to: { ...resting.current, zoom } })
  }

  if (!useCanDrawMap()) return null
  return (
    <View testID="map" style={[styles.frame, style]}>
      <Suspense>
        <Surface
          {...surface}
          camera={zoomed.from === camera ? zoomed.to : camera}
          palette={palette}
          onUnable={giveUp}
          onRest={(viewport) => {
            resting.current = viewport.camera
            onRest?.(viewport)
          }}
        />
      </Suspense>
      {!surface.still && (
        <View style={styles.zoom}>
          <IconButton repeats icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
          <IconButton repeats icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles(({ card, ground, rule, outline }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
  },
  zoom: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: ground,
  },
}))
