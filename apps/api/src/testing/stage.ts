// A real server on a free loopback port, with a clock that tests set and shortcuts to fill it.
import { businesses, events, users } from '@nearby/db/schema'
import type { SignedIn } from '@nearby/domain/contracts/account'
import { HOUR_MS, type Instant, toMs } from '@nearby/domain/day'
import { eq } from 'drizzle-orm'
import { appendMessage } from '../chat/post-message'
import { storeImage } from '../images/store-image'
import { createLog } from '../log'
import { startServer } from '../server'
import { readSettings } from '../settings'
import { callerOf } from './over-http'
import { drawPicture, type PictureSeed } from './pictures'
import { emptyTables, openTestDatabase } from './test-database'

/** Saturday 9 January 2027, 18:00 in Italy. */
export const STAGE_NOW = '2027-01-09T17:00:00.000Z'
export const STAGE_PASSWORD = 'a long enough password'

const RIMINI = {
  address: 'Piazza Cavour 1',
  city: 'Rimini',
  province: 'RN',
  lat: 44.06,
  lng: 12.566,
  precision: 'exact',
} as const

export type BusinessSeed = Partial<Omit<typeof businesses.$inferInsert, 'createdAt'>>
export type EventSeed = Partial<Omit<typeof events.$inferInsert, 'startAt' | 'endAt'>> & {
  startAt?: Instant
  endAt?: Instant
}

export async function openStage(variables: Record<string, string> = {}) {
  const database = await openTestDatabase()
  const { db, signals } = database
  let nowMs = toMs(STAGE_NOW)
  const now = () => new Date(nowMs)
  const settings = readSettings({ PORT: '0', ...variables })
  const options = { database, settings, now, log: createLog('error') }
  let server = await startServer(options)

  const call = callerOf(server.url)

  async function addBusiness(seed: BusinessSeed = {}) {
    const id = seed.id ?? crypto.randomUUID()
    const row = {
      name: 'Club Molo',
      kind: 'club' as const,
      ...RIMINI,
      createdAt: now(),
      ...seed,
      id,
    }
    await db.insert(businesses).values(row)
    return row
  }

  /** By default each is a published club night in Rimini, starting in three hours and lasting four. */
  async function addEvents(seeds: EventSeed[]) {
    const needsBusiness = seeds.some((seed) => !seed.businessId)
    const businessId = needsBusiness ? (await addBusiness()).id : ''
    const rows = seeds.map(
      ({ startAt = nowMs + 3 * HOUR_MS, endAt = toMs(startAt) + 4 * HOUR_MS, ...seed }) => ({
        businessId,
        title: 'Notte al Molo',
        category: 'nightlife' as const,
        venueType: 'club' as const,
        status: 'published' as const,
        ...RIMINI,
        updatedAt: now(),
        ...seed,
        id: seed.id ?? crypto.randomUUID(),
        startAt: new Date(startAt),
        endAt: new Date(endAt),
      }),
    )
    for (let at = 0; at < rows.length; at += 500)
      await db.insert(events).values(rows.slice(at, at + 500))
    await signals.settled()
    return rows
  }

  async function addEvent(seed: EventSeed = {}) {
    const [event] = await addEvents([seed])
    if (!event) throw new Error('No event was added')
    return event
  }

  /** Stores the SVG, or a picture with a coloured square in each corner, and returns its id. */
  async function addPoster(seed?: PictureSeed): Promise<string> {
    return (await storeImage(server.services, { bytes: await drawPicture(seed), kind: 'poster' }))
      .id
  }

  async function addMember({ displayName = 'Giulia', moderator = false } = {}): Promise<SignedIn> {
    const email = `${crypto.randomUUID()}@example.com`
    const body = { email, password: STAGE_PASSWORD, displayName, acceptedTerms: true }
    const answer = await call('POST', '/auth/register', { body })
    if (answer.status !== 201) throw new Error(`Registering failed: ${JSON.stringify(answer.body)}`)
    if (moderator) await db.update(users).set({ moderator }).where(eq(users.email, email))
    return answer.body
  }

  return {
    url: server.url,
    services: server.services,
    db,
    now,
    call,
    addBusiness,
    addEvent,
    addEvents,
    addMember,
    addPoster,
    /** Fills an event's chat, past the limit a minute and without telling any socket. */
    async addMessages(eventId: string, authorId: string, texts: string[]) {
      const room = { kind: 'event', id: eventId } as const
      const ids = []
      for (const text of texts)
        ids.push(
          (await db.transaction((tx) => appendMessage(tx, { room, authorId, text }, now))).id,
        )
      return ids
    },
    stopServing: () => server.stop(),
    /** After `stopServing`: a new server on the same port and database. */
    async serveAgain() {
      const PORT = Number(new URL(server.url).port)
      server = await startServer({ ...options, settings: { ...settings, PORT } })
    },
    setNow(instant: Instant) {
      nowMs = toMs(instant)
    },
    async reset() {
      nowMs = toMs(STAGE_NOW)
      await emptyTables(db)
      await signals.settled()
    },
    async close() {
      await server.stop()
      await database.close()
    },
  }
}

export type Stage = Awaited<ReturnType<typeof openStage>>
