// Keeps chosen queries on the device, for use offline. Each has an entry of its own, which is
// written only on success: a failed refresh cannot drop it, and no write grows with the others.
import { DAY_MS } from '@nearby/domain/day'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Query, QueryKey } from '@tanstack/react-query'
import { queryClient } from './query-client'

/** Raise the number when a stored answer changes shape. Older entries are then dropped. */
const PREFIX = 'query:1:'

/**
 * A device gives the app about 5 MB. Once queries of one kind hold this many characters no more of
 * them are stored, so that a crowded week leaves room for the favourites and the session.
 */
const ROOM_PER_KIND = 1_500_000
const AFTER_PAINT_MS = 100

/** Spread it into a query's options to store that query. */
export const STORED = { meta: { stored: true }, gcTime: 14 * DAY_MS } as const

type Entry = { queryKey: QueryKey; data: unknown; updatedAt: number }

/** What each stored query takes and how new it is, by its hash. */
const saved = new Map<string, { kind: unknown; length: number; updatedAt: number }>()

async function store({ queryKey, queryHash, state }: Query) {
  if (state.data === undefined || saved.get(queryHash)?.updatedAt === state.dataUpdatedAt) return
  const [kind] = queryKey
  let taken = 0
  for (const [hash, other] of saved)
    if (other.kind === kind && hash !== queryHash) taken += other.length
  if (taken >= ROOM_PER_KIND) return
  const entry: Entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt }
  const text = JSON.stringify(entry)
  saved.set(queryHash, { kind, length: text.length, updatedAt: entry.updatedAt })
  // With storage full the app still works; only the offline copy is not renewed.
  await AsyncStorage.setItem(PREFIX + queryHash, text).catch(() => saved.delete(queryHash))
}

async function restore(key: string) {
  const text = key.startsWith(PREFIX) ? await AsyncStorage.getItem(key) : null
  if (text === null) return AsyncStorage.removeItem(key)
  const { queryKey, data, updatedAt }: Entry = JSON.parse(text)
  const options = { ...queryClient.defaultQueryOptions({ queryKey }), ...STORED }
  queryClient.getQueryCache().build(queryClient, options)
  queryClient.setQueryData(queryKey, data, { updatedAt })
  saved.set(options.queryHash, { kind: queryKey[0], length: text.length, updatedAt })
}

let due = false

/** It runs by itself shortly after each change. Call it where the app may be stopped before then. */
export async function storeAll(): Promise<void> {
  due = false
  const queries = queryClient.getQueryCache().getAll()
  await Promise.all(queries.filter(({ meta }) => meta?.stored).map(store))
}

export async function restoreQueries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('query:'))
  await Promise.allSettled(keys.map(restore))
  queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash } = event.query
    if (!meta?.stored) return
    if (event.type === 'removed') {
      saved.delete(queryHash)
      void AsyncStorage.removeItem(PREFIX + queryHash)
    } else if (event.type !== 'updated' || event.action.type !== 'success') return
    if (!due) setTimeout(storeAll, AFTER_PAINT_MS)
    due = true
  })
}
