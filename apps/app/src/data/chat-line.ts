// Keeps one room's messages current: connects, catches up, listens, and starts over after a drop.
import type { Room } from '@nearby/domain/chat'
import type { ChatPage, RoomFrame, ServerFrame } from '@nearby/domain/contracts/chat'
import {
  fromNewestPage,
  type Transcript,
  withFrame,
  withNewerPage,
  withOlderPage,
} from '@nearby/domain/transcript'
import { createStore } from 'zustand'
import { newId } from '@/device/new-id'
import { api, failureOf } from './api'
import { type ChatSocket, connectToRoom } from './chat-socket'

const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 15_000
/** Further behind than this, starting again from the newest page is quicker. */
const CATCH_UP_PAGES = 10

type LineState = {
  transcript: Transcript | undefined
  readOnly: boolean
  link: 'opening' | 'live' | 'dropped' | 'gone'
  /** Why the messages could not be loaded. */
  error: unknown
}

type Unanswered = { text: string; nonce: string; settle(refusal: string | null): void }

export function createLine(room: Room) {
  const store = createStore<LineState>(() => ({
    transcript: undefined,
    readOnly: false,
    link: 'opening',
    error: null,
  }))
  let socket: ChatSocket | undefined
  let unanswered: Unanswered | null = null
  let skipWait = () => {}

  const change = (update: (held: Transcript) => Transcript) =>
    store.setState(({ transcript }) => ({ transcript: transcript && update(transcript) }))

  async function readPage(params: { after?: string; before?: string }, signal?: AbortSignal) {
    const path = `/${room.kind}s/${encodeURIComponent(room.id)}/messages`
    return (await api.get<ChatPage>(path, { params, signal })).data
  }

  async function catchUp(signal: AbortSignal) {
    for (let pages = 0; pages < CATCH_UP_PAGES; pages++) {
      const after = store.getState().transcript?.messages.at(-1)?.id
      if (!after) break
      const page = await readPage({ after }, signal).catch((error) => {
        // A server restored from a backup may not know that message.
        if (!failureOf(error).fields?.after) throw error
      })
      const held = store.getState().transcript
      const transcript = page && held && withNewerPage(held, page)
      if (!transcript) break
      store.setState({ transcript, readOnly: page.readOnly })
      if (!page.more) return
    }
    const page = await readPage({}, signal)
    store.setState({ transcript: fromNewestPage(page), readOnly: page.readOnly, error: null })
  }

  function sendUnanswered() {
    if (unanswered && store.getState().link === 'live')
      socket?.send({ type: 'post', text: unanswered.text, nonce: unanswered.nonce })
  }

  function answer(refusal: string | null) {
    if (refusal === 'closed') store.setState({ readOnly: true })
    unanswered?.settle(refusal)
    unanswered = null
  }

  /** Resolves when the socket has ended, with whether it ever went live. */
  async function listen(token: string, signal: AbortSignal): Promise<boolean> {
    const visit = new AbortController()
    // Frames wait for the catch-up: taken sooner, one would move `after` past what is still missing.
    let waiting: RoomFrame[] | null = []

    function goLive() {
      if (visit.signal.aborted) return
      change((held) => (waiting ?? []).reduce(withFrame, held))
      waiting = null
      store.setState({ link: 'live' })
      sendUnanswered()
    }

    function onFrame(frame: ServerFrame) {
      if (frame.type === 'ready') catchUp(visit.signal).then(goLive, own.end)
      else if (frame.type === 'message' || frame.type === 'hidden') {
        if (waiting) waiting.push(frame)
        else change((held) => withFrame(held, frame))
      } else if (frame.type === 'posted') answer(null)
      else if (frame.type === 'error' && !waiting) answer(frame.code)
    }

    const own = connectToRoom(room, token, onFrame)
    socket = own
    signal.addEventListener('abort', own.end)
    await own.ended
    signal.removeEventListener('abort', own.end)
    visit.abort()
    return waiting === null
  }

  async function keepConnected(token: string, signal: AbortSignal) {
    let failures = 0
    while (!signal.aborted) {
      try {
        // Asking first shows the messages soonest, and tells an outage from an ended session.
        await catchUp(signal)
        if (!signal.aborted && (await listen(token, signal))) failures = 0
      } catch (error) {
        if (signal.aborted) return
        if (failureOf(error).error === 'not_found') return store.setState({ link: 'gone' })
        store.setState({ error })
      }
      if (signal.aborted) return
      store.setState({ link: 'dropped' })
      const longest = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS)
      await new Promise<void>((resolve) => {
        // The random part spreads out a room whose server has just restarted.
        const timer = setTimeout(resolve, longest * (0.5 + Math.random() / 2))
        skipWait = () => resolve(clearTimeout(timer))
      })
    }
  }

  return {
    store,
    /** Returns the function that stops it. */
    start(token: string): () => void {
      const run = new AbortController()
      store.setState({ link: 'opening' })
      void keepConnected(token, run.signal)
      return () => {
        run.abort()
        skipWait()
        answer('signed_out')
      }
    },
    /** For when the network or the app comes back: tries now, or checks that the socket lives. */
    wake() {
      skipWait()
      socket?.probe()
    },
    /** Resolves with null once the server has the message, or with the code of its refusal. */
    post: (text: string) =>
      new Promise<string | null>((settle) => {
        unanswered = { text, nonce: newId(), settle }
        sendUnanswered()
      }),
    async loadOlder() {
      const before = store.getState().transcript?.edge?.id
      if (!before) return
      const page = await readPage({ before })
      change((held) => (held.edge?.id === before ? withOlderPage(held, page) : held))
    },
  }
}
