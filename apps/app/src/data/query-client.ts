import { MINUTE_MS } from '@nearby/domain/day'
import { QueryClient } from '@tanstack/react-query'
import { failureOf } from './api'

declare module '@tanstack/react-query' {
  interface Register {
    /** Only queries that ask for it are stored on the device. */
    queryMeta: { stored?: true }
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE_MS,
      // Offline, a query fails at once and says so, instead of waiting unseen.
      networkMode: 'always',
      refetchOnReconnect: true,
      // Never after a timeout: fifteen seconds is as long as anyone should wait for Retry.
      retry: (failures, error) => failures < 1 && (failureOf(error).status ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
})
