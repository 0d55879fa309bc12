import * as Haptics from 'expo-haptics'
import * as Location from 'expo-location'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Appearance, Linking } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { refreshPosition } from '@/device/position'
import { anEvent, fakeServer } from '@/testing/fake-server'

jest.mock('expo-haptics')
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 44.06, longitude: 12.566, accuracy: 20 },
  }),
}))

const LISTS = {
  '2027-01-09 nightlife': [
    anEvent({ id: 'far', title: 'Far', lat: 43.988, startAt: '2027-01-09T20:00:00.000Z' }),
    anEvent({ id: 'near', title: 'Near', lat: 44.042 }),
  ],
  '2027-01-10 nightlife': [
    anEvent({
      id: 'sunday',
      title: 'Sunday night',
      startAt: '2027-01-10T21:00:00.000Z',
      endAt: '2027-01-11T02:00:00.000Z',
    }),
  ],
  '2027-01-09 festival': [
    anEvent({ id: 'fair', title: 'SAGRA DELLA PIADINA', category: 'festival' }),
  ],
}

const sentences = () =>
  screen.getAllByLabelText(/, Club Molo, /).map((card) => card.props.accessibilityLabel)

async function openHome(permission) {
  jest.useFakeTimers({ now: new Date('2027-01-09T17:00:00Z') })
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission)
  await refreshPosition()
  fakeServer(({ params }) => ({ events: LISTS[`${params.day} ${params.category}`] ?? [] }))
  renderRouter('./src/app')
  await screen.findByText('Near')
}

test('lists the nearest first, each card as one sentence', async () => {
  await openHome({ status: 'granted' })
  expect(sentences()).toEqual([
    'Near, Club Molo, Rimini, 23:30–05:00, €10, 2.0 km away',
    'Far, Club Molo, Rimini, 21:00–05:00, €10, 8.0 km away',
  ])
})

test('a swipe turns to the next day, with a tick', async () => {
  await openHome({ status: 'granted' })
  Haptics.selectionAsync.mockResolvedValue()
  act(() =>
    fireGestureHandler(getByGestureTestId('side-swipe'), [
      { translationX: -20 },
      { translationX: -140 },
    ]),
  )
  await screen.findByText('Sunday night')
  expect(screen.getByTestId('day-2027-01-10')).toBeSelected()
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1)
})

test('the category turns the system’s colour scheme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  await openHome({ status: 'granted' })
  expect(setColorScheme.mock.calls).toEqual([['dark']])
  fireEvent.press(screen.getByTestId('category-festival'))
  await screen.findByText('Sagra della Piadina')
  expect(setColorScheme).toHaveBeenLastCalledWith('light')
  fireEvent.press(screen.getByTestId('category-nightlife'))
  expect(setColorScheme).toHaveBeenLastCalledWith('dark')
})

test('refused for good, the list is in time order and the banner opens Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openHome({ status: 'denied', canAskAgain: false })
  expect(sentences()).toEqual([
    'Far, Club Molo, Rimini, 21:00–05:00, €10',
    'Near, Club Molo, Rimini, 23:30–05:00, €10',
  ])
  fireEvent.press(screen.getByText('Settings'))
  expect(openSettings).toHaveBeenCalled()
})
