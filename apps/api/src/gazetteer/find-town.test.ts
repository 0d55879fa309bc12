import { expect, test } from 'bun:test'
import { foldName } from '@nearby/domain/fold'
import fc from 'fast-check'
import { findTown } from './find-town'
import { TOWNS } from './towns'

function named(city, province = null) {
  const found = findTown(city, province)
  return found.error ?? `${found.city} ${found.province}`
}

test.each([
  ['Castro', 'LE', 'Castro LE'],
  ['Castro', 'bg', 'Castro BG'],
  ['Castro (LE)', null, 'Castro LE'],
  ['Castro', 'Lecce', 'Castro LE'],
  ['Castro', null, 'ambiguous_town'],
  ['Castro', 'MI', 'town_in_other_province'],
  ['Castro', 'XX', 'unknown_province'],
  ['Napoli', 'NA', 'Napoli NA'],
  ['Carbonia', 'CI', 'Carbonia SU'],
  ['Villacidro', 'VS', 'Villacidro SU'],
  ['Olbia', 'OT', 'Olbia SS'],
  ['Tortolì', 'OG', 'Tortolì NU'],
  ['Villasimius', 'CA', 'Villasimius SU'],
  ['Montecopiolo', 'PU', 'Montecopiolo RN'],
  ['Bozen', null, 'Bolzano BZ'],
  ['Bolzano/Bozen', null, 'Bolzano BZ'],
  ['S. Gimignano', null, 'San Gimignano SI'],
  ['S.Margherita Ligure', 'GE', 'Santa Margherita Ligure GE'],
  ['S. Agata Feltria', null, "Sant'Agata Feltria RN"],
  ['Sant’Agata Feltria', null, "Sant'Agata Feltria RN"],
  ["NARDO'", 'LE', 'Nardò LE'],
  ['Verbania-Pallanza', 'VB', 'Verbania VB'],
  ['Borgo Inventato', null, 'unknown_town'],
  ['', null, 'unknown_town'],
  ['???', null, 'unknown_town'],
  ['Москва', null, 'unknown_town'],
])('%s, %s → %s', (city, province, expected) => {
  expect(named(city, province)).toBe(expected)
})

test('every town is found with its province, and alone unless another has its name', () => {
  const byName = Map.groupBy(TOWNS, ({ name }) => foldName(name))
  const wrong = TOWNS.filter((town) => {
    const alone = findTown(town.name)
    const shared = byName.get(foldName(town.name)).length > 1
    const rightAlone = shared ? alone.error === 'ambiguous_town' : alone === town
    return !rightAlone || findTown(town.name, town.province) !== town
  })
  expect(wrong).toEqual([])
})

test('however a name is typed, it finds its own town or none', () => {
  const habits = [
    (name) => name.toUpperCase(),
    (name) => name.normalize('NFD').replace(/\p{M}/gu, "'"),
    (name) => name.replaceAll("'", '’'),
    (name) => name.replace(/\b(?:San |Santa |Santo |Sant')/i, 'S. '),
    (name) => ` ${name.replaceAll(' ', '  ')} `,
  ]
  const property = fc.property(fc.constantFrom(...TOWNS), fc.subarray(habits), (town, chosen) => {
    const typed = chosen.reduce((name, habit) => habit(name), town.name)
    expect(findTown(typed, town.province)).toBe(town)
    const alone = findTown(typed)
    expect(alone.error ?? alone).toBeOneOf([town, 'ambiguous_town'])
  })
  fc.assert(property, { seed: 1, numRuns: 5000 })
})
