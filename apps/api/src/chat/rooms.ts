import type { Db } from '@nearby/db'
import { events, messages, participants, users } from '@nearby/db/schema'
import { isChatClosed, type Room } from '@nearby/domain/chat'
import { and, eq, sql } from 'drizzle-orm'
import { isPublic } from '../events/conditions'
import { blockBetween } from '../moderation/blocks'

const ROOM_KEYS = { event: 'eventId', conversation: 'conversationId' } as const

export const inRoom = ({ kind, id }: Room) => eq(messages[ROOM_KEYS[kind]], id)

export const roomColumn = ({ kind, id }: Room) => ({ [ROOM_KEYS[kind]]: id })

export const roomIdOfMessage = sql<string>`coalesce(${messages.eventId}, ${messages.conversationId})`

export const isSideOf = (conversationId: string, userId: string) =>
  and(eq(participants.conversationId, conversationId), eq(participants.userId, userId))

/** What this member may do in the room, or null where they may not even read. */
export async function accessTo(
  db: Db,
  room: Room,
  userId: string,
  now: Date,
): Promise<{ readOnly: boolean } | null> {
  if (room.kind === 'event') {
    const [event] = await db
      .select({ endAt: events.endAt })
      .from(events)
      .where(and(eq(events.id, room.id), isPublic))
    return event ? { readOnly: isChatClosed(event, now) } : null
  }
  const [side] = await db
    .select({
      readOnly: sql<boolean>`${users.id} is null or ${users.suspendedAt} is not null or ${blockBetween(userId, users.id)}`,
    })
    .from(participants)
    .leftJoin(users, eq(users.id, participants.partnerId))
    .where(isSideOf(room.id, userId))
  return side ?? null
}

/** Makes other transactions that ask for this id wait, on every server, until this one ends. */
export const takeTurn = (tx: Db, id: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`)
