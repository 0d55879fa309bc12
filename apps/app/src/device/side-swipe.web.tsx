// Reanimated and gesture-handler would be the largest part of Home's download, and wrapping the
// list in them later would remount it. Touch events and the browser's own animation do the same.
import { type TouchEvent, useRef } from 'react'
import { prefersReducedMotion } from './reduced-motion'
import { dragOffset, SETTLE_MS, type SideSwipeProps, SWIPE_SLOP, stepOfDrag } from './swipe-rule'

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const

type Drag = { x: number; y: number; at: number; dx: number; sideways: boolean }

export function SideSwipe({ canGoBack, canGoForward, onSwipe, children }: SideSwipeProps) {
  const page = useRef<HTMLDivElement>(null)
  const drag = useRef<Drag | null>(null)

  function start({ touches, timeStamp }: TouchEvent) {
    const touch = touches.length === 1 ? touches[0] : undefined
    drag.current = touch
      ? { x: touch.clientX, y: touch.clientY, at: timeStamp, dx: 0, sideways: false }
      : null
  }

  function move({ changedTouches }: TouchEvent) {
    const [now, touch] = [drag.current, changedTouches[0]]
    if (!now || !touch) return
    now.dx = touch.clientX - now.x
    if (!now.sideways && Math.abs(touch.clientY - now.y) > SWIPE_SLOP) drag.current = null
    else now.sideways ||= Math.abs(now.dx) > SWIPE_SLOP
    if (now.sideways)
      page.current?.style.setProperty(
        'translate',
        `${dragOffset(now.dx, canGoBack, canGoForward)}px`,
      )
  }

  function end(event: TouchEvent) {
    // A busy page hears of only some moves, so the finger's last place counts too.
    move(event)
    const { type, timeStamp } = event
    const done = drag.current
    drag.current = null
    page.current?.style.removeProperty('translate')
    if (!done?.sideways) return
    const speed = (1000 * done.dx) / (timeStamp - done.at)
    const step = type === 'touchend' ? stepOfDrag(done.dx, speed, canGoBack, canGoForward) : null
    if (step !== null) onSwipe(step)
    const from = dragOffset(done.dx, canGoBack, canGoForward) * (step === null ? 1 : -1)
    if (!prefersReducedMotion())
      page.current?.animate(
        { translate: [`${from}px`, '0'] },
        { duration: SETTLE_MS, easing: 'ease-out' },
      )
  }

  return (
    <div style={FILL} onTouchStart={start} onTouchMove={move} onTouchEnd={end} onTouchCancel={end}>
      <div ref={page} style={FILL}>
        {children}
      </div>
    </div>
  )
}
