import type { Db } from '@nearby/db'
import { collabPosts, users } from '@nearby/db/schema'
import type { CollabPost } from '@nearby/domain/contracts/collab'
import type { Day } from '@nearby/domain/day'
import type { CollabStatus } from '@nearby/domain/vocabulary'
import { and, eq, isNull, ne, not, type SQL, sql } from 'drizzle-orm'
import { isoInstant } from '../events/columns'
import { refusal } from '../http/refusal'
import { blockBetween } from '../moderation/blocks'

export type Reader = { userId: string; today: Day }

export const isOnBoard = (today: Day) =>
  sql`(${collabPosts.status} = 'open' and (${collabPosts.date} is null or ${collabPosts.date} >= ${today}))`

/** The posts that this member may open, closed ones included. */
export const selectPosts = (db: Db, { userId, today }: Reader, which: SQL | undefined) =>
  db
    .select({
      id: collabPosts.id,
      authorId: collabPosts.authorId,
      authorName: users.displayName,
      type: collabPosts.type,
      role: collabPosts.role,
      province: collabPosts.province,
      text: collabPosts.text,
      date: collabPosts.date,
      status: sql<CollabStatus>`case when ${isOnBoard(today)} then 'open' else 'closed' end`,
      createdAt: isoInstant(collabPosts.createdAt),
    })
    .from(collabPosts)
    .innerJoin(users, eq(users.id, collabPosts.authorId))
    .where(
      and(
        which,
        ne(collabPosts.status, 'hidden'),
        isNull(users.suspendedAt),
        not(blockBetween(userId, collabPosts.authorId)),
      ),
    )

export async function findPost(db: Db, reader: Reader, id: string): Promise<CollabPost> {
  const [post] = await selectPosts(db, reader, eq(collabPosts.id, id))
  if (!post) throw refusal(404, 'not_found')
  return post
}
