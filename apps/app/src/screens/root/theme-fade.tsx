import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useCategory } from '@/data/preferences'
import { FadingAway } from '@/device/motion'
import { prefersReducedMotion } from '@/device/reduced-motion'
import { PALETTES } from '@/styles/palette'

/** Softens a change of category. The veil is dark both ways, so no frame of Nightlife is light. */
export function ThemeFade() {
  const category = useCategory()
  const [first, setFirst] = useState<typeof category | null>(category)
  if (first !== null && first !== category) setFirst(null)
  if (first === category || prefersReducedMotion()) return null
  return (
    <FadingAway key={category} ms={180} from={0.7} style={[StyleSheet.absoluteFill, styles.veil]} />
  )
}

const styles = StyleSheet.create({
  veil: { backgroundColor: PALETTES.nightlife.ground, pointerEvents: 'none' },
})
