// Messages between every server on one database, over LISTEN/NOTIFY.
import { EventEmitter, once } from 'node:events'
import type { RoomFrame } from '@nearby/domain/contracts/chat'
import type { Box } from '@nearby/domain/distance'
import type { Category } from '@nearby/domain/vocabulary'
import { sql } from 'drizzle-orm'
import type { Db, Driver } from './driver'

const CHANNEL = 'nearby'
const SETTLE_TIMEOUT_MS = 2000

/** Where and when the changed events are, or were. Sent by triggers, so no writer can forget it. */
export type CatalogueChange = Box & {
  fromMs: number
  toMs: number
  category: Category
  /** Null when there are too many to name. */
  ids: string[] | null
}

/** Each topic's data, which must stay under 8,000 bytes as JSON. */
export type Topics = {
  /** A backup has replaced everything. */
  restored: null
  catalogue: CatalogueChange
  imagesDeleted: null
  /** For every socket in the room: an event's chat or a conversation. */
  chat: { roomId: string; frame: RoomFrame }
  roomGone: { roomId: string }
  /** This user has blocked or unblocked someone. */
  blocksChanged: { userId: string }
  /** Without `sessionId`, every session of that user. */
  sessionsEnded: { userId: string; sessionId?: string }
}

export type Signals = {
  on<T extends keyof Topics>(topic: T, handler: (data: Topics[T]) => void): void
  /** Calls back when signals stop and when they resume: either way, some may have been missed. */
  onGap(handler: () => void): void
  isLive(): boolean
  /** Resolves once this server has handled the signals of everything committed so far. */
  settled(): Promise<void>
}

const notify = (db: Db, topic: string, data: unknown) =>
  db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topic, data })})`)

/** Reaches every server, this one included; from a transaction, only when it commits. */
export async function sendSignal<T extends keyof Topics>(db: Db, topic: T, data: Topics[T]) {
  await notify(db, topic, data)
}

export async function listenForSignals(driver: Driver): Promise<Signals> {
  const emitter = new EventEmitter().setMaxListeners(0)
  let live = false
  await driver.listen(CHANNEL, {
    onPayload(payload) {
      const { topic, data } = JSON.parse(payload)
      emitter.emit(topic, data)
    },
    onLive(isLive) {
      live = isLive
      emitter.emit('gap')
    },
  })
  return {
    on: (topic, handler) => void emitter.on(topic, handler),
    onGap: (handler) => void emitter.on('gap', handler),
    isLive: () => live,
    async settled() {
      if (!live) return
      // Signals arrive in commit order, so hearing our own marker means the earlier ones are in.
      const marker = crypto.randomUUID()
      const heard = once(emitter, marker, { signal: AbortSignal.timeout(SETTLE_TIMEOUT_MS) })
      await Promise.all([heard, notify(driver.db, marker, null)]).catch(() => emitter.emit('gap'))
    },
  }
}
