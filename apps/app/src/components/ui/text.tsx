import { type TextProps as NativeTextProps, StyleSheet, type TextStyle } from 'react-native'
import { Words } from '@/device/elements'
import { STYLE_TEXT_SCALE } from '@/device/text-scale'
import type { Tone } from '@/styles/palette'
import { themedStyles } from '@/styles/theme'
import { TYPE, type TypeVariant } from '@/styles/typography'

const MAX_SCALE = 2
const COMPACT_SCALE = 1.15

function facesAt(maxScale: number) {
  const scale = Math.min(STYLE_TEXT_SCALE, maxScale)
  const scaled = Object.entries(TYPE).map(([variant, face]) => [
    variant,
    { ...face, fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale },
  ])
  return StyleSheet.create(Object.fromEntries(scaled) as Record<TypeVariant, TextStyle>)
}

export const FACES = facesAt(MAX_SCALE)
const COMPACT_FACES = facesAt(COMPACT_SCALE)

export type TextProps = NativeTextProps & {
  variant?: TypeVariant
  tone?: Tone
  /** For bars that must fit the screen's width: it grows only a little with the system's text size. */
  compact?: boolean
}

export function Text({
  variant = 'body',
  tone = 'ink',
  compact = false,
  style,
  ...props
}: TextProps) {
  const tones = useTones()
  return (
    <Words
      maxFontSizeMultiplier={compact ? COMPACT_SCALE : MAX_SCALE}
      style={[(compact ? COMPACT_FACES : FACES)[variant], tones[tone], style]}
      {...props}
    />
  )
}

/** `level` 1 is the screen's title. */
export const Heading = ({ level, ...props }: TextProps & { level: 1 | 2 }) => (
  <Text role="heading" aria-level={level} variant={level === 1 ? 'headline' : 'title'} {...props} />
)

const useTones = themedStyles(({ ink, inkSoft, highlight, onHighlight, live, alert }) => ({
  ink: { color: ink },
  inkSoft: { color: inkSoft },
  highlight: { color: highlight },
  onHighlight: { color: onHighlight },
  live: { color: live },
  alert: { color: alert },
}))
