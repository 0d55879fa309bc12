import type { Db } from '@nearby/db'
import { messages, users } from '@nearby/db/schema'
import { DELETED_USER, type Room } from '@nearby/domain/chat'
import type { ChatPage, HistoryQuery } from '@nearby/domain/contracts/chat'
import { LIMITS } from '@nearby/domain/limits'
import { and, asc, desc, eq, gt, lt, not, sql } from 'drizzle-orm'
import { isoInstant } from '../events/columns'
import { PAGE_PROBE } from '../events/paging'
import { refusal } from '../http/refusal'
import { hasBlocked } from '../moderation/blocks'
import type { Services } from '../services'
import { accessTo, inRoom } from './rooms'

/** For a query that joins `users`, where a missing row is a deleted account. */
export const userName = sql<string>`coalesce(${users.displayName}, ${DELETED_USER})`

export const selectMessages = (db: Db) =>
  db
    .select({
      id: messages.id,
      seq: messages.seq,
      authorId: messages.authorId,
      authorName: userName,
      text: messages.text,
      sentAt: isoInstant(messages.sentAt),
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))

export const isVisibleTo = (userId: string) =>
  and(not(messages.hidden), not(hasBlocked(userId, messages.authorId)))

async function spanOf(db: Db, room: Room, { after, before }: HistoryQuery) {
  if (after instanceof Date) return gt(messages.sentAt, after)
  const id = after ?? before
  if (id === null || id === 'start') return undefined
  const [mark] = await db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.id, id), inRoom(room)))
  if (!mark) throw refusal(400, 'invalid', { [after ? 'after' : 'before']: 'invalid_cursor' })
  return (after ? gt : lt)(messages.seq, mark.seq)
}

/** The page after a message, the page before one, or else the newest page. */
export async function readHistory(
  { db, now }: Services,
  room: Room,
  userId: string,
  query: HistoryQuery,
): Promise<ChatPage> {
  const access = await accessTo(db, room, userId, now())
  if (!access) throw refusal(404, 'not_found')
  const rows = await selectMessages(db)
    .where(and(inRoom(room), await spanOf(db, room, query), isVisibleTo(userId)))
    .orderBy((query.after ? asc : desc)(messages.seq))
    .limit(PAGE_PROBE)
  const hidden = await db
    .select({ id: messages.id })
    .from(messages)
    .where(and(inRoom(room), sql`${messages.hidden}`))
  const page = rows.slice(0, LIMITS.pageSize)
  return {
    messages: query.after ? page : page.reverse(),
    hiddenIds: hidden.map(({ id }) => id),
    more: rows.length > page.length,
    ...access,
  }
}
