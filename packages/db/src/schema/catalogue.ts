import {
  BUSINESS_KINDS,
  CATEGORIES,
  EVENT_STATUSES,
  PRECISIONS,
  VENUE_TYPES,
} from '@nearby/domain/vocabulary'
import { type SQL, sql } from 'drizzle-orm'
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { instant, randomId } from './columns'
import { images } from './images'

const place = () => ({
  address: text().notNull(),
  city: text().notNull(),
  province: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  precision: text({ enum: PRECISIONS }).notNull(),
})

const optionalImage = () => uuid().references(() => images.id, { onDelete: 'set null' })

export const businesses = pgTable(
  'businesses',
  {
    id: randomId(),
    /** Null for an imported business that nobody has claimed. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    kind: text({ enum: BUSINESS_KINDS }).notNull(),
    logoId: optionalImage(),
    description: text().notNull().default(''),
    phone: text(),
    email: text(),
    website: text(),
    social: text(),
    ...place(),
    /** How a later import finds this row again. */
    importKey: text().unique(),
    example: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.logoId).where(sql`${table.logoId} is not null`),
    index('businesses_by_place').using('gist', sql`point(${table.lng}, ${table.lat})`),
  ],
)

/** A town's name without case, accents, spaces or punctuation. */
export const townKey = (name: SQL) =>
  sql`regexp_replace(lower(normalize(${name}, nfd)), '[^a-z0-9]', '', 'g')`

export const events = pgTable(
  'events',
  {
    id: randomId(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    venueType: text({ enum: VENUE_TYPES }).notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    ...place(),
    cityKey: text().generatedAlwaysAs(townKey(sql`city`)),
    priceMinCents: integer(),
    priceMaxCents: integer(),
    ticketUrl: text(),
    description: text().notNull().default(''),
    posterId: optionalImage(),
    status: text({ enum: EVENT_STATUSES }).notNull(),
    /** How a later import finds this row again. */
    importKey: text().unique(),
    /** Set once its owner has edited the event; imports then leave it alone. */
    editedByOwner: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  (table) => [
    // `events_by_time_and_place` is in the migrations alone, since Drizzle cannot say INCLUDE.
    // Search reads a page in order from one of these for each category and venue type.
    ...Object.entries({
      events_by_kind: [table.category],
      events_by_province_and_kind: [table.province, table.category],
      events_by_city_and_kind: [table.cityKey, table.category],
    } as const).map(([name, [first, ...leading]]) =>
      index(name)
        .on(
          first,
          ...leading,
          table.venueType,
          table.startAt,
          table.id,
          table.priceMinCents,
          table.priceMaxCents,
        )
        .where(sql`${table.status} = 'published'`),
    ),
    index('events_by_price')
      .on(table.priceMaxCents)
      .where(sql`${table.status} = 'published' and ${table.priceMaxCents} is not null`),
    index('events_by_business_and_end')
      .on(table.businessId, table.category, table.endAt)
      .where(sql`${table.status} = 'published'`),
    index().on(table.businessId, table.startAt, table.id),
    index().on(table.posterId).where(sql`${table.posterId} is not null`),
    check('events_end_after_start', sql`${table.endAt} > ${table.startAt}`),
    check(
      'events_price_range',
      sql`0 <= ${table.priceMinCents} and ${table.priceMinCents} <= ${table.priceMaxCents}`,
    ),
  ],
)
