// What can be reported: who may see each kind, and what hiding it means.
import { type Db, sendSignal } from '@nearby/db'
import { businesses, collabPosts, events, messages, participants, reports } from '@nearby/db/schema'
import type { Target } from '@nearby/domain/contracts/moderation'
import type { ReportTarget } from '@nearby/domain/vocabulary'
import { and, eq, exists, isNotNull, or, sql } from 'drizzle-orm'
import { selectMessages } from '../chat/history'
import { roomIdOfMessage } from '../chat/rooms'

type Kind = {
  column: 'messageId' | 'postId' | 'eventId'
  /** The item, unless this member could never have seen it. */
  find(tx: Db, id: string, userId: string): Promise<{ authorId: string | null; hidden: boolean }[]>
  hide(tx: Db, id: string, now: Date): Promise<unknown>
}

/** Changes whether a message shows, and tells its room. */
export async function setMessageHidden(tx: Db, id: string, hidden: boolean) {
  const [changed] = await tx
    .update(messages)
    .set({ hidden })
    .where(and(eq(messages.id, id), eq(messages.hidden, !hidden)))
    .returning({ roomId: roomIdOfMessage })
  if (!changed) return
  const [shown] = hidden ? [] : await selectMessages(tx).where(eq(messages.id, id))
  await sendSignal(tx, 'chat', {
    roomId: changed.roomId,
    frame: shown ? { type: 'message', ...shown } : { type: 'hidden', id },
  })
}

export const KINDS: Record<ReportTarget, Kind> = {
  message: {
    column: 'messageId',
    find(tx, id, userId) {
      const ownSide = tx
        .select()
        .from(participants)
        .where(
          and(
            eq(participants.conversationId, messages.conversationId),
            eq(participants.userId, userId),
          ),
        )
      return tx
        .select({ authorId: messages.authorId, hidden: messages.hidden })
        .from(messages)
        .where(and(eq(messages.id, id), or(isNotNull(messages.eventId), exists(ownSide))))
    },
    hide: (tx, id) => setMessageHidden(tx, id, true),
  },
  post: {
    column: 'postId',
    find: (tx, id) =>
      tx
        .select({
          authorId: collabPosts.authorId,
          hidden: sql<boolean>`${collabPosts.status} = 'hidden'`,
        })
        .from(collabPosts)
        .where(eq(collabPosts.id, id)),
    hide: (tx, id) =>
      tx.update(collabPosts).set({ status: 'hidden' }).where(eq(collabPosts.id, id)),
  },
  event: {
    column: 'eventId',
    find: (tx, id) =>
      tx
        .select({ authorId: businesses.ownerId, hidden: sql<boolean>`${events.status} = 'hidden'` })
        .from(events)
        .innerJoin(businesses, eq(businesses.id, events.businessId))
        .where(and(eq(events.id, id), sql`${events.status} <> 'draft'`)),
    async hide(tx, id, now) {
      await tx.update(events).set({ status: 'hidden', updatedAt: now }).where(eq(events.id, id))
      await sendSignal(tx, 'roomGone', { roomId: id })
    },
  },
}

export const isOpenReport = sql`${reports.status} = 'open'`

export const isOpenReportOf = ({ targetType, targetId }: Target) =>
  and(eq(reports[KINDS[targetType].column], targetId), isOpenReport)
