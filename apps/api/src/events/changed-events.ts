// One edit touches the lists of several provinces and days, which can all share one read of it.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { LRUCache } from 'lru-cache'
import type { Services } from '../services'
import { findPublicSummaries } from './public-event'

const MAX_READS = 20

/** A read is shared until the next change to any event. */
export function changedEventsReader({ db, signals }: Pick<Services, 'db' | 'signals'>) {
  const reads = new LRUCache<string, EventSummary[], string[]>({
    max: MAX_READS,
    // A read that is under way at the next change still answers the lists that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => findPublicSummaries(db, context),
  })
  signals.on('catalogue', () => reads.clear())

  return (ids: string[]) => reads.forceFetch(ids.join(), { context: ids })
}
