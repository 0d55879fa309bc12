import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClientProvider } from '@tanstack/react-query'
import { Slot } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { queryClient } from '@/data/query-client'
import { useSession } from '@/data/session'
import { startTranslations } from '@/locales'
import { chatStandIn } from '@/testing/chat-stand-in'
import { anEvent, fakeServer } from '@/testing/fake-server'
import EventChatScreen from './event-chat-screen'

jest.mock('@/device/new-id', () => ({ newId: () => `${Math.random()}` }))

const ANNA = { id: 'anna', displayName: 'Anna' }
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const shown = () =>
  screen
    .queryAllByText(/^Said /)
    .map((text) => text.props.children)
    .reverse()
const box = () => screen.getByLabelText('Message')

const Layout = () => (
  <QueryClientProvider client={queryClient}>
    <Slot />
  </QueryClientProvider>
)

function send(text) {
  fireEvent.changeText(box(), text)
  fireEvent.press(screen.getByLabelText('Send'))
  return pass(10)
}

/** `duringHistory` runs after a page has been read and before it arrives. */
async function openChat(duringHistory = () => {}) {
  jest.useFakeTimers({ now: new Date('2027-01-09T17:00:00Z') })
  await AsyncStorage.clear()
  startTranslations()
  useSession.setState({ session: { token: 'token', user: ANNA } })
  const chat = chatStandIn(ANNA)
  const first = chat.say('Said first')
  fakeServer(async ({ url, params }) => {
    if (url === '/blocks') return { members: [] }
    if (!url.endsWith('/messages')) return anEvent()
    const page = chat.page(params)
    await duringHistory(chat)
    return page
  })
  renderRouter({ _layout: Layout, 'e/[id]/chat': EventChatScreen }, { initialUrl: '/e/1/chat' })
  await pass(100)
  return { chat, first }
}

test('after a drop it fetches what was said and hidden meanwhile', async () => {
  const { chat, first } = await openChat()
  act(() => void chat.drop())
  chat.say('Said while away')
  chat.hide(first)
  await pass(600)
  chat.say('Said live')
  await pass(10)
  expect(shown()).toEqual(['Said while away', 'Said live'])
})

test('messages around a catch-up are shown once each, in order', async () => {
  await openChat((chat) => chat.say(`Said with ${chat.connections} sockets`))
  expect(shown()).toEqual(['Said first', 'Said with 0 sockets', 'Said with 1 sockets'])
})

test('a post whose answer is lost on a dead network is shown once', async () => {
  const { chat } = await openChat()
  chat.silent = true
  await send('Said once')
  expect(box().props.value).toBe('Said once')
  chat.silent = false
  await pass(16_000)
  expect([shown(), box().props.value]).toEqual([['Said first', 'Said once'], ''])
})

test('a heartbeat keeps a quiet socket, and replaces a dead one', async () => {
  const { chat } = await openChat()
  await pass(100_000)
  expect(chat.connections).toBe(1)
  chat.silent = true
  await pass(41_000)
  expect(chat.connections).toBe(2)
})

test('a refused message stays in the box', async () => {
  const { chat } = await openChat()
  chat.refusal = 'rate'
  await send('Too fast')
  expect(screen.getByText(/10 messages a minute/)).toBeTruthy()
  expect(box().props.value).toBe('Too fast')
})

test('a long press offers Report', async () => {
  await openChat()
  fireEvent(screen.getByText('Said first'), 'longPress')
  expect(screen.getByText('Report')).toBeTruthy()
})
