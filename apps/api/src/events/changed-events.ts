// One edit touches the lists of several provinces and days, which can all share one read of it.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { LRUCache } from 'lru-cache'
import type { Services } from '../services'
import { findPublicSummaries } from './public-event'

const MAX_READS = 20

/** A read is shared until the next change to any event. */
export function changedEventsReader({ db, signals }: Pick<Services, 'db' | 'signals'>) {
  const reads = new LRUCache<string, Promise<EventSummary[]>>({ max: MAX_READS })
  signals.on('catalogue', () => reads.clear())

  return (ids: string[]): Promise<EventSummary[]> => {
    const key = ids.join()
    const read = reads.get(key) ?? findPublicSummaries(db, ids)
    reads.set(key, read)
    read.catch(() => reads.delete(key))
    return read
  }
}
