// Who may do what: every write and every private read, tried by each kind of visitor.
import { expect, test } from 'bun:test'
import { accounts, sessions, users } from '@nearby/db/schema'
import { createApp } from './app'
import { BUSINESS_BODY, EVENT_BODY } from './testing/organiser'
import { drawPicture } from './testing/pictures'
import { STAGE_PASSWORD } from './testing/stage'
import { stageForFile } from './testing/stage-for-file'

const stage = await stageForFile()

// The owner goes last, so that the others meet the thing unchanged.
const VISITORS = ['guest', 'member', 'another organiser', 'moderator', 'owner']
const OK = 'ok'
const ANYONE = [OK, OK, OK, OK, OK]
const MEMBERS = [401, OK, OK, OK, OK]
const OWNER = [401, 403, 403, 403, OK]
/** Others are not even told that it exists. */
const OWNER_UNSEEN = [401, 404, 404, 404, OK]
const MODERATOR = [401, 403, 403, OK, 403]

const POST = { type: 'wanted', role: 'dj', province: 'RN', text: 'Cercasi DJ' }

/** A route, each visitor's answer, and the `id` and `body` to call it with. */
// biome-ignore format: a table
const TABLE = [
  ['POST /auth/register', ANYONE, () => ({ body: { email: `${crypto.randomUUID()}@example.com`, password: STAGE_PASSWORD, displayName: 'Ada', acceptedTerms: true } })],
  ['POST /auth/login', ANYONE, (w) => ({ body: { email: w.owner.user.email, password: STAGE_PASSWORD } })],
  ['POST /auth/forgot-password', Array(5).fill(409), (w) => ({ body: { email: w.owner.user.email } })],
  ['POST /auth/reset-password', Array(5).fill(400), () => ({ body: { token: 'guessed', password: STAGE_PASSWORD } })],
  ['POST /auth/logout', MEMBERS],
  ['GET /account', MEMBERS],
  ['PATCH /account', MEMBERS, () => ({ body: { displayName: 'Ada' } })],
  ['DELETE /account', MEMBERS],
  ['GET /favourites', MEMBERS],
  ['PUT /favourites/:id', MEMBERS, (w) => ({ id: w.event })],
  ['DELETE /favourites/:id', MEMBERS, (w) => ({ id: w.event })],

  ['POST /stats', ANYONE, (w) => ({ body: { kind: 'view', businessId: w.business, eventId: w.event, date: '2027-01-09' } })],
  ['POST /images', MEMBERS, async () => ({ query: '?kind=logo', bytes: await drawPicture({ width: 32, height: 32 }) })],
  ['POST /businesses', MEMBERS, () => ({ body: BUSINESS_BODY })],
  ['GET /account/businesses', MEMBERS],
  ['GET /account/place', OWNER, (w) => ({ query: `?city=Rimini&businessId=${w.business}` })],
  ['PATCH /businesses/:id', OWNER, (w) => ({ id: w.business, body: { name: 'Altro' } })],
  ['GET /businesses/:id/events', OWNER, (w) => ({ id: w.business })],
  ['GET /businesses/:id/stats', OWNER, (w) => ({ id: w.business })],
  ['POST /events', OWNER, (w) => ({ body: { ...EVENT_BODY, businessId: w.business } })],
  ['PATCH /events/:id', OWNER, (w) => ({ id: w.event, body: { title: 'Altro' } })],
  ['POST /events/:id/cancel', OWNER, (w) => ({ id: w.event })],
  ['GET /account/events/:id', OWNER_UNSEEN, (w) => ({ id: w.draft })],
  ['POST /events/:id/publish', OWNER_UNSEEN, (w) => ({ id: w.draft })],
  ['DELETE /events/:id', OWNER_UNSEEN, (w) => ({ id: w.draft })],

  ['GET /events/:id/messages', MEMBERS, (w) => ({ id: w.event })],
  ['GET /collab', MEMBERS],
  ['POST /collab', MEMBERS, () => ({ body: POST })],
  ['GET /collab/:id', MEMBERS, async (w) => ({ id: await postBy(w.owner) })],
  ['POST /collab/:id/close', OWNER, async (w) => ({ id: await postBy(w.owner) })],
  ['POST /collab/:id/contact', MEMBERS, async (w) => ({ id: await postBy(w.stranger) })],
  ['GET /conversations', MEMBERS],
  ['GET /conversations/:id', OWNER_UNSEEN, async (w) => ({ id: await conversationOf(w) })],
  ['GET /conversations/:id/messages', OWNER_UNSEEN, async (w) => ({ id: await conversationOf(w) })],
  ['POST /conversations/:id/read', OWNER_UNSEEN, async (w) => ({ id: await conversationOf(w), body: { seq: 1 } })],
  ['GET /blocks', MEMBERS],
  ['PUT /blocks/:id', MEMBERS, (w) => ({ id: w.stranger.user.id })],
  ['DELETE /blocks/:id', MEMBERS, (w) => ({ id: w.stranger.user.id })],
  ['POST /reports', MEMBERS, async (w) => ({ body: { targetType: 'post', targetId: await postBy(w.stranger), reason: 'spam' } })],
  ['GET /moderation/queue', MODERATOR],
  ['POST /moderation/decisions', MODERATOR, async (w) => ({ body: { ...(await reported(w)), action: 'hide' } })],
  ['GET /moderation/suspensions', MODERATOR],
  ['PUT /moderation/suspensions/:id', MODERATOR, (w) => ({ id: w.stranger.user.id })],
  ['DELETE /moderation/suspensions/:id', MODERATOR, (w) => ({ id: w.stranger.user.id })],
]

const postBy = async ({ token }) =>
  (await stage.call('POST', '/collab', { token, body: POST })).body.id

const conversationOf = async ({ owner, stranger }) =>
  (await stage.call('POST', `/collab/${await postBy(stranger)}/contact`, { token: owner.token }))
    .body.id

async function reported({ event, stranger }) {
  const target = { targetType: 'event', targetId: event }
  await stage.call('POST', '/reports', {
    token: stranger.token,
    body: { ...target, reason: 'spam' },
  })
  return target
}

// Registering hashes a password, so the members are made once and their rows put back for each test.
const [member, rival, owner, stranger] = await Promise.all(
  [1, 2, 3, 4].map(() => stage.addMember()),
)
const moderator = await stage.addMember({ moderator: true })
const accountRows = await Promise.all(
  [users, accounts, sessions].map(async (table) => [table, await stage.db.select().from(table)]),
)

async function buildWorld() {
  for (const [table, rows] of accountRows) await stage.db.insert(table).values(rows)
  await stage.addBusiness({ ownerId: rival.user.id })
  const { id: businessId } = await stage.addBusiness({ ownerId: owner.user.id })
  const [event, draft] = await stage.addEvents([{ businessId }, { businessId, status: 'draft' }])
  return { owner, stranger, business: businessId, event: event.id, draft: draft.id }
}

test.each(TABLE.map(([route, expected, prepare = () => ({})]) => [route, expected, prepare]))(
  '%s',
  async (route, expected, prepare) => {
    const world = await buildWorld()
    const [method, pattern] = route.split(' ')
    const answers = []
    for (const visitor of [null, member, rival, moderator, owner]) {
      const { id, query = '', body, bytes } = await prepare(world)
      const { ok, status } = await fetch(stage.url + pattern.replace(':id', id) + query, {
        method,
        body: bytes ?? JSON.stringify(body),
        headers: visitor ? { authorization: `Bearer ${visitor.token}` } : {},
      })
      answers.push(ok ? OK : status)
    }
    const byVisitor = (list) => Object.fromEntries(VISITORS.map((name, at) => [name, list[at]]))
    expect(byVisitor(answers)).toEqual(byVisitor(expected))
  },
)

test('the table has every mounted write, and every read that refuses a guest', async () => {
  const missing = new Set()
  for (const { method, path } of createApp(stage.services).routes) {
    if (method === 'ALL' || TABLE.some(([route]) => route === `${method} ${path}`)) continue
    const asGuest = () => stage.call('GET', path.replace(/:\w+/g, crypto.randomUUID()))
    if (method !== 'GET' || (await asGuest()).status === 401) missing.add(`${method} ${path}`)
  }
  expect([...missing]).toEqual([])
})

test('nobody gives themselves a role through a body', async () => {
  const claims = { role: 'moderator', moderator: true }
  const account = {
    email: 'ada@example.com',
    password: STAGE_PASSWORD,
    displayName: 'Ada',
    acceptedTerms: true,
  }
  const { token } = (
    await stage.call('POST', '/auth/register', { body: { ...account, ...claims } })
  ).body
  await stage.call('PATCH', '/account', { token, body: { displayName: 'Ada', ...claims } })
  expect((await stage.call('GET', '/account', { token })).body.role).toBe('member')
})
