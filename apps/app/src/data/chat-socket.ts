import type { Room } from '@nearby/domain/chat'
import type { ClientFrame, ServerFrame } from '@nearby/domain/contracts/chat'
import { SERVER_URL } from '@/device/server-address'
import { TIMEOUT_MS } from './api'

const PING_AFTER_MS = 25_000

export type ChatSocket = {
  send(frame: ClientFrame): void
  /** Ends the connection unless the server answers in time. */
  probe(): void
  end(): void
  ended: Promise<void>
}

/** One connection to a room. A dead network closes nothing, so silence ends it too. */
export function connectToRoom(
  room: Room,
  token: string,
  onFrame: (frame: ServerFrame) => void,
): ChatSocket {
  const query = `${room.kind}Id=${encodeURIComponent(room.id)}`
  const socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/chat?${query}`)
  let finish: () => void
  const ended = new Promise<void>((resolve) => {
    finish = resolve
  })
  let awaitsAnswer = true
  let timer = setTimeout(end, TIMEOUT_MS)

  function end() {
    clearTimeout(timer)
    socket.onmessage = socket.onclose = socket.onopen = null
    socket.close()
    finish()
  }

  function send(frame: ClientFrame) {
    if (socket.readyState !== WebSocket.OPEN) return
    if (!awaitsAnswer) {
      awaitsAnswer = true
      clearTimeout(timer)
      timer = setTimeout(end, TIMEOUT_MS)
    }
    socket.send(JSON.stringify(frame))
  }

  const probe = () => void (awaitsAnswer || send({ type: 'ping' }))

  socket.onopen = () => send({ type: 'auth', token })
  socket.onclose = end
  socket.onmessage = ({ data }) => {
    awaitsAnswer = false
    clearTimeout(timer)
    timer = setTimeout(probe, PING_AFTER_MS)
    onFrame(JSON.parse(data))
  }
  return { send, probe, end, ended }
}
