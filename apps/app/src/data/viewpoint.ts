import { provinceAt } from '@nearby/domain/province-at'
import type { Fix, Viewpoint } from '@nearby/domain/reach'
import { useEffect, useMemo } from 'react'
import { usePosition } from '@/device/position'
import { ALL_ITALY, NEAR_ME, usePreferences } from './preferences'

const provinceCodeAt = (fix: Fix | null) => (fix && provinceAt(fix)?.code) ?? null

function viewpointOf(place: string, fix: Fix | null, lastProvince: string | null) {
  // All Italy comes in pages by start time, which an order by distance would keep reshuffling.
  if (place === ALL_ITALY) return { province: null, fix: null, withinRadius: false, abroad: false }
  const here = provinceCodeAt(fix)
  const fixInItaly = here ? fix : null
  if (place !== NEAR_ME)
    return { province: place, fix: fixInItaly, withinRadius: false, abroad: false }
  return {
    province: here ?? lastProvince,
    fix: fixInItaly,
    withinRadius: here !== null,
    abroad: fix !== null && here === null,
  }
}

export function currentViewpoint(): Viewpoint {
  const { place, lastProvince } = usePreferences.getState()
  return viewpointOf(place, usePosition.getState().fix, lastProvince)
}

/** Where the user is looking from: their position, a place picked by hand, or the last province. */
export function useViewpoint(fix: Fix | null): Viewpoint & { abroad: boolean } {
  const place = usePreferences((preferences) => preferences.place)
  const here = useMemo(() => provinceCodeAt(fix), [fix])
  const nearby = usePreferences(({ lastProvince }) => here ?? lastProvince)

  useEffect(() => {
    if (here) usePreferences.setState({ lastProvince: here })
  }, [here])

  return useMemo(() => viewpointOf(place, fix, nearby), [place, fix, nearby])
}
