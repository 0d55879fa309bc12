import type { Room } from '@nearby/domain/chat'
import { historyQuery } from '@nearby/domain/contracts/chat'
import { idField } from '@nearby/domain/contracts/fields'
import { Hono } from 'hono'
import { z } from 'zod'
import { readHistory } from '../chat/history'
import type { SocketState } from '../chat/sockets'
import { readId, readQuery } from '../http/input'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

const roomQuery = z
  .object({ eventId: idField.optional(), conversationId: idField.optional() })
  .refine(({ eventId, conversationId }) => !eventId !== !conversationId, {
    path: ['eventId'],
    error: 'required',
  })
  .transform(
    ({ eventId, conversationId = '' }): Room => ({
      kind: eventId ? 'event' : 'conversation',
      id: (eventId ?? conversationId).toLowerCase(),
    }),
  )

export function chatRouter(services: Services) {
  const history = (kind: Room['kind']) =>
    new Hono().get('/:id/messages', membersOnly(services), async (c) => {
      const room = { kind, id: readId(c) }
      return c.json(await readHistory(services, room, c.var.member.id, readQuery(c, historyQuery)))
    })

  return new Hono<{ Bindings: Bun.Server<SocketState> }>()
    .route('/events', history('event'))
    .route('/conversations', history('conversation'))
    .get('/chat', (c) => {
      const data = { room: readQuery(c, roomQuery) }
      if (!c.env.upgrade(c.req.raw, { data })) throw refusal(426, 'websocket_only')
      return c.body(null)
    })
}
