import { expect, test } from 'bun:test'
import { events } from '@nearby/db/schema'
import { addOrganiser } from '../testing/organiser'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

const dayList = async (day, category = 'nightlife') =>
  (await stage.call('GET', `/events?day=${day}&category=${category}&province=RN`)).body.events
const titlesOn = async (day, category = 'nightlife') =>
  (await dayList(day, category)).map(({ title }) => title)

test('each step from draft to cancelled shows in the very next day list', async () => {
  const { post, call } = await addOrganiser(stage)
  const { status, body: draft } = await post({ status: 'draft' })
  const path = `/events/${draft.id}`
  expect([status, draft.startAt]).toEqual([201, '2027-01-09T22:00:00.000Z'])
  expect(await titlesOn('2027-01-09')).toEqual([])
  expect((await call('GET', path)).status).toBe(404)
  expect((await call('GET', `/account${path}`)).body.status).toBe('draft')

  await call('POST', `${path}/publish`)
  expect(await titlesOn('2027-01-09')).toEqual(['Notte al Molo'])
  await call('PATCH', path, { title: 'Alba al Molo' })
  expect(await titlesOn('2027-01-09')).toEqual(['Alba al Molo'])
  await call('POST', `${path}/cancel`)
  expect(await titlesOn('2027-01-09')).toEqual([])
  expect((await stage.call('GET', path)).body.status).toBe('cancelled')
})

test.each([
  ['draft', [200, 200, 409, 204]],
  ['published', [200, 200, 200, 409]],
  ['cancelled', [409, 409, 200, 409]],
  ['hidden', [409, 409, 409, 409]],
])('editing, publishing, cancelling and deleting a %s event', async (status, expected) => {
  const { business, call } = await addOrganiser(stage)
  const answers = []
  for (const [method, action] of [
    ['PATCH', ''],
    ['POST', '/publish'],
    ['POST', '/cancel'],
    ['DELETE', ''],
  ]) {
    const { id } = await stage.addEvent({ businessId: business.id, status })
    answers.push((await call(method, `/events/${id}${action}`, {})).status)
  }
  expect(answers).toEqual(expected)
})

test('a body cannot hide an event, withdraw it or move it to another business', async () => {
  const { post, call, business } = await addOrganiser(stage)
  expect((await post({ status: 'hidden' })).body.fields).toEqual({ status: 'invalid' })
  const path = `/events/${(await post()).body.id}`
  expect((await call('PATCH', path, { status: 'hidden' })).status).toBe(400)
  expect((await call('PATCH', path, { status: 'draft' })).status).toBe(409)
  const other = await stage.addBusiness()
  const { body } = await call('PATCH', path, { businessId: other.id, precision: 'exact' })
  expect(body).toMatchObject({ businessId: business.id, status: 'published', precision: 'town' })
})

test('a fault names its field, and nothing is saved', async () => {
  const { post } = await addOrganiser(stage)
  expect(await post({ endAt: '2027-01-09T22:00', priceMin: 'abc' })).toMatchObject({
    status: 400,
    body: { fields: { endAt: 'end_before_start', priceMin: 'invalid_price' } },
  })
  expect(await stage.db.$count(events)).toBe(0)
})

test('a draft that has ended in the meantime cannot be published', async () => {
  const { post, call } = await addOrganiser(stage)
  const { id } = (await post({ status: 'draft' })).body
  stage.setNow('2027-01-10T03:00Z')
  const { body } = await call('POST', `/events/${id}/publish`)
  expect(body.fields).toEqual({ endAt: 'already_ended' })
})

test('a PATCH changes only what it names', async () => {
  const { post, call, upload } = await addOrganiser(stage)
  const extras = {
    priceMin: '7,50',
    priceMax: 20,
    ticketUrl: 'molo.example/a',
    description: 'Ciao',
  }
  const { dates: _, ...made } = (
    await post({ ...extras, lat: 44.07, lng: 12.57, posterUrl: await upload('poster') })
  ).body
  expect(made).toMatchObject({ priceMin: 7.5, ticketUrl: 'https://molo.example/a' })
  const { body } = await call('PATCH', `/events/${made.id}`, { title: 'Nuovo' })
  expect(body).toEqual({ ...made, title: 'Nuovo' })
})

test('a festival over two weekends has a card on those four days only', async () => {
  const { post } = await addOrganiser(stage)
  const { body } = await post({
    category: 'festival',
    startAt: '2027-01-16T19:00',
    endAt: '2027-01-16T23:30',
    alsoOn: ['2027-01-17', '2027-01-23', '2027-01-24'],
  })
  expect(body.dates).toBe(4)
  const listed = []
  for (let date = 15; date <= 25; date++)
    if ((await dayList(`2027-01-${date}`, 'festival')).length > 0) listed.push(date)
  expect(listed).toEqual([16, 17, 23, 24])
})

test('a weekly happy hour stays at 18:00 across the clock change', async () => {
  const { post, events } = await addOrganiser(stage)
  await post({
    startAt: '2027-03-26T18:00',
    endAt: '2027-03-26T21:00',
    repeatWeeklyUntil: '2027-04-02',
  })
  expect((await events()).map(({ startAt }) => startAt)).toEqual([
    '2027-03-26T17:00:00.000Z',
    '2027-04-02T16:00:00.000Z',
  ])
})

test('a request sent several times at once publishes once', async () => {
  const { post, events } = await addOrganiser(stage)
  const request = { id: crypto.randomUUID(), repeatWeeklyUntil: '2027-01-23' }
  const answers = await Promise.all([post(request), post(request), post(request)])
  expect(answers.map(({ body }) => body.id)).toEqual(Array(3).fill(request.id))
  expect(await events()).toHaveLength(3)
})

test('a retry carries what was corrected since, and undoes no cancellation', async () => {
  const { post, call, events } = await addOrganiser(stage)
  const id = crypto.randomUUID()
  await post({ id, repeatWeeklyUntil: '2027-01-23' })
  await call('POST', `/events/${id}/cancel`)
  expect((await post({ id, title: 'Corretto', repeatWeeklyUntil: '2027-01-16' })).status).toBe(200)
  expect((await events()).map(({ title, status }) => `${title} ${status}`)).toEqual([
    'Notte al Molo cancelled',
    'Corretto published',
    'Notte al Molo cancelled',
  ])
})

test("an id cannot take over someone else's event", async () => {
  const { post } = await addOrganiser(stage)
  const { id } = await stage.addEvent({ title: 'Altrui' })
  expect((await post({ id })).status).toBe(409)
  expect(await titlesOn('2027-01-09')).toEqual(['Altrui'])
})

test("only the member's own poster can be attached", async () => {
  const [mine, theirs] = [await addOrganiser(stage), await addOrganiser(stage)]
  for (const posterUrl of [
    await theirs.upload('poster'),
    await mine.upload('logo'),
    `/images/${crypto.randomUUID()}`,
    'https://example.com/poster.jpg',
  ])
    expect((await mine.post({ posterUrl })).body.fields).toEqual({ posterUrl: 'unknown_image' })
  const posterUrl = await mine.upload('poster')
  await mine.post({ posterUrl })
  expect(await dayList('2027-01-09')).toMatchObject([{ posterUrl }])
})
