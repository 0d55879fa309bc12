import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { openBrowserAsync } from 'expo-web-browser'
import { BackHandler, Linking, Platform, Share } from 'react-native'
import { queryClient } from '@/data/query-client'
import { anEvent, fakeServer } from '@/testing/fake-server'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))
jest.mock('@rnmapbox/maps', () => {
  throw new Error('Mapbox was loaded without a token')
})

const EVENT = anEvent({
  description: 'Vinili.',
  ticketUrl: 'https://tickets.example/molo',
  precision: 'town',
})

function followLink(id) {
  jest.useFakeTimers({ now: new Date('2027-01-09T17:00:00Z') })
  queryClient.clear()
  const answers = { [`/events/${EVENT.id}`]: EVENT, '/events': { events: [] }, '/stats': '' }
  const requests = fakeServer(({ url }) => answers[url])
  renderRouter('./src/app', { initialUrl: `https://events.example/e/${id}` })
  return () =>
    requests.filter(({ url }) => url === '/stats').map(({ data }) => JSON.parse(data).kind)
}

test('a link opens the closed app on its event, and the system’s Back leads Home', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  const counted = followLink(EVENT.id)
  await screen.findByText('Vinili.')
  await waitFor(() => expect(counted()).toEqual(['view']))
  expect(screen.queryByTestId('map')).toBeNull()

  // The system asks the newest listener first, and leaves the app if none answers true.
  const listeners = listen.mock.calls.map(([, listener]) => listener).reverse()
  act(() => void listeners.some((listener) => listener()))
  await screen.findByTestId('day-2027-01-09')
  expect(screen).toHavePathname('/')
})

test('a link to a hidden event says that it is gone, and counts nothing', async () => {
  const counted = followLink('hidden')
  await screen.findByText('This event is no longer available')
  expect(counted()).toEqual([])
})

test('Tickets, Navigate and Share each hand over to the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const counted = followLink(EVENT.id)
  for (const label of ['Tickets', 'Navigate', 'Share'])
    fireEvent.press(await screen.findByText(label))

  expect(openBrowserAsync).toHaveBeenCalledWith('https://tickets.example/molo')
  const door = 'Piazza%20Cavour%201%2C%20Rimini%20RN'
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${door}&sll=44.06,12.566`,
      android: `geo:44.06,12.566?q=${door}`,
    }),
  )
  const message = 'Notte al Molo · Sat 9 Jan · 23:30–05:00 · Rimini'
  const url = `http://localhost:3000/e/${EVENT.id}`
  expect(share).toHaveBeenCalledWith(
    Platform.select({ ios: { message, url }, android: { message: `${message}\n${url}` } }),
  )
  await waitFor(() =>
    expect(counted()).toEqual(expect.arrayContaining(['ticket_click', 'map_click'])),
  )
})
