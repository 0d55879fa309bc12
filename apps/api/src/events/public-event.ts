import { type Db, prepared } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { EventDetail, EventSummary } from '@nearby/domain/contracts/event'
import { and, eq, sql } from 'drizzle-orm'
import { selectDetails, selectSummaries } from './columns'
import { isPublic } from './conditions'
import { BY_START } from './paging'

const publicEvent = prepared('public event', (db) =>
  selectDetails(db).where(and(eq(events.id, sql.placeholder('id')), isPublic)),
)

export async function findPublicEvent(db: Db, id: string): Promise<EventDetail | undefined> {
  const [event] = await publicEvent(db).execute({ id })
  return event
}

const publicAmong = prepared('public among', (db) =>
  selectSummaries(db)
    .where(and(sql`${events.id} = any(${sql.placeholder('ids')}::uuid[])`, isPublic))
    .orderBy(...BY_START),
)

export const findPublicSummaries = (db: Db, ids: string[]): Promise<EventSummary[]> =>
  publicAmong(db).execute({ ids })
