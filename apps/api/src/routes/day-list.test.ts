import { describe, expect, test } from 'bun:test'
import { businesses, events } from '@nearby/db/schema'
import { eq } from 'drizzle-orm'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const path = (day = '2027-01-09', rest = '&province=RN') =>
  `/events?day=${day}&category=nightlife${rest}`
const titles = async (...args) =>
  (await stage.call('GET', path(...args))).body.events.map(({ title }) => title)

describe('the day list', () => {
  test('is ready for cards', async () => {
    const { id, businessId } = await stage.addEvent({ priceMinCents: 750, priceMaxCents: 2500 })
    expect((await stage.call('GET', path())).body).toEqual({
      events: [
        {
          id,
          businessId,
          businessName: 'Club Molo',
          title: 'Notte al Molo',
          category: 'nightlife',
          venueType: 'club',
          startAt: '2027-01-09T20:00:00.000Z',
          endAt: '2027-01-10T00:00:00.000Z',
          address: 'Piazza Cavour 1',
          city: 'Rimini',
          province: 'RN',
          lat: 44.06,
          lng: 12.566,
          precision: 'exact',
          priceMin: 7.5,
          priceMax: 25,
          posterUrl: null,
          posterColor: null,
          status: 'published',
          example: false,
        },
      ],
    })
  })

  test('holds what starts on the Italian day or spans into it, the end being exclusive', async () => {
    await stage.addEvents([
      {
        title: 'ends at midnight',
        startAt: '2027-01-08T20:00+01:00',
        endAt: '2027-01-09T00:00+01:00',
      },
      { title: 'carried over', startAt: '2027-01-08T23:00+01:00', endAt: '2027-01-09T05:00+01:00' },
      { title: 'first minute', startAt: '2027-01-09T00:00+01:00' },
      { title: 'last minute', startAt: '2027-01-09T23:59+01:00' },
      { title: 'tomorrow', startAt: '2027-01-10T00:00+01:00' },
    ])
    expect(await titles()).toEqual(['carried over', 'first minute', 'last minute'])
  })

  test('leaves out other statuses, the other category and other areas', async () => {
    await stage.addEvents([
      { title: 'listed' },
      ...['draft', 'cancelled', 'hidden'].map((status) => ({ status })),
      { category: 'festival' },
      { lat: 45.464, lng: 9.19 },
    ])
    expect(await titles()).toEqual(['listed'])
  })

  test('pages all Italy, with no gap among events that start together', async () => {
    const added = await stage.addEvents(Array.from({ length: 70 }, () => ({})))
    const { body: first } = await stage.call('GET', path(undefined, ''))
    const { body: second } = await stage.call('GET', path(undefined, `&cursor=${first.nextCursor}`))
    expect([first.total, first.events.length, second.nextCursor]).toEqual([70, 50, null])
    expect([...first.events, ...second.events].map(({ id }) => id)).toEqual(
      added.map(({ id }) => id).sort(),
    )
  })

  test('can leave out what has ended by a given moment', async () => {
    await stage.addEvents([{ title: 'over', startAt: '2027-01-09T08:00Z' }, { title: 'to come' }])
    expect(await titles(undefined, '&endsAfter=2027-01-09T12:00:00Z')).toEqual(['to come'])
    expect(await titles(undefined, '&endsAfter=2027-03-01T00:00:00Z')).toEqual([])
  })

  test('names each bad parameter', async () => {
    const { status, body } = await stage.call('GET', '/events?day=2027-02-30&province=XX&cursor=1')
    expect(status).toBe(400)
    expect(body.fields).toEqual({
      day: 'invalid_date',
      category: 'required',
      province: 'unknown_province',
      cursor: 'invalid_cursor',
    })
  })
})

describe('its cache', () => {
  test('compresses for clients that accept it, and answers 304 to a current tag', async () => {
    await stage.addEvent()
    const packed = await stage.call('GET', path())
    const plain = await stage.call('GET', path(), { headers: { 'accept-encoding': 'identity' } })
    expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual([
      'gzip',
      null,
    ])
    expect(plain.body).toEqual(packed.body)

    const headers = { 'if-none-match': packed.headers.get('etag') }
    expect((await stage.call('GET', path(), { headers })).status).toBe(304)
    await stage.addEvent()
    expect((await stage.call('GET', path(), { headers })).status).toBe(200)
  })

  test.each([
    ['a new title', { title: 'Renamed' }, ['Renamed']],
    ['a cancellation', { status: 'cancelled' }, []],
    ['a move to another area', { lat: 38.1, lng: 13.4 }, []],
    [
      'a move to another day',
      { startAt: new Date('2027-02-01'), endAt: new Date('2027-02-02') },
      [],
    ],
  ])('shows %s at once', async (_, change, expected) => {
    const { id } = await stage.addEvent()
    expect([await titles(), await titles(undefined, '')]).toEqual([
      ['Notte al Molo'],
      ['Notte al Molo'],
    ])
    await stage.db.update(events).set(change).where(eq(events.id, id))
    await stage.services.signals.settled()
    expect(await titles()).toEqual(expected)
  })

  test('shows a renamed or deleted business at once', async () => {
    await stage.addEvent()
    await titles()
    await stage.db.update(businesses).set({ name: 'Bagno Aurora' })
    await stage.services.signals.settled()
    expect((await stage.call('GET', path())).body.events[0].businessName).toBe('Bagno Aurora')
    await stage.db.delete(businesses)
    await stage.services.signals.settled()
    expect(await titles()).toEqual([])
  })
})
