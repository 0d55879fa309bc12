import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { foldName } from './fold'
import { readable, venueName } from './readable'

test.each([
  ["FESTA  DELLA SOLIDARIETA'", 'Festa della Solidarietà'],
  ["SAGRA DELL'UVA E DEL VINO", "Sagra dell'Uva e del Vino"],
  ['XXV FESTA DI S.ANTONIO - LA NOTTE', 'XXV Festa di S.Antonio - La Notte'],
  ['DJ SET CON AVIS', 'DJ Set con AVIS'],
  ["UN PO' DI MUSICA", "Un Po' di Musica"],
  ["SERATA 'LA DOLCE VITA'", "Serata 'La Dolce Vita'"],
  ['GIOVEDÌ SERA IN PIAZZA GARIBALDI a ISEO', 'Giovedì Sera in Piazza Garibaldi a Iseo'],
  ['Orbita: all night LONG', 'Orbita: all night LONG'],
  ['DJ', 'DJ'],
])('%s reads as %s', (typed, shown) => {
  expect(readable(typed)).toBe(shown)
})

test('changes only case, spacing and accents', () => {
  const shouted = fc.stringMatching(/^[A-ZÀÈ0-9 '.-]{0,60}$/)
  fc.assert(
    fc.property(shouted, (text) => foldName(readable(text)) === foldName(text)),
    { seed: 1, numRuns: 500 },
  )
})

test.each([
  ['Pro Loco Bema', 'VIA LISSI 23010', 'Pro Loco Bema'],
  ['BEMA', 'VIA VIA LISSI SNC 23010', 'Via Lissi'],
  ['Bema', '', ''],
])('the venue of %s at "%s" is "%s"', (businessName, address, venue) => {
  expect(venueName({ businessName, address, city: 'Bema' })).toBe(venue)
})
