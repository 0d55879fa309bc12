// Compressed day lists, each brought up to date when an event changes inside its day and its area.
import type { Signals } from '@nearby/db'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import { LRUCache } from 'lru-cache'
import type { PackedJson } from '../http/packed-json'
import { isInScope, type Scope, scopeOf } from './day-list'

const MAX_BYTES = 32 * 1024 * 1024
/** A week of both categories in every province is 1,500. */
const MAX_LISTS = 2000
/** With more changed events than this, a list is loaded afresh. */
const MAX_AMENDMENTS = 100

type Source = {
  load(query: DayListQuery): Promise<PackedJson>
  amend(scope: Scope, old: PackedJson, changedIds: string[]): Promise<PackedJson>
}

type Entry = {
  scope: Scope
  list: PackedJson | Promise<PackedJson>
  /** Events that have changed since `list` began to load. */
  changed: Set<string>
}

export function createDayListCache(signals: Signals, { load, amend }: Source) {
  const entries = new LRUCache<string, Entry>({
    max: MAX_LISTS,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ list }, key) => key.length + ('gzip' in list ? list.gzip.size : 0),
  })
  signals.onGap(() => entries.clear())
  signals.on('catalogue', (change) => {
    const touched = entries.entries().filter(([, { scope }]) => isInScope(scope, change))
    for (const [key, entry] of [...touched]) {
      for (const id of change.ids ?? []) entry.changed.add(id)
      // A page of all Italy cannot be amended: an event that leaves it lets an unknown one in.
      if (!change.ids || !entry.scope.area || entry.changed.size > MAX_AMENDMENTS)
        entries.delete(key)
    }
  })

  function keep(key: string, query: DayListQuery, list: Promise<PackedJson>): Promise<PackedJson> {
    // While signals are down, nothing would tell us that a stored list had gone stale.
    if (!signals.isLive()) return list
    const entry: Entry = { scope: scopeOf(query), list, changed: new Set() }
    entries.set(key, entry)
    // A change during the load may remove or replace the entry, and then this result is not kept.
    const stillWanted = () => entries.peek(key) === entry
    list.then(
      (ready) => stillWanted() && entries.set(key, { ...entry, list: ready }),
      () => stillWanted() && entries.delete(key),
    )
    return list
  }

  return {
    /** The list under this key, if it is loaded and current. */
    ready(key: string): PackedJson | undefined {
      const entry = entries.get(key)
      return entry?.changed.size === 0 && 'gzip' in entry.list ? entry.list : undefined
    },

    async read(key: string, query: DayListQuery): Promise<PackedJson> {
      const entry = entries.get(key)
      if (!entry) return keep(key, query, load(query))
      const { scope, list, changed } = entry
      if (changed.size === 0) return list
      return keep(
        key,
        query,
        Promise.resolve(list).then((old) => amend(scope, old, [...changed])),
      )
    },
  }
}
