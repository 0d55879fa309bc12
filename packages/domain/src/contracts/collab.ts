import { z } from 'zod'
import { type Day, dayOf, type Instant, shiftDay } from '../day'
import { LIMITS } from '../limits'
import {
  COLLAB_ROLES,
  COLLAB_TYPES,
  type CollabRole,
  type CollabStatus,
  type CollabType,
} from '../vocabulary'
import type { ChatMessage } from './chat'
import { cursorField } from './cursor'
import { dayField, oneOf, orBlank, provinceField, requiredText } from './fields'

export type CollabPost = {
  id: string
  authorId: string
  authorName: string
  type: CollabType
  role: CollabRole
  province: string
  text: string
  date: Day | null
  /** A post reads as closed once its date has passed. */
  status: CollabStatus
  createdAt: string
}

export type BoardPage = { posts: CollabPost[]; nextCursor: string | null }

export const postInput = (now: () => Instant) =>
  z.object({
    type: oneOf(COLLAB_TYPES),
    role: oneOf(COLLAB_ROLES),
    province: provinceField,
    text: requiredText(LIMITS.postLength),
    date: orBlank(
      dayField
        .refine((day) => day >= dayOf(now()), 'date_past')
        .refine((day) => day <= shiftDay(dayOf(now()), LIMITS.daysAhead), 'too_far_ahead'),
    ),
  })

export type PostInput = z.output<ReturnType<typeof postInput>>

export const pageQuery = z.object({ cursor: orBlank(cursorField) })

export const boardQuery = pageQuery.extend({
  type: orBlank(oneOf(COLLAB_TYPES)),
  role: orBlank(oneOf(COLLAB_ROLES)),
  province: orBlank(provinceField),
  /** The caller's own posts only. */
  mine: orBlank(z.stringbool('invalid')),
})

export type Conversation = {
  id: string
  /** Null once they have deleted their account. */
  partnerId: string | null
  partnerName: string
  /** The post that was last answered, while it can be opened. */
  post: Pick<CollabPost, 'id' | 'type' | 'role' | 'province'> | null
  last: Pick<ChatMessage, 'authorId' | 'text' | 'sentAt'> | null
  unread: number
}

export type InboxPage = { conversations: Conversation[]; nextCursor: string | null }

export const readMark = z.object({ seq: z.int32('invalid').min(0, 'invalid') })
