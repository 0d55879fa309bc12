import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { ownedByUser } from './accounts'
import { events } from './catalogue'
import { instant } from './columns'

// A reminder's id is not stored here: reminders live on each device, under the event's id.
export const favourites = pgTable(
  'favourites',
  {
    userId: ownedByUser(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    savedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] }), index().on(table.eventId)],
)
