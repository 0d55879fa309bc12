import { type Db, sendSignal } from '@nearby/db'
import { messages, users } from '@nearby/db/schema'
import type { Room } from '@nearby/domain/chat'
import { MINUTE_MS } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { and, eq, gt, isNull, max } from 'drizzle-orm'
import type { Services } from '../services'
import { accessTo, inRoom, roomColumn, takeTurn } from './rooms'

type Post = { room: Room; authorId: string; text: string; nonce?: string | undefined }

export type PostRefusal = 'signed_out' | 'not_found' | 'closed' | 'rate'

/** Call it in a transaction. Rooms take one post at a time, so a lower `seq` never commits later. */
export async function appendMessage(tx: Db, { room, ...post }: Post, now: () => Date) {
  await takeTurn(tx, room.id)
  const [last] = await tx
    .select({ seq: max(messages.seq) })
    .from(messages)
    .where(inRoom(room))
  const stamp = { id: crypto.randomUUID(), seq: (last?.seq ?? 0) + 1, sentAt: now() }
  await tx.insert(messages).values({ ...roomColumn(room), ...post, ...stamp })
  return stamp
}

/** Stores a message and announces it to every server, or says why not. */
export const postMessage = ({ db, now }: Services, post: Post): Promise<PostRefusal | null> =>
  db.transaction(async (tx) => {
    const { room, authorId, text, nonce } = post
    // The lock makes one member's posts count one after another, whichever sockets they came by.
    const [author] = await tx
      .select({ name: users.displayName })
      .from(users)
      .where(and(eq(users.id, authorId), isNull(users.suspendedAt)))
      .for('no key update')
    if (!author) return 'signed_out'

    const countOwn = (which: ReturnType<typeof eq>) =>
      tx.$count(messages, and(eq(messages.authorId, authorId), which))
    if (nonce && (await countOwn(eq(messages.nonce, nonce)))) return null
    const access = await accessTo(tx, room, authorId, now())
    if (!access) return 'not_found'
    if (access.readOnly) return 'closed'
    const minuteAgo = new Date(now().getTime() - MINUTE_MS)
    if ((await countOwn(gt(messages.sentAt, minuteAgo))) >= LIMITS.messagesPerMinute) return 'rate'

    const { id, seq, sentAt } = await appendMessage(tx, post, now)
    const message = {
      id,
      seq,
      authorId,
      authorName: author.name,
      text,
      sentAt: sentAt.toISOString(),
    }
    await sendSignal(tx, 'chat', { roomId: room.id, frame: { type: 'message', ...message } })
    return null
  })
