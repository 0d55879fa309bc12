import type { Fix } from '@nearby/domain/reach'
import { useEffect, useMemo, useRef, useState } from 'react'
import { usePosition } from '@/device/position'

/** Long enough for a tap to reach the card that was under the finger. */
const AFTER_TOUCH_MS = 150

/** The position, held still while a finger is on the view that gets `touchHandlers`. */
export function useSteadyFix() {
  const [fix, setFix] = useState<Fix | null>(() => usePosition.getState().fix)
  const touching = useRef(false)

  const { catchUp, touchHandlers } = useMemo(() => {
    const catchUp = () => {
      if (!touching.current) setFix(usePosition.getState().fix)
    }
    const onTouchStart = () => {
      touching.current = true
    }
    const release = () => {
      touching.current = false
      setTimeout(catchUp, AFTER_TOUCH_MS)
    }
    return { catchUp, touchHandlers: { onTouchStart, onTouchEnd: release, onTouchCancel: release } }
  }, [])

  useEffect(() => {
    catchUp()
    return usePosition.subscribe(catchUp)
  }, [catchUp])

  return { fix, touchHandlers }
}
