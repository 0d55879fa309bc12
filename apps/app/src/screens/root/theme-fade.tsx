import { useEffect, useState } from 'react'
import { Animated, Platform, StyleSheet } from 'react-native'
import { usePreferences } from '@/data/preferences'
import { prefersReducedMotion } from '@/device/reduced-motion'
import { PALETTES } from '@/styles/palette'

const FADE_MS = 180

/** Softens a change of category. The veil is dark in both directions, so no frame of Nightlife is light. */
export function ThemeFade() {
  const [opacity] = useState(() => new Animated.Value(0))
  useEffect(
    () =>
      usePreferences.subscribe(({ category }, before) => {
        if (category === before.category || prefersReducedMotion()) return
        opacity.setValue(0.7)
        Animated.timing(opacity, {
          toValue: 0,
          duration: FADE_MS,
          useNativeDriver: Platform.OS !== 'web',
        }).start()
      }),
    [opacity],
  )
  return <Animated.View style={[StyleSheet.absoluteFill, styles.veil, { opacity }]} />
}

const styles = StyleSheet.create({
  veil: { backgroundColor: PALETTES.nightlife.ground, pointerEvents: 'none' },
})
