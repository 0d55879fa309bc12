// Compressed day lists, each brought up to date when an event changes inside its day and its area.
import type { CatalogueChange, Signals } from '@nearby/db'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import { dayBounds } from '@nearby/domain/day'
import { type Box, boxesOverlap } from '@nearby/domain/distance'
import { provinceOf } from '@nearby/domain/provinces'
import { LRUCache } from 'lru-cache'
import type { PackedJson } from '../http/packed-json'

const MAX_BYTES = 32 * 1024 * 1024
/** A week of both categories in every province is 1,500. */
const MAX_LISTS = 2000
/** With more changed events than this, a list is loaded afresh. */
const MAX_AMENDMENTS = 100

type Source = {
  load(query: DayListQuery): Promise<PackedJson>
  amend(query: DayListQuery, old: PackedJson, changedIds: string[]): Promise<PackedJson>
}

type Entry = {
  query: DayListQuery
  fromMs: number
  toMs: number
  area: Box | null
  list: PackedJson | Promise<PackedJson>
  /** Events that have changed since `list` began to load. */
  changed: Set<string>
}

const isTouchedBy = ({ query, fromMs, toMs, area }: Entry, change: CatalogueChange) =>
  change.category === query.category &&
  change.fromMs < toMs &&
  fromMs < change.toMs &&
  (!area || boxesOverlap(area, change))

export function createDayListCache(signals: Signals, { load, amend }: Source) {
  const entries = new LRUCache<string, Entry>({
    max: MAX_LISTS,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ list }, key) => key.length + ('gzip' in list ? list.gzip.size : 0),
  })
  signals.onGap(() => entries.clear())
  signals.on('catalogue', (change) => {
    const touched = entries.entries().filter(([, entry]) => isTouchedBy(entry, change))
    for (const [key, entry] of [...touched]) {
      for (const id of change.ids ?? []) entry.changed.add(id)
      // A page of all Italy cannot be amended: an event that leaves it lets an unknown one in.
      if (!change.ids || !entry.area || entry.changed.size > MAX_AMENDMENTS) entries.delete(key)
    }
  })

  function keep(key: string, query: DayListQuery, list: Promise<PackedJson>): Promise<PackedJson> {
    // While signals are down, nothing would tell us that a stored list had gone stale.
    if (!signals.isLive()) return list
    const { from, to } = dayBounds(query.day)
    const area = query.province ? provinceOf(query.province).area : null
    const entry: Entry = {
      query,
      fromMs: from.getTime(),
      toMs: to.getTime(),
      area,
      list,
      changed: new Set(),
    }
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
      const { list, changed } = entry
      if (changed.size === 0) return list
      return keep(
        key,
        query,
        Promise.resolve(list).then((old) => amend(query, old, [...changed])),
      )
    },
  }
}
