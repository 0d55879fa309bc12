import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { describePrice, parseEuros, toCents } from './price'

test.each([
  [null, null, 'Free'],
  [0, 0, 'Free'],
  [10, 10, '€10'],
  [10, 25, '€10–25'],
  [0, 5, '€0–5'],
  [7.5, null, '€7.50'],
])('%p to %p reads %s', (priceMin, priceMax, label) => {
  expect(describePrice({ priceMin, priceMax }, { free: 'Free', decimalMark: '.' })).toBe(label)
})

test('every price reads back to the cent, with either decimal mark', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 100_000 }),
    fc.constantFrom('.', ','),
    (cents, decimalMark) => {
      const label = describePrice(
        { priceMin: cents / 100, priceMax: cents / 100 },
        { free: '', decimalMark },
      )
      expect(toCents(parseEuros(label))).toBe(cents)
    },
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})
