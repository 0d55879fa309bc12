import type { EventInput } from '@nearby/domain/contracts/event-input'
import type { Place } from '@nearby/domain/contracts/place'
import { toCents } from '@nearby/domain/price'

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
