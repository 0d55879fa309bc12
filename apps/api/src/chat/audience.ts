// Who is listening to which room on this server, kept in step with every server's signals.
import type { Signals } from '@nearby/db'
import { FINAL_CLOSE, type Room } from '@nearby/domain/chat'
import type { ServerFrame } from '@nearby/domain/contracts/chat'

export type Listener = {
  socket: Bun.ServerWebSocket<unknown>
  room: Room
  userId: string
  sessionId: string
  blocked: Set<string>
}

/** The standard close code that asks a client to connect again. It then catches up. */
export const COME_BACK = 1012

export const tell = (socket: Listener['socket'], frame: ServerFrame) =>
  void socket.send(JSON.stringify(frame))

export function turnAway(socket: Listener['socket'], code: keyof typeof FINAL_CLOSE) {
  tell(socket, { type: 'error', code })
  socket.close(FINAL_CLOSE[code], code)
}

function groups() {
  const byKey = new Map<string, Set<Listener>>()
  return {
    of: (key: string) => byKey.get(key) ?? [],
    add: (key: string, listener: Listener) =>
      byKey.set(key, (byKey.get(key) ?? new Set()).add(listener)),
    remove(key: string, listener: Listener) {
      byKey.get(key)?.delete(listener)
      if (byKey.get(key)?.size === 0) byKey.delete(key)
    },
  }
}

export function createAudience(signals: Signals) {
  const rooms = groups()
  const members = groups()
  let revision = 0

  signals.on('chat', ({ roomId, frame }) => {
    const text = JSON.stringify(frame)
    const authorId = (frame.type === 'message' && frame.authorId) || ''
    for (const { socket, blocked } of rooms.of(roomId))
      if (!blocked.has(authorId)) socket.send(text)
  })
  signals.on('roomGone', ({ roomId }) => {
    revision++
    for (const { socket } of rooms.of(roomId)) turnAway(socket, 'not_found')
  })
  signals.on('sessionsEnded', ({ userId, sessionId }) => {
    revision++
    for (const listener of members.of(userId))
      if (!sessionId || sessionId === listener.sessionId) turnAway(listener.socket, 'signed_out')
  })
  signals.on('blocksChanged', ({ userId }) => {
    revision++
    for (const { socket } of members.of(userId)) socket.close(COME_BACK)
  })

  return {
    /** Changes whenever someone may have lost the right to listen. */
    revision: () => revision,
    join(listener: Listener) {
      rooms.add(listener.room.id, listener)
      members.add(listener.userId, listener)
    },
    leave(listener: Listener) {
      rooms.remove(listener.room.id, listener)
      members.remove(listener.userId, listener)
    },
  }
}
