// react-native-web's View, Text and Pressable each run a dozen hooks and sift a hundred props on
// every render, and Pressable renders again on hover, focus and press. These only resolve styles.
import type { ComponentProps, CSSProperties } from 'react'
import { type GestureResponderEvent, StyleSheet, Text, type TextProps } from 'react-native'
import { PRESSED_OPACITY } from '@/styles/metrics'
import type { BoxProps, PressProps } from './elements'

// React Native's defaults. `:where` has no specificity, so any style overrides them.
const DEFAULTS = `
:where(.box, .words) { position: relative; box-sizing: border-box; border: 0 solid }
:where(.box) { display: flex; flex-flow: column; flex-shrink: 0; align-items: stretch;
  align-content: flex-start; min-width: 0; min-height: 0; z-index: 0 }
:where(.press) { margin: 0; padding: 0; background: none; touch-action: manipulation }
:where(.press:enabled) { cursor: pointer }
.press:enabled:active { opacity: ${PRESSED_OPACITY} }
:where(.words) { text-align: start; white-space: pre-wrap; overflow-wrap: break-word }
:where([dir=auto] .words) { white-space: inherit }
:where(.line) { max-width: 100%; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
:where(.lines) { max-width: 100%; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical }`
document.head.append(Object.assign(document.createElement('style'), { textContent: DEFAULTS }))

/** On the web StyleSheet is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null]

function styled(base: string, style: unknown) {
  const [classes, inline] = resolve(style)
  return { className: `${base} ${classes}`, style: inline ?? undefined }
}

export const Box = ({ style, testID, ...props }: BoxProps) => (
  <div data-testid={testID} {...styled('box', style)} {...(props as ComponentProps<'div'>)} />
)

export const Press = ({ style, testID, onPress, accessibilityState: _, ...props }: PressProps) => (
  <button
    type="button"
    data-testid={testID}
    onClick={(event) => {
      event.stopPropagation()
      onPress?.(event as unknown as GestureResponderEvent)
    }}
    {...styled('box press', style)}
    {...(props as ComponentProps<'button'>)}
  />
)

export function Words(props: TextProps) {
  const { style, numberOfLines: lines, children, maxFontSizeMultiplier: _, ...others } = props
  if (Object.keys(others).length > 0) return <Text {...props} />
  const { className, style: inline } = styled(
    lines ? (lines > 1 ? 'words lines' : 'words line') : 'words',
    style,
  )
  return (
    <span
      dir="auto"
      className={className}
      style={lines && lines > 1 ? { ...inline, WebkitLineClamp: lines } : inline}
    >
      {children}
    </span>
  )
}
