// Online means that the device has a network and that the server answers on it.
import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { watchNetwork } from '@/device/network'
import { api, failureOf } from './api'

const PROBE_EVERY_MS = 3000

let probeTimer: ReturnType<typeof setTimeout> | undefined

// The interceptor below sees the outcome, and schedules the next probe after another failure.
const probe = () => void api.get('/health').catch(() => {})

function report(online: boolean) {
  onlineManager.setOnline(online)
  // An answer may have set out before the network went, so it leaves a waiting probe to confirm.
  if (online) return
  clearTimeout(probeTimer)
  probeTimer = setTimeout(probe, PROBE_EVERY_MS)
}

export function watchConnection(): void {
  watchNetwork(report)
  api.interceptors.response.use(
    (response) => {
      report(true)
      return response
    },
    (error) => {
      const { status, error: cause } = failureOf(error)
      // A timeout proves nothing either way.
      report(status !== null || (cause !== 'offline' && onlineManager.isOnline()))
      throw error
    },
  )
}

/** False disables every write. Queries load again by themselves when it turns true. */
export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
