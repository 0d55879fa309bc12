// The position lives in this store and nowhere else: it is never saved, sent or logged.
import { MINUTE_MS } from '@nearby/domain/day'
import { type Fix, isWorthResorting } from '@nearby/domain/reach'
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location'
import { Linking, Platform } from 'react-native'
import { create } from 'zustand'
import { isInForeground, onResume } from './foreground'

/** `blocked` is refused for good; `unavailable` is allowed, but the device gave no position. */
export type LocationAccess = 'askable' | 'blocked' | 'granted' | 'unavailable'

export const usePosition = create<{ access: LocationAccess; fix: Fix | null }>(() => ({
  access: 'askable',
  fix: null,
}))

const COARSE_METRES = 500
const RELOCATE_EVERY_MS = 2 * MINUTE_MS
const RECENT_MS = 10 * MINUTE_MS

/** A page cannot open the browser's settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web'

function accept(location: LocationObject | null) {
  if (!location) return
  const { latitude: lat, longitude: lng, accuracy } = location.coords
  const fresh = { lat, lng, coarse: (accuracy ?? 0) > COARSE_METRES }
  usePosition.setState(({ access, fix }) => {
    // The permission may have been withdrawn while the fix was on its way.
    if (access === 'askable' || access === 'blocked') return {}
    return { access: 'granted', fix: isWorthResorting(fix, fresh) ? fresh : fix }
  })
}

async function locate() {
  // A first fix may be a recent one, since that comes at once.
  const maxAge = usePosition.getState().fix ? 0 : RECENT_MS
  // `maximumAge` is for browsers, where expo-location otherwise accepts a position of any age.
  const options = {
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    maximumAge: maxAge,
  }
  try {
    if (maxAge > 0) accept(await getLastKnownPositionAsync({ maxAge }))
    accept(await getCurrentPositionAsync(options))
  } catch {
    usePosition.setState(({ access, fix }) =>
      fix || access !== 'granted' ? {} : { access: 'unavailable' },
    )
  }
}

function follow({ status, canAskAgain }: LocationPermissionResponse) {
  if (status === 'granted') {
    usePosition.setState(({ access }) => (access === 'unavailable' ? {} : { access: 'granted' }))
    void locate()
  } else {
    // Browsers never ask twice, whatever `canAskAgain` says.
    const forGood = status === 'denied' && (!canAskAgain || !CAN_OPEN_SETTINGS)
    usePosition.setState({ access: forGood ? 'blocked' : 'askable', fix: null })
  }
}

const noLocationService = () => usePosition.setState({ access: 'unavailable' })

/** Resolves once the permission is known. It never prompts, and never waits for a fix. */
export const refreshPosition = (): Promise<void> =>
  getForegroundPermissionsAsync().then(follow, noLocationService)

/** The system's dialog, or the system's settings once that will no longer show. */
export async function askForPosition(): Promise<void> {
  if (usePosition.getState().access === 'blocked' && CAN_OPEN_SETTINGS) await Linking.openSettings()
  else await requestForegroundPermissionsAsync().then(follow, noLocationService)
}

/** Returns the function that stops it. */
export function keepPositionFresh(): () => void {
  const timer = setInterval(() => isInForeground() && refreshPosition(), RELOCATE_EVERY_MS)
  const stopResuming = onResume(refreshPosition)
  return () => {
    clearInterval(timer)
    stopResuming()
  }
}
