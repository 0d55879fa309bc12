import { focusManager } from '@tanstack/react-query'
import { onResume } from '@/device/foreground'
import { refreshPosition } from '@/device/position'
import { watchReducedMotion } from '@/device/reduced-motion'
import { watchConnection } from './connection'
import { usePreferences } from './preferences'
import { restoreSession } from './session'

let started: Promise<unknown> | undefined

/**
 * Reads all that the device remembers, so that the first frame has the right theme, banner and
 * list. Nothing here uses the network, and a part that fails leaves its defaults.
 */
export function startUp(): Promise<unknown> {
  if (!started) {
    watchConnection()
    onResume(() => focusManager.onFocus())
    started = Promise.allSettled([
      refreshPosition(),
      usePreferences.persist.rehydrate(),
      restoreSession(),
      watchReducedMotion(),
    ])
  }
  return started
}
