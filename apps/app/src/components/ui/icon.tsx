import { memo } from 'react'
import { Path, Svg } from '@/device/vector'
import type { Tone } from '@/styles/palette'
import { usePalette } from '@/styles/theme'
import PATHS from './icons.generated.json'

/** To add one, list it in scripts/assets/icons.ts. */
export type IconName = keyof typeof PATHS

/** In the shape that Paper asks for, so that its components draw these icons too. */
export const Glyph = ({ name, size, color }: { name: string; size: number; color?: string }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <Path d={PATHS[name as IconName]} fill={color} />
  </Svg>
)

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'ink',
}: {
  name: IconName
  size?: number
  tone?: Tone
}) {
  return <Glyph name={name} size={size} color={usePalette()[tone]} />
})
