import { expect, test } from 'bun:test'
import { events, images, messages } from '@nearby/db/schema'
import { DAY_MS } from '@nearby/domain/day'
import { stageForFile } from '../testing/stage-for-file'
import { exampleEmail } from './accounts'
import { topUpExamples } from './top-up'

const stage = await stageForFile()

async function start() {
  const accounts = await topUpExamples(stage.services)
  await stage.services.signals.settled()
  return accounts
}
const listOf = async (day) =>
  (await stage.call('GET', `/events?day=${day}&category=nightlife&province=RN`)).body.events
const counts = () => Promise.all([events, images, messages].map((table) => stage.db.$count(table)))

test('the demo fills the week, keeps edits, adds nothing twice and follows the days', async () => {
  const { password } = await start()
  const tonight = await listOf('2027-01-09')
  expect(new Set(tonight.map(({ example }) => example))).toEqual(new Set([true]))
  const { posterUrl } = tonight.find((event) => event.posterUrl)
  expect((await stage.call('GET', `${posterUrl}/row`)).status).toBe(200)

  const signIn = async (role) =>
    (await stage.call('POST', '/auth/login', { body: { email: exampleEmail(role), password } }))
      .body
  for (const role of ['member', 'organiser', 'moderator'])
    expect((await signIn(role)).user.role).toBe(role)

  const { token } = await signIn('organiser')
  const own = tonight.find(({ city, startAt }) => city === 'Rimini' && startAt > '2027-01-09T17')
  const stats = await stage.call('GET', `/businesses/${own.businessId}/stats?days=30`, { token })
  expect(Math.min(...Object.values(stats.body.totals))).toBeGreaterThan(0)
  const body = { title: 'Edited' }
  expect((await stage.call('PATCH', `/events/${own.id}`, { token, body })).status).toBe(200)

  const before = await counts()
  expect((await start()).password).toBe(password)
  expect(await counts()).toEqual(before)
  expect((await stage.call('GET', `/events/${own.id}`)).body).toMatchObject({
    ...body,
    posterUrl: own.posterUrl,
  })

  expect(await listOf('2027-01-18')).toEqual([])
  expect((await stage.call('DELETE', '/account', await signIn('member'))).status).toBe(204)
  stage.setNow(stage.now().getTime() + 2 * DAY_MS)
  await start()
  expect((await listOf('2027-01-18')).length).toBeGreaterThan(1)
  expect((await signIn('member')).user.role).toBe('member')
}, 300_000)
