import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { Linking, Platform } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import * as wording from '@/components/event-card/wording'
import { beginSession, endSession } from '@/data/session'
import { startUp } from '@/data/start-up'
import '@/data/without-screen'
import { anEvent, fakeServer, MEMBER } from '@/testing/fake-server'

jest.mock('expo-secure-store')
jest.mock('@/components/ui/button', () => {
  const actual = jest.requireActual('@/components/ui/button')
  return { ...actual, IconButton: jest.fn(actual.IconButton) }
})
// Jest runs no `import()`.
jest.mock('@/app/(tabs)/saved', () => require('./favourites-screen'))
jest.mock('@/app/e/[id]/index', () => ({ __esModule: true, default: () => null }))

const { IconButton } = require('@/components/ui/button')
const [hearInBackground] = notifee.onBackgroundEvent.mock.calls[0]
const system = globalThis.notifeeSystem
const EVENTS = ['Uno', 'Due', 'Tre'].map((title) => anEvent({ id: title, title }))

async function open(initialUrl, savedIds) {
  jest.useFakeTimers({ now: new Date('2027-01-09T17:00:00Z') })
  const saved = new Set(savedIds)
  fakeServer(({ method, url, params }) => {
    const id = url.split('/')[2]
    if (method === 'put') return saved.add(id) && EVENTS.find((event) => event.id === id)
    if (method === 'delete') return saved.delete(id)
    if (url === '/account') return MEMBER
    if (url === '/favourites')
      return { events: EVENTS.filter((event) => saved.has(event.id)), gone: [] }
    return { events: params?.day === '2027-01-09' && params.category === 'nightlife' ? EVENTS : [] }
  })
  await startUp()
  await endSession()
  await beginSession({ token: 'signed.token', user: MEMBER })
  renderRouter('./src/app', { initialUrl })
  await screen.findByLabelText('Remove Uno from favourites')
  return saved
}

beforeEach(() => {
  system.authorization = AuthorizationStatus.AUTHORIZED
})

test('a tap on a heart redraws that heart, and no other heart or card', async () => {
  await open('/', ['Uno'])
  const heart = await screen.findByLabelText('Save Due')
  await act(() => jest.advanceTimersByTimeAsync(1000))
  const cardDrawn = jest.spyOn(wording, 'statusLine')
  IconButton.mockClear()

  fireEvent.press(heart)
  await waitFor(() => expect(system.triggers.has('Due')).toBe(true))
  expect(IconButton.mock.calls.map(([{ label }]) => label)).toEqual(['Remove Due from favourites'])
  expect(cardDrawn).not.toHaveBeenCalled()
  expect(notifee.requestPermission).toHaveBeenCalled()

  await act(() => jest.advanceTimersByTimeAsync(60_000))
  expect(cardDrawn).toHaveBeenCalled()
})

test('a row swiped open is removed, with its reminder', async () => {
  const saved = await open('/saved', ['Uno'])
  await screen.findByText('Reminder Sat 9 Jan · 22:30')
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen())
  await screen.findByText('No favourites yet')
  await waitFor(() => expect([saved.size, system.triggers.size]).toEqual([0, 0]))
})

test('with notifications denied, the note’s button opens the settings', async () => {
  system.authorization = AuthorizationStatus.DENIED
  const openSettings = Platform.select({
    ios: jest.spyOn(Linking, 'openSettings').mockResolvedValue(),
    android: notifee.openNotificationSettings,
  })
  await open('/saved', ['Uno'])
  fireEvent.press(await screen.findByText('Turn on'))
  await waitFor(() => expect(openSettings).toHaveBeenCalled())
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen()
})

test('a tapped reminder opens its event', async () => {
  await open('/saved', ['Uno'])
  await act(() =>
    hearInBackground({ type: EventType.PRESS, detail: { notification: { id: 'Uno' } } }),
  )
  expect(screen).toHavePathname('/e/Uno')
})
