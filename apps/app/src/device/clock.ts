import { MINUTE_MS } from '@nearby/domain/day'
import { create } from 'zustand'
import { onResume } from './foreground'

const useClock = create(() => ({ now: Date.now() }))

/** The time, renewed as each minute turns and when the app resumes. */
export const useNow = (): number => useClock((clock) => clock.now)

/** Returns the function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>
  const tick = () => {
    const now = Date.now()
    useClock.setState({ now })
    clearTimeout(timer)
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS))
  }
  tick()
  const stopResuming = onResume(tick)
  return () => {
    clearTimeout(timer)
    stopResuming()
  }
}
