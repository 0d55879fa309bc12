import { expect, test } from 'bun:test'
import { addOrganiser } from '../testing/organiser'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const DOOR = { lat: 44.0751, lng: 12.5738 }

test('towns of one name: Castro LE is in Puglia, Castro BG in Lombardy, Castro alone is 422', async () => {
  const { post } = await addOrganiser(stage)
  expect((await post({ city: 'Castro', province: 'LE' })).body.lat).toBeCloseTo(40, 0)
  expect((await post({ city: 'Castro', province: 'BG' })).body.lat).toBeCloseTo(45.8, 0)
  expect(await post({ city: 'Castro' })).toMatchObject({
    status: 422,
    body: { error: 'unknown_address', fields: { province: 'ambiguous_town' } },
  })
})

test('an unknown town is 422 until a pin is dropped, and the pin is remembered', async () => {
  const { post } = await addOrganiser(stage)
  const typed = { address: 'Campo sportivo', city: 'Borgo Inventato' }
  expect(await post(typed)).toMatchObject({
    status: 422,
    body: { fields: { city: 'unknown_town' } },
  })
  const place = { ...DOOR, city: 'Borgo Inventato', province: 'RN', precision: 'exact' }
  expect((await post({ ...typed, ...DOOR })).body).toMatchObject(place)
  expect((await post({ ...typed, address: 'CAMPO  SPORTIVO' })).body).toMatchObject(place)
  expect((await (await addOrganiser(stage)).post(typed)).status).toBe(422)
})

test('a pin settles which of two towns is meant', async () => {
  const { post } = await addOrganiser(stage)
  const { body } = await post({ city: 'castro', lat: 45.803, lng: 10.066 })
  expect(body).toMatchObject({ city: 'Castro', province: 'BG' })
})

test("an event at the business's address takes its pin; one elsewhere does not", async () => {
  const { post, call } = await addOrganiser(stage, DOOR)
  const { body } = await post()
  expect(body).toMatchObject({ ...DOOR, precision: 'exact' })
  const moved = await call('PATCH', `/events/${body.id}`, { address: 'Lungomare 1' })
  expect(moved.body.precision).toBe('town')
  const away = await call('PATCH', `/events/${body.id}`, { city: 'Pesaro' })
  expect(away.body).toMatchObject({ province: 'PU', precision: 'town' })
})

test('events with no address do not share a pin', async () => {
  const { post } = await addOrganiser(stage)
  await post({ address: '', ...DOOR })
  expect((await post({ address: '' })).body.precision).toBe('town')
})

test('an event in a locality stays there when it is edited', async () => {
  const { post, call } = await addOrganiser(stage)
  const { body } = await post({ address: 'Porto', city: 'Linosa' })
  expect(body.city).toBe('Lampedusa e Linosa')
  const edited = await call('PATCH', `/events/${body.id}`, { title: 'Altro', lat: null, lng: null })
  expect(edited.body.lat).toBeCloseTo(35.86, 1)
})

test("moving the business's pin moves its coming events at that address only", async () => {
  const { post, call, business, events } = await addOrganiser(stage)
  await post()
  await post({ address: 'Spiaggia 12', startAt: '2027-01-09T23:30' })
  await call('PATCH', `/businesses/${business.id}`, DOOR)
  expect(await events()).toMatchObject([{ ...DOOR, precision: 'exact' }, { precision: 'town' }])
})

test('the form can ask where an address would be put', async () => {
  const { call, business } = await addOrganiser(stage, DOOR)
  const path = '/account/place?address=via+del+porto+9&city=rimini'
  expect((await call('GET', path)).body).toMatchObject({ city: 'Rimini', precision: 'town' })
  expect((await call('GET', `${path}&businessId=${business.id}`)).body).toMatchObject(DOOR)
})
