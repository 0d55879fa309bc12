import { IMAGE_KINDS, IMAGE_SIZES } from '@nearby/domain/vocabulary'
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { bytes, instant, randomId } from './columns'

export const images = pgTable(
  'images',
  {
    id: randomId(),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: IMAGE_KINDS }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    color: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
)

export const imageFiles = pgTable(
  'image_files',
  {
    imageId: uuid()
      .notNull()
      .references(() => images.id, { onDelete: 'cascade' }),
    size: text({ enum: IMAGE_SIZES }).notNull(),
    data: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.imageId, table.size] })],
)
