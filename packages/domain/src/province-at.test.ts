import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { provinceAt } from './province-at'
import { PROVINCES } from './provinces'

test('every capital is in its own province', () => {
  expect(PROVINCES).toHaveLength(107)
  expect(PROVINCES.map(({ capital }) => provinceAt(capital)?.code)).toEqual(
    PROVINCES.map(({ code }) => code),
  )
})

test.each([
  ['Lampedusa', 35.502, 12.609, 'AG'],
  ['Linosa', 35.866, 12.868, 'AG'],
  ['Pantelleria', 36.78, 11.99, 'TP'],
  ['Alicudi', 38.543, 14.352, 'ME'],
  ['Ustica', 38.705, 13.176, 'PA'],
  ['Ventotene', 40.797, 13.432, 'LT'],
  ['Pianosa', 42.585, 10.08, 'LI'],
  ['Montecristo', 42.33, 10.31, 'LI'],
  ['the Tremiti', 42.116, 15.493, 'FG'],
  ['the Vetta d’Italia', 47.085, 12.193, 'BZ'],
])('%s is in its province', (_, lat, lng, code) => {
  expect(provinceAt({ lat, lng })?.code).toBe(code)
})

test('anywhere far from Italy has no province', () => {
  expect([provinceAt({ lat: 43.7, lng: 6.2 }), provinceAt({ lat: 35.9, lng: 14.5 })]).toEqual([
    null,
    null,
  ])
  const outside = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 6, noNaN: true }),
  })
  fc.assert(
    fc.property(outside, (point) => provinceAt(point) === null),
    { seed: 1 },
  )
})
