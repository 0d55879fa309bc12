import type { Box, Point } from './distance'
import generated from './provinces.generated.json'

export type Province = {
  code: string
  name: string
  capital: Point & { name: string }
  /** Holds every point within the radius of any spot that `provinceAt` gives to this province. */
  area: Box
}

/** Italy's provinces, ordered by code. */
export const PROVINCES: readonly Province[] = generated

const byCode = new Map(PROVINCES.map((province) => [province.code, province]))

export const isProvince = (code: string): boolean => byCode.has(code)

/** For a code that has been validated or that came from the server. */
export function provinceOf(code: string): Province {
  const province = byCode.get(code)
  if (!province) throw new RangeError(`${code} is not the code of an Italian province`)
  return province
}
