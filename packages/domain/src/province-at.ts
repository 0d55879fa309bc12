// The phone's own lookup, so that only a province code ever leaves it.
import type { Point } from './distance'
import { GRID } from './grid'
import rows from './province-grid.generated.json'
import { PROVINCES, type Province } from './provinces'

/** The province of the nearest Italian settlement, or null more than 25 km from any. */
export function provinceAt({ lat, lng }: Point): Province | null {
  const runs = rows[Math.floor((lat - GRID.south) * GRID.cellsPerDegree)]
  let column = Math.floor((lng - GRID.west) * GRID.cellsPerDegree)
  if (!runs || column < 0) return null
  for (let run = 0; run < runs.length; run += 2) {
    column -= runs[run + 1] ?? 0
    if (column < 0) return PROVINCES[(runs[run] ?? 0) - 1] ?? null
  }
  return null
}
