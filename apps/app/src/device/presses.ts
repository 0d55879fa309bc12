import type { GestureResponderEvent } from 'react-native'

const DOUBLE_TAP_MS = 300
const FINGER_SLIP = 24

let first: { timestamp: number; pageX: number; pageY: number } | null = null

/** Whether this press ends a double tap. Call it once for each press. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  if (!event?.nativeEvent) return false
  // A screen reader's press has no place, so it is near no other.
  const { timestamp, pageX, pageY } = event.nativeEvent
  const second =
    first !== null &&
    timestamp - first.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < FINGER_SLIP
  first = second ? null : { timestamp, pageX, pageY }
  return second
}
