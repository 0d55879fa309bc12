import { customType, timestamp, uuid } from 'drizzle-orm/pg-core'

export const randomId = () => uuid().primaryKey().defaultRandom()

/** Milliseconds, as in JavaScript, so that a value read back compares equal to the stored one. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 })

export const bytes = customType<{ data: Uint8Array<ArrayBuffer> }>({ dataType: () => 'bytea' })
