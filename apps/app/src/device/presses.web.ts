import type { KeyboardEvent } from 'react'
import type { GestureResponderEvent } from 'react-native'

/** The browser counts clicks, at the pace that the user has set. */
export const isSecondTap = (event: GestureResponderEvent | undefined): boolean =>
  event?.nativeEvent instanceof MouseEvent && event.nativeEvent.detail === 2

/** react-native-web lets Space press buttons only. */
export const PRESSED_BY_SPACE = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return
    event.preventDefault()
    if (!event.repeat) event.currentTarget.click()
  },
}
