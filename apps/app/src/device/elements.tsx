// The three elements that lists repeat, with few enough props for the web to draw them directly.
import type { ComponentType, ReactNode } from 'react'
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native'
import { PRESSED_OPACITY } from '@/styles/metrics'

export { Text as Words } from 'react-native'

export type BoxProps = Pick<
  ViewProps,
  'style' | 'role' | 'testID' | Extract<keyof ViewProps, `aria-${string}`>
> & { children?: ReactNode }

export type PressProps = BoxProps &
  Pick<PressableProps, 'disabled' | 'accessibilityState' | 'onPointerUp' | 'onTouchEnd' | 'onPress'>

/** A View that is never measured and handles no touch. */
export const Box: ComponentType<BoxProps> = View

export const Press = ({ style, ...props }: PressProps) => (
  <Pressable style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]} {...props} />
)
