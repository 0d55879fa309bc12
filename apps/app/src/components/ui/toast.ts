import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-root-toast'
import { RADIUS, SPACE } from '@/styles/metrics'
import { PALETTES } from '@/styles/palette'
import { shownCategory } from '../shown-theme'
import { FACES } from './text'

const CLEAR_OF_TAB_BAR = -96

let latest: ReturnType<typeof Toast.show> | undefined

/** A short confirmation or failure, in the theme on screen. It replaces the one before. */
export function showToast(message: string): void {
  const { card, ink, outline } = PALETTES[shownCategory()]
  AccessibilityInfo.announceForAccessibility(message)
  if (latest) Toast.hide(latest)
  latest = Toast.show(message, {
    duration: Toast.durations.LONG,
    position: CLEAR_OF_TAB_BAR,
    opacity: 1,
    shadow: false,
    backgroundColor: card,
    textColor: ink,
    textStyle: FACES.small,
    containerStyle: {
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: outline,
      paddingHorizontal: SPACE.l,
    },
  })
}
