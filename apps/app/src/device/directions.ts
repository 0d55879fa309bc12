// The address that hands a place to a maps app.
import type { Place } from '@nearby/domain/contracts/place'
import { Platform } from 'react-native'

type MapsApp = 'apple' | 'android' | 'google'

function mapsApp(): MapsApp {
  if (Platform.OS !== 'web') return Platform.OS === 'ios' ? 'apple' : 'android'
  return /iPhone|iPad/.test(navigator.userAgent) ? 'apple' : 'google'
}

/** A town's centre is not the door, so there the maps app looks for the address near it. */
export function directionsUrl({ lat, lng, precision, address, city, province }: Place): string {
  const point = `${lat},${lng}`
  const door =
    precision === 'town' && address ? encodeURIComponent(`${address}, ${city} ${province}`) : null
  return {
    apple: `https://maps.apple.com/?daddr=${door ? `${door}&sll=${point}` : point}`,
    android: `geo:${point}?q=${door ?? point}`,
    google: door
      ? `https://www.google.com/maps/dir//${door}/@${point},14z`
      : `https://www.google.com/maps/dir/?api=1&destination=${point}`,
  }[mapsApp()]
}
