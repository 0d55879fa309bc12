import type { Db } from '@nearby/db'
import { collabPosts, conversations, messages, participants, users } from '@nearby/db/schema'
import type { CollabPost } from '@nearby/domain/contracts/collab'
import type { Cursor } from '@nearby/domain/contracts/cursor'
import { and, desc, eq, gt, isNotNull, ne, not, type SQL, sql } from 'drizzle-orm'
import { isVisibleTo, userName } from '../chat/history'
import { isSideOf, takeTurn } from '../chat/rooms'
import { PAGE_PROBE } from '../events/paging'
import { olderThan } from '../http/paging'
import { hasBlocked } from '../moderation/blocks'

/** The conversation between this member and the post's author, begun now if they have none. */
export const answerPost = (db: Db, userId: string, post: CollabPost): Promise<string> =>
  db.transaction(async (tx) => {
    const partnerId = post.authorId
    await takeTurn(tx, [userId, partnerId].sort().join())
    const [side] = await tx
      .select()
      .from(participants)
      .where(and(eq(participants.userId, userId), eq(participants.partnerId, partnerId)))
    const conversationId = side?.conversationId ?? crypto.randomUUID()
    await tx
      .insert(conversations)
      .values({ id: conversationId, postId: post.id })
      .onConflictDoUpdate({ target: conversations.id, set: { postId: post.id } })
    if (!side)
      await tx.insert(participants).values([
        { conversationId, userId, partnerId },
        { conversationId, userId: partnerId, partnerId: userId },
      ])
    return conversationId
  })

function conversationsOf(db: Db, userId: string) {
  const isShown = and(eq(messages.conversationId, participants.conversationId), isVisibleTo(userId))
  const last = db
    .select({ text: messages.text, authorId: messages.authorId, sentAt: messages.sentAt })
    .from(messages)
    .where(isShown)
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('last')
  const isUnread = and(
    gt(messages.seq, participants.readSeq),
    sql`${messages.authorId} is distinct from ${userId}`,
  )
  const select = (which: SQL | undefined) =>
    db
      .select({
        id: participants.conversationId,
        partnerId: participants.partnerId,
        partnerName: userName,
        post: {
          id: collabPosts.id,
          type: collabPosts.type,
          role: collabPosts.role,
          province: collabPosts.province,
        },
        last: { text: last.text, authorId: last.authorId, sentAt: last.sentAt },
        unread: db.$count(messages, and(isShown, isUnread)),
      })
      .from(participants)
      .innerJoin(conversations, eq(conversations.id, participants.conversationId))
      .leftJoin(users, eq(users.id, participants.partnerId))
      .leftJoin(
        collabPosts,
        and(eq(collabPosts.id, conversations.postId), ne(collabPosts.status, 'hidden')),
      )
      .leftJoinLateral(last, sql`true`)
      .where(which)
  return { select, last }
}

type Row = Awaited<ReturnType<ReturnType<typeof conversationsOf>['select']>>[number]

const toConversation = ({ last, ...row }: Row) => ({
  ...row,
  last: last && { ...last, sentAt: last.sentAt.toISOString() },
})

export async function findConversation(db: Db, userId: string, id: string) {
  const [row] = await conversationsOf(db, userId).select(isSideOf(id, userId))
  return row && toConversation(row)
}

/** Those in which something has been said, the latest first. */
export async function readInbox(db: Db, userId: string, cursor: Cursor | null) {
  const { select, last } = conversationsOf(db, userId)
  const rows = await select(
    and(
      eq(participants.userId, userId),
      isNotNull(last.sentAt),
      not(hasBlocked(userId, participants.partnerId)),
      olderThan(cursor, last.sentAt, participants.conversationId),
    ),
  )
    .orderBy(desc(last.sentAt), desc(participants.conversationId))
    .limit(PAGE_PROBE)
  return rows.map(toConversation)
}
