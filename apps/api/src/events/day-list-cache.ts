// Compressed day lists, each dropped when an event changes inside its day and its area.
import type { CatalogueChange, Signals } from '@nearby/db'
import type { DayListQuery } from '@nearby/domain/contracts/day-list'
import { dayBounds } from '@nearby/domain/day'
import { type Box, boxesOverlap } from '@nearby/domain/distance'
import { provinceOf } from '@nearby/domain/provinces'
import { LRUCache } from 'lru-cache'
import type { PackedJson } from '../http/packed-json'

const MAX_BYTES = 32 * 1024 * 1024
const MAX_LISTS = 4000

type Entry = {
  fromMs: number
  toMs: number
  area: Box | null
  loading: Promise<PackedJson>
  ready?: PackedJson
}

const isTouchedBy = ({ fromMs, toMs, area }: Entry, change: CatalogueChange) =>
  change.fromMs < toMs && fromMs < change.toMs && (!area || boxesOverlap(area, change))

export function createDayListCache(
  signals: Signals,
  load: (query: DayListQuery) => Promise<PackedJson>,
) {
  const entries = new LRUCache<string, Entry>({
    max: MAX_LISTS,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ ready }, key) => key.length + (ready?.gzip.byteLength ?? 0),
  })
  signals.onGap(() => entries.clear())
  signals.on('catalogue', (change) => {
    for (const [key, entry] of [...entries]) if (isTouchedBy(entry, change)) entries.delete(key)
  })

  function fill(key: string, query: DayListQuery): Promise<PackedJson> {
    const loading = load(query)
    // While signals are down, nothing would tell us that a stored list had gone stale.
    if (!signals.isLive()) return loading
    const { from, to } = dayBounds(query.day)
    const area = query.province ? provinceOf(query.province).area : null
    const entry: Entry = { fromMs: from.getTime(), toMs: to.getTime(), area, loading }
    entries.set(key, entry)
    // A change during the load removes the entry, and then its result must not be kept.
    const stillWanted = () => entries.peek(key) === entry
    loading.then(
      (ready) => stillWanted() && entries.set(key, { ...entry, ready }),
      () => stillWanted() && entries.delete(key),
    )
    return loading
  }

  /** `readQuery` runs only on a miss, so a hit pays for no validation. */
  return (key: string, readQuery: () => DayListQuery): PackedJson | Promise<PackedJson> => {
    const entry = entries.get(key)
    return entry ? (entry.ready ?? entry.loading) : fill(key, readQuery())
  }
}
