import '@rnmapbox/maps/setup-jest'
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { Linking, NativeModules, Platform } from 'react-native'
import { fakeServer } from '@/testing/fake-server'

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test'
const { Camera, LocationPuck, MapView, UserLocation } = require('@rnmapbox/maps')
const { useCanDrawMap } = require('@/components/map/map-frame')

// In Riccione, which is in the province of Rimini.
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 44, longitude: 12.65, accuracy: 20 },
  }),
}))

const place = {
  kind: 'club',
  logoUrl: null,
  address: 'Via Roma 1',
  province: 'RN',
  precision: 'exact',
}
const PINS = [
  { ...place, id: 'molo', name: 'Club Molo', city: 'Rimini', lat: 44.06, lng: 12.566 },
  { ...place, id: 'onda', name: 'Onda', city: 'Cattolica', lat: 43.96, lng: 12.74 },
]

function openMapTab() {
  const requests = fakeServer(({ url }) => (url === '/businesses' ? { businesses: PINS } : ''))
  renderRouter('./src/app', { initialUrl: '/map' })
  return requests
}

test('Mapbox opens on the capital with telemetry off, and a pin leads to the maps app', async () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule
  setAccessToken.mockResolvedValue('pk.test')
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const requests = openMapTab()

  const map = await waitFor(() => screen.UNSAFE_getByType(MapView))
  expect(setAccessToken).toHaveBeenCalledWith('pk.test')
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]])
  expect(map.props.styleURL).toBe('mapbox://styles/mapbox/dark-v11')

  // The library mounts the native map only once it has a size.
  fireEvent(screen.getByTestId('mapbox'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  })
  const [lng, lat] = screen.UNSAFE_getByType(Camera.type).props.defaultSettings.centerCoordinate
  expect([lng.toFixed(2), lat.toFixed(2)]).toEqual(['12.57', '44.06'])
  for (const puck of [LocationPuck, UserLocation])
    expect(screen.UNSAFE_queryByType(puck.type ?? puck)).toBeNull()

  const bounds = { sw: [12.4, 44], ne: [12.7, 44.2] }
  act(() => map.props.onMapIdle({ properties: { bounds, center: [lng, lat], zoom: 10 } }))
  fireEvent.press(await screen.findByLabelText('Club Molo'))
  expect(screen.queryByLabelText('Onda')).toBeNull()
  fireEvent.press(screen.getByText('Navigate'))
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=44.06,12.566',
      android: 'geo:44.06,12.566?q=44.06,12.566',
    }),
  )
  const click = JSON.stringify({ kind: 'map_click', businessId: 'molo', eventId: null })
  await waitFor(() =>
    expect(requests.map(({ params, data }) => params ?? data)).toEqual([
      { category: 'nightlife', province: 'RN' },
      click,
      click,
    ]),
  )
})

test('where no map can be drawn, the venues are listed with the same sheet', async () => {
  useCanDrawMap.setState(false, true)
  openMapTab()
  fireEvent.press(await screen.findByText('Onda'))
  expect(screen.getByText('Profile')).toBeOnTheScreen()
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull()
})
