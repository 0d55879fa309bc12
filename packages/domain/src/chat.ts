import { DAY_MS, type Instant, toMs } from './day'

/** An event's chat, or a conversation between two members. */
export type Room = { kind: 'event' | 'conversation'; id: string }

/** The API's `authorName` once the author has deleted their account. */
export const DELETED_USER = 'Deleted user'

/** So many different members must report a message to hide it until it is reviewed. */
export const REPORTS_TO_HIDE = 3

/** An event's chat is read-only from 24 hours after its end. */
export const isChatClosed = ({ endAt }: { endAt: Instant }, now: Instant): boolean =>
  toMs(now) >= toMs(endAt) + DAY_MS

/** Why the server closed a socket. After any code but these two, a client connects again. */
export const FINAL_CLOSE = { signed_out: 4401, not_found: 4404 } as const
