import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { Cursor } from '@nearby/domain/contracts/cursor'
import { LIMITS } from '@nearby/domain/limits'
import { type SQL, sql } from 'drizzle-orm'
import { cutPage } from '../http/paging'
import { selectSummaries } from './columns'

export const BY_START = [events.startAt, events.id]

/** One row more than a page, which tells whether another page follows. */
export const PAGE_PROBE = LIMITS.pageSize + 1

export const startsAfter = (cursor: Cursor | null) =>
  cursor
    ? sql`(${events.startAt}, ${events.id}) > (${cursor.at.toISOString()}, ${cursor.id})`
    : undefined

export function toPage<T extends { id: string; startAt: string }>(rows: T[]) {
  const { page, nextCursor } = cutPage(rows, ({ startAt }) => startAt)
  return { events: page, nextCursor }
}

/** Enough to order events by, and all in the indexes. */
export const selectStarts = (db: Db) =>
  db.select({ id: events.id, startAt: events.startAt }).from(events)

/** The first page of some `selectStarts`. Only that page's rows are read from the table. */
export async function firstPageOf(db: Db, starts: SQL) {
  const ids = sql`select id from (${starts}) as found order by start_at, id limit ${PAGE_PROBE}`
  return toPage(
    await selectSummaries(db)
      .where(sql`${events.id} = any(array(${ids}))`)
      .orderBy(...BY_START),
  )
}
