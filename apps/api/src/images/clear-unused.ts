import { businesses, events, images } from '@nearby/db/schema'
import { DAY_MS, HOUR_MS } from '@nearby/domain/day'
import { and, eq, lt, notExists } from 'drizzle-orm'
import type { Services } from '../services'

/** Deletes what is neither a poster nor a logo a day after its upload. */
export async function clearUnusedImages({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const asPoster = db.select({ id: events.id }).from(events).where(eq(events.posterId, images.id))
  const asLogo = db
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.logoId, images.id))
  const dayAgo = new Date(now().getTime() - DAY_MS)
  await db
    .delete(images)
    .where(and(lt(images.createdAt, dayAgo), notExists(asPoster), notExists(asLogo)))
}

/** Clears them every hour until the returned function is called. */
export function keepClearingImages(services: Services): () => void {
  const timer = setInterval(() => {
    clearUnusedImages(services).catch((err) =>
      services.log.error({ err }, 'clearing unused images failed'),
    )
  }, HOUR_MS).unref()
  return () => clearInterval(timer)
}
