import { beforeEach, expect, test } from 'bun:test'
import { businesses, favourites, sessions, users } from '@nearby/db/schema'
import { STAGE_NOW, STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
let ended = []
stage.services.signals.on('sessionsEnded', (data) => ended.push(data))
beforeEach(() => {
  ended = []
})

const change = ({ token }, body) => stage.call('PATCH', '/account', { token, body })

test('each profile field changes alone, and no other field can be set', async () => {
  const member = await stage.addMember()
  await change(member, { reminderLeadMin: 120 })
  const answer = await change(member, {
    displayName: ' Marta ',
    moderator: true,
    email: 'a@example.com',
  })
  const expected = { ...member.user, displayName: 'Marta', reminderLeadMin: 120 }
  expect(answer.body).toEqual(expected)
  const read = await stage.call('GET', '/account', member)
  expect(read.body).toEqual(expected)
  expect(read.headers.get('cache-control')).toBe('no-store')
})

test('a blank name and an odd lead time are field errors', async () => {
  const answer = await change(await stage.addMember(), { displayName: ' ', reminderLeadMin: 45 })
  expect(answer.body.fields).toEqual({ displayName: 'required', reminderLeadMin: 'invalid' })
})

test('registering records the terms, and an address is taken once even by two at a time', async () => {
  const body = { email: 'marta@example.com', password: STAGE_PASSWORD, displayName: 'Marta' }
  const register = (acceptedTerms) =>
    stage.call('POST', '/auth/register', { body: { ...body, acceptedTerms } })
  expect((await register(false)).body.fields).toEqual({ acceptedTerms: 'terms_required' })
  const answers = await Promise.all([register(true), register(true)])
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])
  expect(await stage.db.select().from(users)).toMatchObject([
    { termsAcceptedAt: new Date(STAGE_NOW) },
  ])
})

test('signing out ends that session alone', async () => {
  const first = await stage.addMember()
  const [{ id: sessionId }] = await stage.db.select().from(sessions)
  const body = { email: first.user.email, password: STAGE_PASSWORD }
  const second = (await stage.call('POST', '/auth/login', { body })).body
  await stage.call('POST', '/auth/logout', first)
  expect(ended).toEqual([{ userId: first.user.id, sessionId }])
  expect((await stage.call('GET', '/account', first)).body).toEqual({ error: 'signed_out' })
  expect((await stage.call('GET', '/account', second)).status).toBe(200)
})

test('deleting an account takes its sessions, favourites and businesses, and nobody else’s', async () => {
  const [leaving, staying] = [await stage.addMember(), await stage.addMember()]
  await stage.addBusiness({ ownerId: leaving.user.id })
  const event = await stage.addEvent()
  for (const member of [leaving, staying])
    await stage.call('PUT', `/favourites/${event.id}`, member)

  expect((await stage.call('DELETE', '/account', leaving)).status).toBe(204)
  expect(ended).toEqual([{ userId: leaving.user.id }])
  expect(await stage.db.select().from(sessions)).toMatchObject([{ userId: staying.user.id }])
  expect(await stage.db.select().from(favourites)).toMatchObject([{ userId: staying.user.id }])
  expect(await stage.db.select().from(businesses)).toMatchObject([{ id: event.businessId }])
})

test.each([
  ['GET', '/account'],
  ['PATCH', '/account'],
  ['DELETE', '/account'],
  ['POST', '/auth/logout'],
  ['GET', '/favourites'],
  ['PUT', `/favourites/${crypto.randomUUID()}`],
  ['DELETE', `/favourites/${crypto.randomUUID()}`],
])('a guest is refused %s (%#)', async (method, path) => {
  expect((await stage.call(method, path)).status).toBe(401)
})
