import { z } from 'zod'
import { LIMITS } from '../limits'
import { orBlank, requiredText } from './fields'

export type ChatMessage = {
  id: string
  /** Its place in the room. Unlike `sentAt`, no two messages share one. */
  seq: number
  /** Null once the author has deleted their account. */
  authorId: string | null
  authorName: string
  text: string
  sentAt: string
}

export type ChatPage = {
  /** Oldest first. */
  messages: ChatMessage[]
  /** Every hidden message of the room, whether in this page's span or not. */
  hiddenIds: string[]
  /** Whether more follow in the direction asked for: newer with `after`, else older. */
  more: boolean
  readOnly: boolean
}

/** A message that a moderator restores is sent again, as it was. */
export type RoomFrame = ({ type: 'message' } & ChatMessage) | { type: 'hidden'; id: string }

export type ServerFrame =
  | RoomFrame
  | { type: 'ready' | 'pong' }
  | { type: 'posted'; nonce: string }
  | { type: 'error'; code: string }

export const messageText = requiredText(LIMITS.messageLength)

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('post'),
    text: messageText,
    nonce: z
      .string()
      .regex(/^[\w-]{1,64}$/)
      .optional(),
  }),
])

export type ClientFrame = z.output<typeof clientFrame>

const messageId = z.uuid('invalid_cursor')

const sentAtField = z.iso
  .datetime({ offset: true, error: 'invalid_cursor' })
  .refine((instant) => instant >= '1970' && instant < '2200', 'invalid_cursor')
  .transform((instant) => new Date(instant))

export const historyQuery = z
  .object({
    /** A message's id, an instant, or `start`. Only an id tells apart messages of one instant. */
    after: orBlank(z.union([messageId, z.literal('start'), sentAtField], 'invalid_cursor')),
    before: orBlank(messageId),
  })
  .refine(({ after, before }) => !(after && before), { path: ['before'], error: 'invalid' })

export type HistoryQuery = z.output<typeof historyQuery>
