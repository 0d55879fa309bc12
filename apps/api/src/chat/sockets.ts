// The life of a chat socket: it signs in with its first frame, then posts and listens.
import { blocks } from '@nearby/db/schema'
import type { Room } from '@nearby/domain/chat'
import { clientFrame } from '@nearby/domain/contracts/chat'
import { fieldCodes } from '@nearby/domain/contracts/failure'
import { MINUTE_MS } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { eq } from 'drizzle-orm'
import { findSession } from '../accounts/members'
import type { Services } from '../services'
import { COME_BACK, createAudience, type Listener, tell, turnAway } from './audience'
import { postMessage } from './post-message'
import { accessTo } from './rooms'

const PATIENCE = {
  signInMs: 10_000,
  /** Bun pings a socket shortly before this, and drops it unless it answers. */
  silenceS: 60,
}
/** A reader this far behind is dropped, and catches up when it is back. */
const UNREAD_BYTES = 1024 * 1024
const BROKE_A_RULE = 1008

export type SocketState = {
  room: Room
  listener?: Listener
  deadline?: Timer
  /** Frames are handled one at a time, in the order sent. */
  queue?: Promise<void>
  minute?: { endsMs: number; frames: number }
}

type Socket = Bun.ServerWebSocket<SocketState>

function readFrame(data: string | Buffer) {
  try {
    return clientFrame.safeParse(typeof data === 'string' ? JSON.parse(data) : null)
  } catch {
    return clientFrame.safeParse(null)
  }
}

export function chatSockets(services: Services, patience = PATIENCE) {
  const { db, signals, log, now } = services
  const audience = createAudience(signals)
  const sockets = new Set<Socket>()
  let stopped = false

  function sendEveryoneAway() {
    for (const socket of sockets) socket.close(COME_BACK)
  }
  // A missed signal may have been a message or a sign-out. Connecting again makes up for both.
  signals.onGap(sendEveryoneAway)
  signals.on('restored', sendEveryoneAway)

  async function signIn(socket: Socket, token: string): Promise<void> {
    const { room } = socket.data
    const revision = audience.revision()
    const session = await findSession(services, token)
    if (!session) return turnAway(socket, 'signed_out')
    const userId = session.member.id
    if (!(await accessTo(db, room, userId, now()))) return turnAway(socket, 'not_found')
    const blocked = await db.select().from(blocks).where(eq(blocks.userId, userId))

    if (!sockets.has(socket)) return
    if (!signals.isLive()) return socket.close(COME_BACK)
    // A sign-out or a block that was announced meanwhile did not find this socket.
    if (revision !== audience.revision()) return signIn(socket, token)
    const blockedIds = new Set(blocked.map(({ blockedId }) => blockedId))
    socket.data.listener = { socket, room, userId, sessionId: session.id, blocked: blockedIds }
    audience.join(socket.data.listener)
    tell(socket, { type: 'ready' })
  }

  async function handle(socket: Socket, data: string | Buffer) {
    if (!sockets.has(socket)) return
    const { data: frame, error } = readFrame(data)
    const { listener, room } = socket.data
    if (!listener) {
      if (frame?.type !== 'auth') return turnAway(socket, 'signed_out')
      clearTimeout(socket.data.deadline)
      return signIn(socket, frame.token)
    }
    if (frame?.type === 'ping') return tell(socket, { type: 'pong' })
    if (frame?.type !== 'post')
      return tell(socket, { type: 'error', code: (error && fieldCodes(error).text) ?? 'invalid' })

    const { text, nonce } = frame
    const code = await postMessage(services, { room, authorId: listener.userId, text, nonce })
    if (code === 'signed_out' || code === 'not_found') turnAway(socket, code)
    else if (code) tell(socket, { type: 'error', code })
    else if (nonce) tell(socket, { type: 'posted', nonce })
  }

  function isFlooding({ data }: Socket): boolean {
    const nowMs = now().getTime()
    if (!data.minute || nowMs >= data.minute.endsMs)
      data.minute = { endsMs: nowMs + MINUTE_MS, frames: 0 }
    return ++data.minute.frames > LIMITS.framesPerMinute
  }

  const handler: Bun.WebSocketHandler<SocketState> = {
    maxPayloadLength: LIMITS.frameBytes,
    idleTimeout: patience.silenceS,
    backpressureLimit: UNREAD_BYTES,
    closeOnBackpressureLimit: true,
    open(socket) {
      if (stopped) return socket.close(COME_BACK)
      sockets.add(socket)
      socket.data.deadline = setTimeout(
        () => socket.close(BROKE_A_RULE, 'silent'),
        patience.signInMs,
      )
    },
    message(socket, data) {
      if (isFlooding(socket)) return socket.close(BROKE_A_RULE, 'flood')
      socket.data.queue = Promise.resolve(socket.data.queue)
        .then(() => handle(socket, data))
        .catch((err) => {
          log.error({ err }, 'chat frame failed')
          tell(socket, { type: 'error', code: 'server_error' })
          if (!socket.data.listener) socket.close(COME_BACK)
        })
    },
    close(socket) {
      sockets.delete(socket)
      clearTimeout(socket.data.deadline)
      if (socket.data.listener) audience.leave(socket.data.listener)
    },
  }

  return {
    handler,
    /** Open sockets would keep the server from draining. */
    stop() {
      stopped = true
      sendEveryoneAway()
    },
  }
}

export type ChatSockets = ReturnType<typeof chatSockets>
