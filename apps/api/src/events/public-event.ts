import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { EventDetail } from '@nearby/domain/contracts/event'
import { and, eq } from 'drizzle-orm'
import { selectDetails } from './columns'
import { isPublic } from './conditions'

export async function findPublicEvent(db: Db, id: string): Promise<EventDetail | undefined> {
  const [event] = await selectDetails(db).where(and(eq(events.id, id), isPublic))
  return event
}
