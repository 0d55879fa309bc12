// Keeps chosen queries on the device, for use offline. Each has an entry of its own, which is
// written only on success: a failed refresh cannot drop it, and no write grows with the others.
import { DAY_MS } from '@nearby/domain/day'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Query, QueryKey } from '@tanstack/react-query'
import { queryClient } from './query-client'

/** Raise the number when a stored answer changes shape. Older entries are then dropped. */
const PREFIX = 'query:1:'

/** Spread it into a query's options to store that query. */
export const STORED = { meta: { stored: true }, gcTime: 14 * DAY_MS } as const

type Entry = { queryKey: QueryKey; data: unknown; updatedAt: number }

function store({ queryKey, queryHash, state }: Query) {
  const entry: Entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt }
  // With storage full the app still works; only the offline copy is not renewed.
  AsyncStorage.setItem(PREFIX + queryHash, JSON.stringify(entry)).catch(() => {})
}

async function restore(key: string) {
  const text = key.startsWith(PREFIX) ? await AsyncStorage.getItem(key) : null
  if (text === null) return AsyncStorage.removeItem(key)
  const { queryKey, data, updatedAt }: Entry = JSON.parse(text)
  queryClient
    .getQueryCache()
    .build(queryClient, { ...queryClient.defaultQueryOptions({ queryKey }), ...STORED })
  queryClient.setQueryData(queryKey, data, { updatedAt })
}

export async function restoreQueries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('query:'))
  await Promise.allSettled(keys.map(restore))
  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event
    if (!query.meta?.stored) return
    if (event.type === 'removed') void AsyncStorage.removeItem(PREFIX + query.queryHash)
    else if (event.type === 'updated' && event.action.type === 'success') store(query)
  })
}
