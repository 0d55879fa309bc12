import { messages, participants } from '@nearby/db/schema'
import {
  type Conversation,
  type InboxPage,
  pageQuery,
  readMark,
} from '@nearby/domain/contracts/collab'
import { max, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { inRoom, isSideOf } from '../chat/rooms'
import { findConversation, readInbox } from '../collab/conversations'
import { readBody, readId, readQuery } from '../http/input'
import { cutPage } from '../http/paging'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function conversationsRouter(services: Services) {
  const { db } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .get('/', signedIn, async (c) => {
      const rows = await readInbox(db, c.var.member.id, readQuery(c, pageQuery).cursor)
      const { page, nextCursor } = cutPage(rows, ({ last }) => last?.sentAt ?? '')
      return c.json({ conversations: page, nextCursor } satisfies InboxPage)
    })

    .get('/:id', signedIn, async (c) => {
      const conversation = await findConversation(db, c.var.member.id, readId(c))
      if (!conversation) throw refusal(404, 'not_found')
      return c.json(conversation satisfies Conversation)
    })

    .post('/:id/read', signedIn, async (c) => {
      const id = readId(c)
      const { seq } = await readBody(c, readMark)
      const newest = db
        .select({ seq: sql`coalesce(${max(messages.seq)}, 0)` })
        .from(messages)
        .where(inRoom({ kind: 'conversation', id }))
      const marked = await db
        .update(participants)
        .set({ readSeq: sql`greatest(${participants.readSeq}, least(${seq}, ${newest}))` })
        .where(isSideOf(id, c.var.member.id))
        .returning()
      if (marked.length === 0) throw refusal(404, 'not_found')
      return c.body(null, 204)
    })
}
