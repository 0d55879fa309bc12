import { expect, test } from 'bun:test'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const LAST_WEEK = '2027-01-02T20:00:00Z'

async function pins(category: string) {
  const { body } = await stage.call('GET', `/businesses?category=${category}&province=RN`)
  return body.businesses.map(({ name }) => name).sort()
}

test('a pin belongs to the category of its kind, and to those of its coming events', async () => {
  const add = async (name, kind, seeds = []) => {
    const { id: businessId } = await stage.addBusiness({ name, kind })
    await stage.addEvents(seeds.map((seed) => ({ businessId, ...seed })))
  }
  await add('club', 'club', [
    { category: 'festival', status: 'draft' },
    { category: 'festival', startAt: LAST_WEEK },
  ])
  await add('committee', 'festival_committee')
  await add('bar at a fair', 'bar', [{ category: 'festival' }])
  await add('promoter', 'organiser', [{ category: 'nightlife' }])
  await add('newcomer', 'organiser')
  expect(await pins('nightlife')).toEqual(['bar at a fair', 'club', 'newcomer', 'promoter'])
  expect(await pins('festival')).toEqual(['bar at a fair', 'committee', 'newcomer'])
})

test('pins come from the whole area around a province, which must be named', async () => {
  await stage.addBusiness({ name: 'Cesena', province: 'FC', lat: 44.139, lng: 12.243 })
  await stage.addBusiness({ name: 'Milano', province: 'MI', lat: 45.464, lng: 9.19 })
  expect(await pins('nightlife')).toEqual(['Cesena'])
  const { body } = await stage.call('GET', '/businesses?category=nightlife')
  expect(body.fields).toEqual({ province: 'required' })
})

test('a venue shows its contacts and coming events in pages, and nothing of its owner', async () => {
  const { user } = await stage.addMember()
  const { id: businessId } = await stage.addBusiness({ ownerId: user.id, phone: '0541 000000' })
  const seeds = [
    ...Array(51).fill({}),
    { title: 'under way', startAt: '2027-01-09T16:00:00Z' },
    ...[{ status: 'draft' }, { status: 'hidden' }, { status: 'cancelled' }, { startAt: LAST_WEEK }],
  ]
  await stage.addEvents([...seeds.map((seed) => ({ ...seed, businessId })), {}])

  const first = (await stage.call('GET', `/businesses/${businessId}`)).body
  expect(first).toMatchObject({ name: 'Club Molo', phone: '0541 000000', logoUrl: null })
  expect(JSON.stringify(first)).not.toContain(user.id)
  expect(first.events[0].title).toBe('under way')
  const second = (await stage.call('GET', `/businesses/${businessId}?cursor=${first.nextCursor}`))
    .body
  expect([first.events.length, second.events.length, second.nextCursor]).toEqual([50, 2, null])
  expect((await stage.call('GET', `/businesses/${crypto.randomUUID()}`)).status).toBe(404)
})
