import { type Db, prepared } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { EventDetail } from '@nearby/domain/contracts/event'
import { and, eq, sql } from 'drizzle-orm'
import { selectDetails } from './columns'
import { isPublic } from './conditions'

const publicEvent = prepared('public event', (db) =>
  selectDetails(db).where(and(eq(events.id, sql.placeholder('id')), isPublic)),
)

export async function findPublicEvent(db: Db, id: string): Promise<EventDetail | undefined> {
  const [event] = await publicEvent(db).execute({ id })
  return event
}
