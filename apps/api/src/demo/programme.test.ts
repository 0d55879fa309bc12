import { expect, test } from 'bun:test'
import { newEventInput } from '@nearby/domain/contracts/event-input'
import { dayOf, daysFrom, shiftDay, startOfItalianDay } from '@nearby/domain/day'
import { haversineKm } from '@nearby/domain/distance'
import { PROVINCES } from '@nearby/domain/provinces'
import fc from 'fast-check'
import { posterSvg } from './art/poster'
import { programmeFor } from './programme'
import { SERIES, titleIn } from './series'

const eventsOn = (day) => programmeFor(day).map(({ event }) => event)
const titlesIn = (first) =>
  new Set(
    daysFrom(first, 7)
      .flatMap(eventsOn)
      .map(({ title }) => title),
  )
const CLOCK_CHANGES = [['2027-03-27'], ['2027-10-30']]
const anyDay = fc.nat(800).map((days) => shiftDay('2027-01-01', days))

test('on any day, both categories start within 5 km of every capital, with a poster', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const starting = eventsOn(day).filter(
        (event) => dayOf(event.startAt) === day && event.posterId,
      )
      for (const { capital } of PROVINCES) {
        const near = starting.filter((event) => haversineKm(capital, event) < 5)
        expect(new Set(near.map(({ category }) => category)).size).toBe(2)
      }
    }),
    { seed: 1, numRuns: 25, examples: CLOCK_CHANGES },
  )
})

test("every example would pass the organiser's own form", () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const contract = newEventInput(startOfItalianDay(day))
      for (const event of eventsOn(day))
        expect(contract.safeParse(JSON.parse(JSON.stringify(event))).error).toBeUndefined()
    }),
    { seed: 1, numRuns: 5, examples: CLOCK_CHANGES },
  )
})

test('a day is always the same, and a Saturday is busier than a Tuesday', () => {
  expect(eventsOn('2027-01-09')).toEqual(eventsOn('2027-01-09'))
  expect(eventsOn('2027-01-09').length).toBeGreaterThan(1.5 * eventsOn('2027-01-12').length)
})

test('festivals follow the season, and no beach is inland', () => {
  const [january, july] = [titlesIn('2027-01-11'), titlesIn('2027-07-12')]
  expect([january.has('Sagra della Polenta'), july.has('Sagra della Polenta')]).toEqual([
    true,
    false,
  ])
  expect([january.has('Sale Beach Party'), july.has('Sale Beach Party')]).toEqual([false, true])
  const beaches = eventsOn('2027-07-17').filter(({ venueType }) => venueType === 'beach')
  expect(beaches.length).toBeGreaterThan(10)
  expect(beaches.filter(({ province }) => ['MI', 'TO', 'PG', 'BZ'].includes(province))).toEqual([])
})

test("each poster spells out its event's title", () => {
  const letters = (text) => text.toLowerCase().replace(/<[^>]*>|&#x27;|[^\p{L}\d]/gu, '')
  for (const series of SERIES.filter(({ look }) => look))
    expect(letters(posterSvg(series))).toStartWith(letters(titleIn('', series)))
})
