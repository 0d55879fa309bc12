import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { dayOf, HOUR_MS, shiftDay, timeOf } from '../day'
import { describePrice } from '../price'
import { spansOf } from '../schedule'
import { newEventInput } from './event-input'
import { fieldCodes } from './failure'

const contract = newEventInput(new Date('2027-01-09T17:00Z'))
const EVENT = {
  businessId: crypto.randomUUID(),
  title: 'Notte',
  category: 'nightlife',
  startAt: '2027-01-09 23:00',
  endAt: '2027-01-10 05:00',
  city: 'Rimini',
  status: 'published',
}
const read = (changes) => contract.parse({ ...EVENT, ...changes })
function faults(changes) {
  const { error } = contract.safeParse({ ...EVENT, ...changes })
  return error ? fieldCodes(error) : {}
}

test.each([
  [{ priceMin: '7,50', priceMax: '7.50' }, '€7.50'],
  [{ priceMin: 10 }, '€10'],
  [{ priceMin: '', priceMax: '10' }, '€10'],
  [{ priceMin: 0, priceMax: 1000 }, '€0–1000'],
  [{}, 'Free'],
])('%j reads %s', (prices, label) => {
  const { priceMin, priceMax } = read(prices)
  expect(describePrice({ priceMin, priceMax }, { free: 'Free', decimalMark: '.' })).toBe(label)
  expect(priceMin === null).toBe(priceMax === null)
})

test.each([
  [{ priceMax: '1000,01' }, { priceMax: 'price_range' }],
  [{ priceMin: 'abc' }, { priceMin: 'invalid_price' }],
  [{ priceMin: 20, priceMax: 10 }, { priceMax: 'price_order' }],
  [{ endAt: '2027-01-09 23:00' }, { endAt: 'end_before_start' }],
  [
    { title: ' ', endAt: '2027-01-09 20:00' },
    { title: 'required', endAt: 'end_before_start' },
  ],
  [{ startAt: '2027-03-28 02:30', endAt: '2027-03-28 06:00' }, { startAt: 'skipped_time' }],
  [{ startAt: '2028-01-09 18:00', endAt: '2028-01-09 23:00' }, {}],
  [{ startAt: '2028-01-09 18:01', endAt: '2028-01-09 23:00' }, { startAt: 'too_far_ahead' }],
  [{ startAt: '2027-01-08 10:00' }, {}],
  [{ startAt: '2027-01-09 10:00', endAt: '2027-01-09 18:00' }, { endAt: 'already_ended' }],
  [{ startAt: '2027-01-09 10:00', endAt: '2027-01-09 18:00', status: 'draft' }, {}],
  [{ ticketUrl: 'javascript:alert(1)' }, { ticketUrl: 'invalid_link' }],
  [{ lat: 0, lng: 0 }, { lat: 'outside_italy' }],
  [{ alsoOn: ['2027-01-08'] }, { alsoOn: 'before_first_date' }],
  [{ repeatWeeklyUntil: '2028-02-01' }, { repeatWeeklyUntil: 'too_far_ahead' }],
  [{ alsoOn: ['2027-01-10'], repeatWeeklyUntil: '2027-12-19' }, {}],
  [
    { alsoOn: ['2027-01-10'], repeatWeeklyUntil: '2027-12-25' },
    { repeatWeeklyUntil: 'too_many_dates' },
  ],
])('%j has the faults %j', (changes, expected) => {
  expect(faults(changes)).toEqual(expected)
})

test('the nights of the clock changes read 23:00–05:00 and last five and seven hours', () => {
  const [, ...nights] = spansOf(read({ alsoOn: ['2027-03-27', '2027-10-30'] }))
  expect(
    nights.map(({ startAt, endAt }) => [
      timeOf(startAt),
      timeOf(endAt),
      (endAt - startAt) / HOUR_MS,
    ]),
  ).toEqual([
    ['23:00', '05:00', 5],
    ['23:00', '05:00', 7],
  ])
})

test('a weekly night that closes at 02:30 closes at 03:30 when the clocks skip that hour', () => {
  const spans = spansOf(read({ endAt: '2027-01-10 02:30', repeatWeeklyUntil: '2027-03-27' }))
  expect(spans.at(-1).endAt).toEqual(new Date('2027-03-28T01:30Z'))
})

test('every repeat starts on its day and ends after it starts', () => {
  const minutes = fc.integer({ min: 0, max: 24 * 60 - 1 })
  const property = fc.property(
    minutes,
    minutes,
    fc.integer({ min: 0, max: 6 }),
    (from, length, day) => {
      const startAt = new Date(
        Date.parse(`${shiftDay('2027-01-10', day)}T00:00+01:00`) + from * 60_000,
      )
      const endAt = new Date(Number(startAt) + (length + 1) * 60_000)
      const spans = spansOf({ startAt, endAt, alsoOn: [], repeatWeeklyUntil: '2027-11-30' })
      expect(spans.map((span) => dayOf(span.startAt))).toEqual(
        spans.map((_, week) => shiftDay(dayOf(startAt), 7 * week)),
      )
      expect(spans.every((span) => span.endAt > span.startAt)).toBe(true)
    },
  )
  fc.assert(property, { seed: 1 })
})

test('any body is answered with faults, never an exception', () => {
  const names = [...Object.keys(EVENT), 'alsoOn', 'repeatWeeklyUntil', 'lat', 'lng', 'priceMin']
  const property = fc.property(
    fc.dictionary(fc.constantFrom(...names), fc.jsonValue()),
    fc.jsonValue(),
    (changes, body) => {
      expect(faults(changes)).toBeObject()
      expect(contract.safeParse(body).success).toBe(false)
    },
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})
