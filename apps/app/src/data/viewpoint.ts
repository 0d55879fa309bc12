import { provinceAt } from '@nearby/domain/province-at'
import type { Fix, Viewpoint } from '@nearby/domain/reach'
import { useEffect, useMemo } from 'react'
import { ALL_ITALY, NEAR_ME, usePreferences } from './preferences'

/** Where the user is looking from: their position, a place picked by hand, or the last province. */
export function useViewpoint(fix: Fix | null): Viewpoint & { abroad: boolean } {
  const place = usePreferences((preferences) => preferences.place)
  const here = useMemo(() => (fix && provinceAt(fix)?.code) ?? null, [fix])
  const nearby = usePreferences(({ lastProvince }) => here ?? lastProvince)

  useEffect(() => {
    if (here) usePreferences.setState({ lastProvince: here })
  }, [here])

  return useMemo(() => {
    // All Italy comes in pages by start time, which an order by distance would keep reshuffling.
    if (place === ALL_ITALY)
      return { province: null, fix: null, withinRadius: false, abroad: false }
    const fixInItaly = here ? fix : null
    if (place !== NEAR_ME)
      return { province: place, fix: fixInItaly, withinRadius: false, abroad: false }
    return {
      province: nearby,
      fix: fixInItaly,
      withinRadius: here !== null,
      abroad: fix !== null && here === null,
    }
  }, [place, nearby, here, fix])
}
