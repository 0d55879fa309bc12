import { REPORT_STATUSES } from '@nearby/domain/vocabulary'
import { sql } from 'drizzle-orm'
import { check, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { ownedByUser } from './accounts'
import { events } from './catalogue'
import { instant, randomId } from './columns'
import { collabPosts, messages } from './community'

// The target has a column for each of its types, so that reports are deleted with what they name.
export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => collabPosts.id, { onDelete: 'cascade' }),
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    reporterId: ownedByUser(),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  ({ messageId, postId, eventId, reporterId, status, createdAt }) => [
    unique('reports_once_each').on(reporterId, messageId, postId, eventId).nullsNotDistinct(),
    index().on(messageId),
    index().on(postId),
    index().on(eventId),
    index().on(createdAt).where(sql`${status} = 'open'`),
    check('reports_one_target', sql`num_nonnulls(${messageId}, ${postId}, ${eventId}) = 1`),
  ],
)

export const blocks = pgTable(
  'blocks',
  { userId: ownedByUser(), blockedId: ownedByUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
)
