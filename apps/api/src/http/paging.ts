import { type Cursor, writeCursor } from '@nearby/domain/contracts/cursor'
import { LIMITS } from '@nearby/domain/limits'
import { type SQLWrapper, sql } from 'drizzle-orm'

/** For a list with the newest first. */
export const olderThan = (cursor: Cursor | null, at: SQLWrapper, id: SQLWrapper) =>
  cursor ? sql`(${at}, ${id}) < (${cursor.at.toISOString()}, ${cursor.id})` : undefined

/** Cuts rows that were read with `PAGE_PROBE` into a page and the cursor of the next. */
export function cutPage<T extends { id: string }>(rows: T[], timeOf: (row: T) => string) {
  const page = rows.slice(0, LIMITS.pageSize)
  const last = rows.length > page.length ? page.at(-1) : undefined
  return { page, nextCursor: last ? writeCursor(timeOf(last), last.id) : null }
}
