// Better Auth's four tables. `users` also carries this app's profile fields.
import type { ReminderLeadMin } from '@nearby/domain/vocabulary'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant, randomId } from './columns'

const timestamps = () => ({ createdAt: instant().notNull(), updatedAt: instant().notNull() })

export const users = pgTable('users', {
  id: randomId(),
  displayName: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  // The organiser role is not stored: it follows from owning a business.
  moderator: boolean().notNull().default(false),
  reminderLeadMin: integer().$type<ReminderLeadMin>().notNull().default(60),
  termsAcceptedAt: instant(),
  suspendedAt: instant(),
  ...timestamps(),
})

/** A column for rows that are deleted with their user. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    userId: ownedByUser(),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    // Better Auth needs these two columns. They are always null.
    ipAddress: text(),
    userAgent: text(),
    ...timestamps(),
  },
  (table) => [index().on(table.userId)],
)

export const accounts = pgTable(
  'accounts',
  {
    id: randomId(),
    userId: ownedByUser(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    ...timestamps(),
  },
  (table) => [index().on(table.userId)],
)

export const verifications = pgTable(
  'verifications',
  {
    id: randomId(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
    ...timestamps(),
  },
  (table) => [index().on(table.identifier)],
)
