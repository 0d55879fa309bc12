import { BackHandler } from 'react-native'

/**
 * While an event is in front. A link opens it with no screen behind, where Android's Back would
 * leave the app. Returns the function that undoes it.
 */
export function holdLinkedEvent(_eventId: string, goBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack()
    return true
  })
  return () => listener.remove()
}
