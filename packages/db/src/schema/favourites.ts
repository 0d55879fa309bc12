import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { ownedByUser } from './accounts'
import { instant } from './columns'

// A reminder's id is not stored here: reminders live on each device, under the event's id.
export const favourites = pgTable(
  'favourites',
  {
    userId: ownedByUser(),
    /** No foreign key: the row outlives a deleted event, so that its member is told. */
    eventId: uuid().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] })],
)
