import { events } from '@nearby/db/schema'
import type { Cursor } from '@nearby/domain/contracts/cursor'
import { LIMITS } from '@nearby/domain/limits'
import { sql } from 'drizzle-orm'
import { cutPage } from '../http/paging'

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
