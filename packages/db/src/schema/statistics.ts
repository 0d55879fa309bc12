import { STAT_KINDS } from '@nearby/domain/vocabulary'
import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { businesses, events } from './catalogue'

/** Actions are kept only as daily counts: no user, device, position or time of day. */
export const statCounts = pgTable(
  'stat_counts',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    kind: text({ enum: STAT_KINDS }).notNull(),
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    count: integer().notNull(),
  },
  (table) => [
    unique('stat_counts_key')
      .on(table.businessId, table.day, table.kind, table.eventId)
      .nullsNotDistinct(),
    index().on(table.eventId, table.day),
  ],
)
