import { expect, test } from 'bun:test'
import { events, favourites } from '@nearby/db/schema'
import { LIMITS } from '@nearby/domain/limits'
import { eq } from 'drizzle-orm'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

const save = (member, { id }) => stage.call('PUT', `/favourites/${id}`, member)
const remove = (member, { id }) => stage.call('DELETE', `/favourites/${id}`, member)
const list = async (member) => (await stage.call('GET', '/favourites', member)).body

test('saving and removing can be repeated, and touch one member only', async () => {
  const [member, other] = [await stage.addMember(), await stage.addMember()]
  const [fair, night] = await stage.addEvents([
    { category: 'festival', startAt: '2027-01-16T11:00Z' },
    {},
  ])
  const answers = await Promise.all([save(member, fair), save(member, night), save(member, night)])
  expect(await list(member)).toEqual({ events: [answers[2].body, answers[0].body], gone: [] })
  expect(await list(other)).toEqual({ events: [], gone: [] })

  await remove(other, fair)
  await remove(member, night)
  expect((await remove(member, night)).status).toBe(204)
  expect((await list(member)).events).toMatchObject([{ id: fair.id, businessName: 'Club Molo' }])
})

test('the list is marked so that nothing keeps it', async () => {
  const { headers } = await stage.call('GET', '/favourites', await stage.addMember())
  expect(headers.get('cache-control')).toBe('no-store')
})

test('a draft, a hidden event and a missing one cannot be saved', async () => {
  const member = await stage.addMember()
  const unlisted = await stage.addEvents([{ status: 'draft' }, { status: 'hidden' }])
  for (const event of [...unlisted, { id: crypto.randomUUID() }, { id: 'nonsense' }])
    expect((await save(member, event)).status).toBe(404)
  expect(await stage.db.$count(favourites)).toBe(0)
})

test('a cancelled event stays; of a hidden or deleted one only the id does', async () => {
  const member = await stage.addMember()
  const [cancelled, hidden, deleted] = await stage.addEvents([{}, {}, {}])
  for (const event of [cancelled, hidden, deleted]) await save(member, event)
  await stage.db.update(events).set({ status: 'cancelled' }).where(eq(events.id, cancelled.id))
  await stage.db.update(events).set({ status: 'hidden' }).where(eq(events.id, hidden.id))
  await stage.db.delete(events).where(eq(events.id, deleted.id))

  const answer = await list(member)
  expect(answer.events).toMatchObject([{ id: cancelled.id, status: 'cancelled' }])
  expect(answer.gone).toEqual([hidden.id, deleted.id].sort().map((id) => ({ id })))
  await remove(member, deleted)
  expect((await list(member)).gone).toEqual([{ id: hidden.id }])
})

test('the limit holds against saves made at once, and a repeat is no new save', async () => {
  const member = await stage.addMember()
  const all = await stage.addEvents(Array(LIMITS.favourites + 2).fill({}))
  const rows = all
    .slice(3)
    .map(({ id }) => ({ userId: member.user.id, eventId: id, savedAt: stage.now() }))
  await stage.db.insert(favourites).values(rows)

  const answers = await Promise.all(all.slice(0, 3).map((event) => save(member, event)))
  expect(answers.map(({ body }) => body.error).filter(Boolean)).toEqual(
    Array(2).fill('too_many_favourites'),
  )
  expect((await save(member, all[3])).status).toBe(200)
  expect((await list(member)).events).toHaveLength(LIMITS.favourites)
})
