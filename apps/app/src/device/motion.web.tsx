import { useCallback } from 'react'
import { View, type ViewStyle } from 'react-native'
import type { MotionProps } from './motion'
import { prefersReducedMotion } from './reduced-motion'

export const Gliding = ({ ms, style }: MotionProps) => (
  <View
    style={[
      style,
      { transition: prefersReducedMotion() ? 'none' : `transform ${ms}ms ease-out` } as ViewStyle,
    ]}
  />
)

export function FadingAway({ ms, from, style }: MotionProps & { from: number }) {
  const fade = useCallback(
    (view: unknown) => {
      if (view instanceof HTMLElement) view.animate({ opacity: [from, 0] }, ms)
    },
    [from, ms],
  )
  return <View ref={fade} style={[style, { opacity: 0 }]} />
}
