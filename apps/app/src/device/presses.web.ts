import type { GestureResponderEvent } from 'react-native'

/** The browser counts clicks, at the pace that the user has set. */
export const isSecondTap = (event: GestureResponderEvent | undefined): boolean =>
  event?.nativeEvent instanceof MouseEvent && event.nativeEvent.detail === 2
