import { foldName } from '@nearby/domain/fold'
import { isProvince, PROVINCES } from '@nearby/domain/provinces'
import { LOCALITIES, type Settlement, TOWNS } from './towns'

export type TownMiss = {
  error: 'unknown_town' | 'ambiguous_town' | 'town_in_other_province' | 'unknown_province'
  /** The towns that the name could mean, as `Castro (BG)`. */
  candidates: string[]
}

// People still write the Sardinian codes from before 2016, and the codes of towns that have moved.
const ALSO_MEANS: Record<string, string[]> = {
  CI: ['SU'],
  VS: ['SU'],
  OT: ['SS'],
  OG: ['NU', 'SU'],
  CA: ['SU'],
  PU: ['RN'],
}

// Spaces go too, so that `Sant'Angelo`, `S. Angelo` and `Sant Angelo` meet.
const keyOf = (name: string) =>
  foldName(name)
    .replace(/\b(?:s (?:ta|to)|san|sant|santa|santo|santi|ss)\b/g, 's')
    .replaceAll(' ', '')

function indexBy(settlements: Settlement[], keysOf: (settlement: Settlement) => string[]) {
  const index = new Map<string, Settlement[]>()
  for (const settlement of settlements) {
    // A name in another alphabet folds to nothing, and would match every other such name.
    for (const key of new Set(keysOf(settlement).filter(Boolean)))
      index.set(key, [...(index.get(key) ?? []), settlement])
  }
  return index
}

let indexes: { exact: Map<string, Settlement[]>; loose: Map<string, Settlement[]>[] } | undefined

/** Every settlement that the name could mean, in groups from the most to the least official. */
function readingsOf(name: string): Settlement[][] {
  indexes ??= {
    exact: indexBy(TOWNS, (town) => [foldName(town.name)]),
    loose: [
      indexBy(TOWNS, (town) => [keyOf(town.name)]),
      indexBy(TOWNS, (town) => town.otherNames.map(keyOf)),
      indexBy(LOCALITIES, (locality) => [locality.name, ...locality.otherNames].map(keyOf)),
    ],
  }
  const key = keyOf(name)
  return [
    indexes.exact.get(foldName(name)),
    ...indexes.loose.map((index) => index.get(key)),
  ].filter((group) => group !== undefined)
}

const codeByName = new Map(PROVINCES.map(({ code, name }) => [keyOf(name), code]))

function provincesMeant(province: string): string[] {
  const code = codeByName.get(keyOf(province)) ?? province.trim().toUpperCase()
  return [code, ...(ALSO_MEANS[code] ?? [])].filter(isProvince)
}

const labelsOf = (settlements: Settlement[]) => [
  ...new Set(settlements.map(({ city, province }) => `${city} (${province})`)),
]

/** `Bolzano/Bozen`, or `Verbania-Pallanza` where the province vouches for the one known half. */
function findByParts(name: string, province: string | null): Settlement | undefined {
  const parts = name.split(/[-/,]/)
  if (parts.length !== 2) return undefined
  const found = parts
    .map((part) => findTown(part, province))
    .filter((part): part is Settlement => 'city' in part)
  const certain = labelsOf(found).length === 1 && (found.length === 2 || province !== null)
  return certain ? found[0] : undefined
}

/**
 * Finds a town by its name as people type it, with its province as a code, a name or a suffix such
 * as `Castro (LE)`. It never guesses between towns of one name.
 */
export function findTown(city: string, province?: string | null): Settlement | TownMiss {
  const [, name = city, suffix] = /^(.+?)\s*\((\w\w)\)\s*$/.exec(city) ?? []
  const typedProvince = province || suffix || null
  const allowed = typedProvince ? provincesMeant(typedProvince) : null
  if (allowed?.length === 0) return { error: 'unknown_province', candidates: [] }

  const readings = readingsOf(name)
  for (const group of readings) {
    const matches = allowed ? group.filter((match) => allowed.includes(match.province)) : group
    const candidates = labelsOf(matches)
    if (candidates.length > 1) return { error: 'ambiguous_town', candidates }
    if (matches[0]) return matches[0]
  }
  if (readings[0]) return { error: 'town_in_other_province', candidates: labelsOf(readings[0]) }
  return findByParts(name, typedProvince) ?? { error: 'unknown_town', candidates: [] }
}
