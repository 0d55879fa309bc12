// State that every server on one database shares.
import { integer, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from './columns'

export const secrets = pgTable('secrets', { name: text().primaryKey(), value: text().notNull() })

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
})
