import { AccessibilityInfo } from 'react-native'

let reduced = false
const remember = (value: boolean) => {
  reduced = value
}

export function watchReducedMotion(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', remember)
  return AccessibilityInfo.isReduceMotionEnabled().then(remember)
}

export const prefersReducedMotion = (): boolean => reduced
