import { expect, test } from 'bun:test'
import { dayBounds, HOUR_MS, shiftDay } from '@nearby/domain/day'
import { VENUE_TYPES } from '@nearby/domain/vocabulary'
import fc from 'fast-check'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const search = (query: string) => stage.call('GET', `/events/search?${query}`)
const titles = async (query: string) =>
  (await search(query)).body.events.map(({ title }) => title).sort()
const priced = (title, priceMinCents, priceMaxCents) => ({ title, priceMinCents, priceMaxCents })

test('a price range matches the ranges that overlap it, and a blank bound is open', async () => {
  await stage.addEvents([
    priced('none', null, null),
    priced('zero', 0, 0),
    priced('0-5', 0, 500),
    priced('10-20', 1000, 2000),
    priced('15.01', 1501, 1501),
  ])
  expect(await titles('priceMin=0&priceMax=15')).toEqual(['0-5', '10-20', 'none', 'zero'])
  expect(await titles('priceMin=15,01&priceMax=')).toEqual(['10-20', '15.01'])
  expect(await titles('priceMax=0')).toEqual(['0-5', 'none', 'zero'])
  expect(await titles('free=true')).toEqual(['none', 'zero'])
  expect(await titles('free=false')).toHaveLength(5)
})

test.each([
  ["NARDO'", 'Nardò'],
  [' nardò ', 'Nardò'],
  ['Bozen', 'Bolzano'],
  ['sant agata feltria', "Sant'Agata Feltria"],
  ['S. Agata Feltria', "Sant'Agata Feltria"],
  ['borgo inventato', 'Borgo Inventato'],
])('the city %p finds %p', async (typed, city) => {
  await stage.addEvents([{ title: 'here', city }, { title: 'elsewhere' }])
  expect(await titles(`city=${encodeURIComponent(typed)}`)).toEqual(['here'])
})

test('a city is only ever text', async () => {
  await stage.addEvent()
  for (const city of ['%', '.*', "' or 1=1 --", '東京'])
    expect(await titles(`city=${encodeURIComponent(city)}`)).toEqual([])
})

test('takes venue types as a list or one by one', async () => {
  await stage.addEvents(VENUE_TYPES.map((venueType) => ({ title: venueType, venueType })))
  expect(await titles('venueType=bar,beach')).toEqual(['bar', 'beach'])
  expect(await titles('venueType=bar&venueType=beach')).toEqual(['bar', 'beach'])
})

test('names each filter at fault', async () => {
  const { status, body } = await search(
    'from=2027-01-10&to=2027-01-09&province=XX&priceMin=20&priceMax=10',
  )
  expect(status).toBe(400)
  expect(body.fields).toEqual({
    to: 'before_from',
    province: 'unknown_province',
    priceMax: 'below_minimum',
  })
  expect((await search('free=maybe&cursor=1')).body.fields).toEqual({
    free: 'invalid',
    cursor: 'invalid_cursor',
  })
})

test('its pages hold exactly what filtering every event gives, in order of start', async () => {
  const now = Number(stage.now())
  const seeds = fc.record({
    hours: fc.integer({ min: -72, max: 72 }),
    lasts: fc.constantFrom(1, 6, 120),
    category: fc.constantFrom('nightlife', 'festival'),
    venueType: fc.constantFrom('club', 'club', 'bar', 'other'),
    price: fc.constantFrom([null, null], [0, 500], [1000, 2000]),
    province: fc.constantFrom('RN', 'RN', 'FC'),
    status: fc.constantFrom(
      'published',
      'published',
      'published',
      'published',
      'cancelled',
      'draft',
      'hidden',
    ),
  })
  const all = await stage.addEvents(
    fc.sample(seeds, { numRuns: 600, seed: 1 }).map(({ hours, lasts, price, ...seed }) => ({
      ...seed,
      priceMinCents: price[0],
      priceMaxCents: price[1],
      startAt: now + hours * HOUR_MS,
      endAt: now + (hours + lasts) * HOUR_MS,
    })),
  )
  const day = (min, max) => fc.integer({ min, max }).map((days) => shiftDay('2027-01-09', days))
  const queries = fc.record(
    {
      from: day(-2, 1),
      to: day(1, 3),
      category: fc.constantFrom('nightlife', 'festival'),
      province: fc.constantFrom('RN', 'FC'),
      city: fc.constant('RIMINI'),
      venueType: fc.constantFrom('club', 'bar,other', 'beach,club'),
      priceMin: fc.constantFrom(0, 5, 6),
    },
    { requiredKeys: [] },
  )
  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const { from = '2027-01-09', to = '2028-01-01', category, province } = query
      const since = from === '2027-01-09' ? now : Number(dayBounds(from).from)
      const expected = all
        .filter((event) => event.status === 'published')
        .filter((event) => Number(event.endAt) > since && event.startAt < dayBounds(to).to)
        .filter((event) => event.category === (category ?? event.category))
        .filter((event) => event.province === (province ?? event.province))
        .filter((event) => query.venueType?.includes(event.venueType) ?? true)
        .filter((event) => (event.priceMaxCents ?? 0) >= (query.priceMin ?? 0) * 100)
        .sort((a, b) => Number(a.startAt) - Number(b.startAt) || (a.id < b.id ? -1 : 1))
      const found = []
      for (let cursor = ''; cursor !== null; ) {
        const { body } = await search(String(new URLSearchParams({ ...query, cursor })))
        found.push(...body.events.map(({ id }) => id))
        cursor = body.nextCursor
      }
      expect(found).toEqual(expected.map(({ id }) => id))
    }),
    { seed: 1, numRuns: 60 },
  )
})
