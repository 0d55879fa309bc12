import { expect, test } from 'bun:test'
import { businesses, statCounts } from '@nearby/db/schema'
import { DAY_MS } from '@nearby/domain/day'
import { addOrganiser, assign, BUSINESS_BODY } from '../testing/organiser'
import { STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

test('registering a business makes an organiser, whatever else the body says', async () => {
  const other = await stage.addMember()
  const { business, user, call } = await addOrganiser(stage, {
    website: 'www.molo.example',
    ownerId: other.user.id,
    role: 'moderator',
  })
  expect(business).toMatchObject({
    ownerId: user.id,
    province: 'RN',
    website: 'https://www.molo.example',
  })
  const patch = { phone: '+39 0541 123456', ownerId: other.user.id }
  const { body } = await call('PATCH', `/businesses/${business.id}`, patch)
  expect(body).toEqual({ ...business, phone: patch.phone })
  expect((await call('GET', '/account/businesses')).body).toEqual({ businesses: [body] })
  const login = await call('POST', '/auth/login', { email: user.email, password: STAGE_PASSWORD })
  expect(login.body.user.role).toBe('organiser')
})

test('faults name their fields', async () => {
  const { call } = await addOrganiser(stage)
  const body = {
    kind: 'pub',
    phone: 'chiamami',
    email: 'x',
    social: 'javascript:alert(1)',
    lat: 44,
  }
  expect((await call('POST', '/businesses', body)).body.fields).toEqual({
    name: 'required',
    kind: 'invalid',
    phone: 'invalid_phone',
    email: 'invalid_email',
    social: 'invalid_link',
    city: 'required',
    lng: 'half_a_pin',
  })
})

test("a retried registration makes one business, and cannot take another's", async () => {
  const { call, business } = await addOrganiser(stage)
  expect((await call('POST', '/businesses', { ...BUSINESS_BODY, id: business.id })).status).toBe(
    200,
  )
  const { id } = await stage.addBusiness({ name: 'Pro Loco' })
  expect((await call('POST', '/businesses', { ...BUSINESS_BODY, id })).status).toBe(403)
  const rows = await stage.db.select().from(businesses).orderBy(businesses.name)
  expect(rows).toMatchObject([{ name: 'Club Molo' }, { name: 'Pro Loco', ownerId: null }])
})

test("a logo must be the member's own, or the one that the business came with", async () => {
  const [first, next] = [await addOrganiser(stage), await addOrganiser(stage)]
  const path = `/businesses/${first.business.id}`
  const refused = await first.call('PATCH', path, { logoUrl: await next.upload('logo') })
  expect(refused.body.fields).toEqual({ logoUrl: 'unknown_image' })
  const logoUrl = await first.upload('logo')
  await first.call('PATCH', path, { logoUrl })
  await assign(stage, first.business.id, next.user.email)
  expect((await next.call('PATCH', path, { name: 'Molo Due' })).body.logoUrl).toBe(logoUrl)
  expect((await next.call('PATCH', path, { logoUrl: null })).body.logoUrl).toBeNull()
})

test('the dashboard pages through coming events forwards and past ones backwards', async () => {
  const { business, call } = await addOrganiser(stage)
  const offsets = Array.from({ length: 120 }, (_, at) => at - 60)
  await stage.addEvents(
    offsets.map((days) => ({
      businessId: business.id,
      title: String(days),
      status: days % 2 ? 'draft' : 'published',
      startAt: stage.now().getTime() + days * DAY_MS,
    })),
  )
  async function all(when, cursor = '') {
    const path = `/businesses/${business.id}/events?when=${when}&cursor=${cursor}`
    const { events, nextCursor } = (await call('GET', path)).body
    return [
      ...events.map(({ title }) => Number(title)),
      ...(nextCursor ? await all(when, nextCursor) : []),
    ]
  }
  expect(await all('')).toEqual(offsets)
  expect(await all('upcoming')).toEqual(offsets.slice(60))
  expect(await all('past')).toEqual(offsets.slice(0, 60).reverse())
})

test('statistics cover whole Italian days, with zeros, for the business or one event', async () => {
  const { business, call, post } = await addOrganiser(stage)
  const [one, two] = [(await post()).body.id, (await post()).body.id]
  const foreign = await stage.addEvent()
  const businessId = business.id
  await stage.db.insert(statCounts).values([
    { businessId, day: '2027-01-10', kind: 'view', eventId: one, count: 3 },
    { businessId, day: '2027-01-10', kind: 'view', eventId: two, count: 4 },
    { businessId, day: '2027-01-04', kind: 'map_click', count: 2 },
    { businessId, day: '2027-01-03', kind: 'ticket_click', eventId: one, count: 5 },
    {
      businessId: foreign.businessId,
      day: '2027-01-10',
      kind: 'view',
      eventId: foreign.id,
      count: 9,
    },
  ])
  stage.setNow('2027-01-09T23:30Z')
  const stats = async (query) =>
    (await call('GET', `/businesses/${businessId}/stats?${query}`)).body
  const zeros = { view: 0, profile_open: 0, map_click: 0, ticket_click: 0 }

  const week = await stats('days=7')
  expect(week.totals).toEqual({ ...zeros, view: 7, map_click: 2 })
  expect(week.days.map(({ view }) => view)).toEqual([0, 0, 0, 0, 0, 0, 7])
  expect(week.days[0]).toEqual({ ...zeros, day: '2027-01-04', map_click: 2 })
  const month = await stats(`days=30&eventId=${one}`)
  expect([month.days.length, month.totals]).toEqual([30, { ...zeros, view: 3, ticket_click: 5 }])
  expect((await stats(`eventId=${foreign.id}`)).totals).toEqual(zeros)
  expect((await stats('days=365')).fields).toEqual({ days: 'invalid' })
})

test('assign hands a business to a member, and says what is wrong otherwise', async () => {
  const { id } = await stage.addBusiness({ name: 'Pro Loco' })
  const { user, token } = await stage.addMember()
  await expect(assign(stage, id, 'nobody@example.com')).rejects.toThrow('No account has')
  await expect(assign(stage, 'pro-loco', user.email)).rejects.toThrow('No business has')
  const { printed } = await assign(
    stage,
    `https://nearby.example/v/${id}`,
    user.email.toUpperCase(),
  )
  expect(printed).toEqual([`Pro Loco (Rimini) now belongs to ${user.email}.`])
  expect((await stage.call('GET', `/businesses/${id}/events`, { token })).status).toBe(200)
})
