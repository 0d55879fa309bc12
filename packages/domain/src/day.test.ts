import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { dayBounds, dayOf, HOUR_MS, italianInstant, timeOf } from './day'

const moments = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') })

test('agrees with the system’s own clock for Rome, and each moment lies inside its day', () => {
  const rome = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Rome',
    dateStyle: 'short',
    timeStyle: 'short',
  })
  const property = fc.property(moments, (ms) => {
    expect(`${dayOf(ms)} ${timeOf(ms)}`).toBe(rome.format(ms))
    const { from, to } = dayBounds(dayOf(ms))
    expect(from.getTime() <= ms && ms < to.getTime()).toBe(true)
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
  ['2027-01-09', 24],
])('%s lasts %d hours', (day, hours) => {
  const { from, to } = dayBounds(day)
  expect((to - from) / HOUR_MS).toBe(hours)
})

test('a skipped or impossible time has no moment, and a repeated one means the first', () => {
  expect(italianInstant('2027-03-28', '02:30')).toBeNull()
  expect(italianInstant('2027-02-30', '12:00')).toBeNull()
  expect(italianInstant('2027-10-31', '02:30')).toEqual(new Date('2027-10-31T00:30Z'))
})
