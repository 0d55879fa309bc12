import { AppState } from 'react-native'

/** Calls back each time the app returns to the screen. Returns the function that stops it. */
export function onResume(handler: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && handler(),
  )
  return () => subscription.remove()
}

export const isInForeground = (): boolean => AppState.currentState !== 'background'
