import type { ReactNode } from 'react'

/** 1 is the next page, which a drag to the left brings in. */
export type SwipeStep = 1 | -1

export type SideSwipeProps = {
  canGoBack: boolean
  canGoForward: boolean
  onSwipe(step: SwipeStep): void
  children: ReactNode
}

/** A drag becomes a swipe once it has gone this far sideways, unless it went up or down first. */
export const SWIPE_SLOP = 14
export const SETTLE_MS = 160

/** The page follows the finger part of the way, and barely at all where nothing lies beyond. */
export function dragOffset(dx: number, canGoBack: boolean, canGoForward: boolean): number {
  'worklet'
  return dx * ((dx < 0 ? canGoForward : canGoBack) ? 0.6 : 0.15)
}

/** The step that a released drag asks for, if it was long or quick enough. `speed` is in px/s. */
export function stepOfDrag(
  dx: number,
  speed: number,
  canGoBack: boolean,
  canGoForward: boolean,
): SwipeStep | null {
  'worklet'
  if (Math.abs(dx + 0.1 * speed) < 72 || !(dx < 0 ? canGoForward : canGoBack)) return null
  return dx < 0 ? 1 : -1
}

/** A row that a swipe to the left removes. `behind` shows at its right as it moves. */
export type SwipeAwayProps = {
  enabled: boolean
  behind: ReactNode
  onSwipe(): void
  children: ReactNode
}
