import { imageFiles } from '@nearby/db/schema'
import type { ImageSize } from '@nearby/domain/vocabulary'
import { and, eq } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Services } from '../services'

const CACHE_BYTES = 6 * 1024 * 1024

type Wanted = { id: string; size: ImageSize }

/** Reads stored files through a bounded cache. A file never changes, but it can be deleted. */
export function createImageReader({ db, signals }: Services) {
  async function read({ id, size }: Wanted) {
    const [file] = await db
      .select({ data: imageFiles.data })
      .from(imageFiles)
      .where(and(eq(imageFiles.imageId, id), eq(imageFiles.size, size)))
    return file && new Blob([file.data])
  }

  const cache = new LRUCache<string, Blob, Wanted>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (file) => file.size,
    // A read that is under way when the cache is emptied still answers its own request.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => read(context),
  })
  signals.on('imagesDeleted', () => cache.clear())
  signals.onGap(() => cache.clear())

  return (wanted: Wanted) =>
    signals.isLive()
      ? cache.fetch(`${wanted.id}/${wanted.size}`, { context: wanted })
      : read(wanted)
}
