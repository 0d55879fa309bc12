import { COLLAB_ROLES, COLLAB_STATUSES, COLLAB_TYPES } from '@nearby/domain/vocabulary'
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { ownedByUser, users } from './accounts'
import { events } from './catalogue'
import { instant, randomId } from './columns'

export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Null once the author has deleted their account. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    sentAt: instant().notNull(),
    hidden: boolean().notNull().default(false),
  },
  (table) => [index().on(table.eventId, table.sentAt), index().on(table.authorId)],
)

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
  (table) => [index().on(table.authorId)],
)
