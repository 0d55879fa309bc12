import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { dayOf, timeOf } from './day'
import { readMoment } from './typed-time'

test.each([
  '2027-01-09 19:30',
  '2027-01-09T19:30:00',
  '09/01/2027 19.30',
  '9/1/27, 19.30.00',
  '09.01.2027 1930',
  '2027-01-09 19,30',
  '2027/01/09 7:30 PM',
  '2027-01-09T18:30:00.000Z',
  '2027-01-09T13:30-05:00',
  '2027-01-09 20:30+02',
])('%s is half past seven on 9 January in Italy', (text) => {
  expect(readMoment(text)).toEqual(new Date('2027-01-09T18:30Z'))
})

test.each([
  ['2027-03-28 02:30', 'skipped_time'],
  ['2027-02-30 19:00', 'invalid_time'],
  ['2027-02-30T19:00Z', 'invalid_time'],
  ['01/13/2027 19:00', 'invalid_time'],
  ['2027-01-09 25:00', 'invalid_time'],
  ['2027-01-09 19:3', 'invalid_time'],
  ['2027-01-09 19:00+99:00', 'invalid_time'],
  ['2027-01-09', 'invalid_time'],
  ['9999-01-09 19:00', 'invalid_time'],
])('%s is refused as %s', (text, fault) => {
  expect(readMoment(text)).toBe(fault)
})

test('what a form shows of a moment reads back as the same day and time', () => {
  const dates = fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true })
  const shown = (moment) => `${dayOf(moment)} ${timeOf(moment)}`
  const property = fc.property(dates, (moment) => {
    expect(shown(readMoment(shown(moment)))).toBe(shown(moment))
    expect(readMoment(moment.toISOString())).toEqual(moment)
  })
  fc.assert(property, { seed: 1, numRuns: 1000 })
})
