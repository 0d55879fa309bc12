import { COLLAB_ROLES, COLLAB_STATUSES, COLLAB_TYPES } from '@nearby/domain/vocabulary'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { ownedByUser, users } from './accounts'
import { events } from './catalogue'
import { instant, randomId } from './columns'

/** A column that turns null when its user deletes their account. */
const outlivesUser = () => uuid().references(() => users.id, { onDelete: 'set null' })

export const collabPosts = pgTable(
  'collab_posts',
  {
    id: randomId(),
    authorId: ownedByUser(),
    type: text({ enum: COLLAB_TYPES }).notNull(),
    role: text({ enum: COLLAB_ROLES }).notNull(),
    province: text().notNull(),
    text: text().notNull(),
    date: date(),
    status: text({ enum: COLLAB_STATUSES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.authorId),
    index().on(table.type, table.createdAt, table.id).where(sql`${table.status} = 'open'`),
    index().on(table.province, table.createdAt).where(sql`${table.status} = 'open'`),
  ],
)

/** Two members have one conversation. A trigger deletes it once both have left. */
export const conversations = pgTable(
  'conversations',
  {
    id: randomId(),
    /** The post that one of them last answered. */
    postId: uuid().references(() => collabPosts.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.postId)],
)

/** One member's side of a conversation. */
export const participants = pgTable(
  'participants',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    partnerId: outlivesUser(),
    /** The `seq` of the last message that this member has seen. */
    readSeq: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    unique('participants_one_conversation_a_pair').on(table.userId, table.partnerId),
    index().on(table.partnerId),
  ],
)

export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'cascade' }),
    /** Counts from 1 in each room, in the order of commits. */
    seq: integer().notNull(),
    authorId: outlivesUser(),
    text: text().notNull(),
    sentAt: instant().notNull(),
    hidden: boolean().notNull().default(false),
    /** Chosen by the sender's device, so that a post sent again after a drop is stored once. */
    nonce: text(),
  },
  (table) => [
    uniqueIndex().on(table.eventId, table.seq).where(sql`${table.eventId} is not null`),
    uniqueIndex()
      .on(table.conversationId, table.seq)
      .where(sql`${table.conversationId} is not null`),
    index().on(table.authorId, table.sentAt),
    uniqueIndex().on(table.authorId, table.nonce).where(sql`${table.nonce} is not null`),
    index('messages_hidden').on(table.eventId, table.conversationId).where(sql`${table.hidden}`),
    check('messages_in_one_room', sql`num_nonnulls(${table.eventId}, ${table.conversationId}) = 1`),
  ],
)
