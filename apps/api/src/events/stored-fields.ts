import type { EventInput } from '@nearby/domain/contracts/event-input'
import type { Place } from '@nearby/domain/contracts/place'
import { toCents } from '@nearby/domain/price'
import { sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

/** The columns that an organiser's form and an imported row both fill. */
export const storedFields = (input: EventInput, place: Place) => ({
  title: input.title,
  category: input.category,
  venueType: input.venueType,
  startAt: input.startAt,
  endAt: input.endAt,
  ...place,
  priceMinCents: toCents(input.priceMin),
  priceMaxCents: toCents(input.priceMax),
  ticketUrl: input.ticketUrl,
  description: input.description,
})

export type StoredFields = ReturnType<typeof storedFields>

/** For an upsert: sets each of these fields to the value that the insert proposed. */
export const asProposed = (fields: object) =>
  Object.fromEntries(
    Object.keys(fields).map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  )
