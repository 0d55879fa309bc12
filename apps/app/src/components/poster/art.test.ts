import fc from 'fast-check'
import { composeArt, keyWord } from './art'

test.each([
  ['Sagra della Piadina', 'PIADINA'],
  ["XX FESTA DELLA SOLIDARIETA'", 'SOLIDARIETÀ'],
  ['FESTA DI SAN ROCCO', 'SAN ROCCO'],
  ['Festa', 'FESTA'],
  ['2027 ★', ''],
])('the poster of %s says %s', (title, word) => {
  expect(keyWord(title)).toBe(word)
})

test('any event draws well-formed paths, and the same ones each time', () => {
  const subjects = fc.record({
    id: fc.uuid(),
    category: fc.constantFrom('nightlife', 'festival'),
    title: fc.oneof(
      fc.string(),
      fc.constantFrom('Natale', 'Vino', 'Birra', 'Lago', 'Mercato', 'Alpini', 'Sagra', 'Spritz'),
    ),
  })
  const property = fc.property(subjects, fc.constantFrom(50, 200), (subject, reach) => {
    const art = composeArt(subject, reach)
    expect(composeArt(subject, reach)).toEqual(art)
    for (const { d } of art.layers) expect(d).toMatch(/^(M[MVahqtvlLz\d .-]+)?$/)
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
