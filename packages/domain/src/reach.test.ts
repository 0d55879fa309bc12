import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { haversineKm, roundedKm } from './distance'
import { eventsInReach, isWorthResorting } from './reach'

const HERE = { lat: 45.539, lng: 10.22, coarse: false }
const near = (degrees) => fc.integer({ min: -60, max: 60 }).map((step) => degrees + step / 100)
const events = fc.array(
  fc.record({
    lat: near(HERE.lat),
    lng: near(HERE.lng),
    province: fc.constantFrom('BS', 'BG'),
    startAt: fc.constantFrom('2027-01-09T18:00Z', '2027-01-09T20:00Z', '2027-01-09T22:00Z'),
    endAt: fc.constant('2027-01-10T02:00Z'),
  }),
  { maxLength: 60, size: 'max' },
)

test('Milan to Rome is 477 km', () => {
  expect(haversineKm({ lat: 45.4642, lng: 9.19 }, { lat: 41.9028, lng: 12.4964 })).toBeCloseTo(
    476.9,
    0,
  )
})

test('with a fix it keeps exactly what is within 50 km, by shown distance and then start', () => {
  const property = fc.property(events, (all) => {
    const reached = eventsInReach(all, { province: 'BS', fix: HERE, withinRadius: true })
    expect(new Set(reached.map(({ event }) => event))).toEqual(
      new Set(all.filter((event) => roundedKm(HERE, event) <= 50)),
    )
    const keys = reached.map(({ km, event }) => `${km.toFixed(1).padStart(4)} ${event.startAt}`)
    expect(keys).toEqual(keys.toSorted())
  })
  fc.assert(property, { seed: 1 })
})

test('without a fix it keeps the province’s own events, by start, with no distance', () => {
  const property = fc.property(events, (all) => {
    const reached = eventsInReach(all, { province: 'BS', fix: null, withinRadius: false })
    const starts = all
      .filter(({ province }) => province === 'BS')
      .map(({ startAt }) => [startAt, null])
    expect(reached.map(({ event, km }) => [event.startAt, km])).toEqual(starts.sort())
  })
  fc.assert(property, { seed: 1 })
})

test('only a first fix, a finer one or a real move re-sorts', () => {
  const moved = (km) => ({ ...HERE, lat: HERE.lat + km / 111.2 })
  const cases = [
    [null, HERE],
    [{ ...HERE, coarse: true }, HERE],
    [HERE, moved(0.3)],
    [HERE, moved(0.2)],
  ]
  expect(cases.map(([shown, fresh]) => isWorthResorting(shown, fresh))).toEqual([
    true,
    true,
    true,
    false,
  ])
})
