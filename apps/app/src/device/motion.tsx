// Both run off the JavaScript thread, so they never delay the cards that change beside them.
import type { ViewProps } from 'react-native'
import Animated from 'react-native-reanimated'
import { prefersReducedMotion } from './reduced-motion'

export type MotionProps = Pick<ViewProps, 'style'> & { ms: number }

/** Slides to each new `transform` in its style. */
export const Gliding = ({ ms, style }: MotionProps) => (
  <Animated.View
    style={[
      style,
      {
        transitionProperty: 'transform',
        transitionDuration: prefersReducedMotion() ? 0 : ms,
        transitionTimingFunction: 'ease-out',
      },
    ]}
  />
)

/** Appears at `from` opacity when it mounts, and fades to nothing. */
export const FadingAway = ({ ms, from, style }: MotionProps & { from: number }) => (
  <Animated.View
    style={[
      style,
      { opacity: 0, animationName: { from: { opacity: from } }, animationDuration: ms },
    ]}
  />
)
