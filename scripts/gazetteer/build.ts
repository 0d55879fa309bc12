// Rewrites the bundled towns, provinces and province grid. Run it with `npm run gazetteer`.
import { foldName } from '@nearby/domain/fold'
import { NAMED_PROVINCES, SMALL_ISLANDS } from './corrections'
import { withPackages, write } from './files'
import { areaAround, encodeRows, paintCells } from './grid'
import { readTowns, type Settlement, TOWN_PACKAGES } from './sources'

const towns = withPackages(TOWN_PACKAGES, readTowns)
for (const { town, ...island } of SMALL_ISLANDS) {
  const localities = towns.find(({ name }) => name === town)?.localities
  if (!localities?.some(({ name }) => name === island.name))
    localities?.push({ ...island, otherNames: [] })
}

const codes = [...new Set(towns.map((town) => town.province))].sort()
const cells = paintCells(
  towns.flatMap((town) =>
    [town, ...town.localities].map(({ lat, lng }) => ({
      lat,
      lng,
      province: codes.indexOf(town.province) + 1,
    })),
  ),
)

const provinces = codes.map((code, index) => {
  const own = towns.filter((town) => town.province === code)
  const [name, capitalName] = NAMED_PROVINCES[code] ?? [own[0]?.provinceName, own[0]?.provinceName]
  const capital = own.find((town) => town.name === capitalName)
  if (!capital) throw new Error(`${code} has no capital named ${capitalName}`)
  return {
    code,
    name,
    capital: { name: capital.name, lat: capital.lat, lng: capital.lng },
    area: areaAround(cells, index + 1),
  }
})

const compact = ({ name, lat, lng, otherNames }: Settlement) => [
  name,
  lat,
  lng,
  [...new Set(otherNames.map(foldName))].filter((other) => other !== foldName(name)),
]

write('packages/domain/src/provinces.generated.json', provinces)
write('packages/domain/src/province-grid.generated.json', encodeRows(cells))
write(
  'apps/api/src/gazetteer/towns.generated.json',
  towns.map((town) => [town.province, compact(town), ...town.localities.map(compact)]),
)
console.log(`Wrote ${towns.length} towns in ${provinces.length} provinces.`)
