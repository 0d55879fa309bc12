// An event as its organiser gives it: the one contract of the form, the routes and the import.
import { z } from 'zod'
import { dayOf } from '../day'
import { LIMITS } from '../limits'
import type { PriceRange } from '../price'
import { hasEnded, isTooFarAhead, type Repeat, spansOf } from '../schedule'
import { CATEGORIES, VENUE_TYPES } from '../vocabulary'
import { dayField, idField, oneOf, orBlank, priceField, requiredText } from './fields'
import { pinFaults, placeFields } from './place'
import {
  acrossFields,
  type Faults,
  momentField,
  oneLine,
  paragraphsField,
  typedLinkField,
  uploadField,
} from './typed-fields'

const eventFields = z.object({
  title: oneLine(requiredText(LIMITS.titleLength)),
  category: oneOf(CATEGORIES),
  venueType: orBlank(oneOf(VENUE_TYPES)).transform((type) => type ?? 'other'),
  startAt: momentField,
  endAt: momentField,
  ...placeFields,
  priceMin: orBlank(priceField),
  priceMax: orBlank(priceField),
  ticketUrl: orBlank(typedLinkField),
  description: paragraphsField(LIMITS.eventDescriptionLength),
  posterUrl: orBlank(uploadField),
  /** No other status can be asked for: cancelling and hiding are actions of their own. */
  status: oneOf(['draft', 'published']).default('draft'),
})

const repeatFields = z.object({
  alsoOn: z.array(dayField).max(LIMITS.datesPerRepeat, 'too_many_dates').default([]),
  repeatWeeklyUntil: orBlank(dayField),
})

type Values = Record<string, unknown>

function timeFaults({ startAt, endAt, status }: Values, now: Date): Faults {
  if (!(startAt instanceof Date)) return {}
  if (isTooFarAhead(startAt, now)) return { startAt: 'too_far_ahead' }
  if (!(endAt instanceof Date)) return {}
  if (endAt <= startAt) return { endAt: 'end_before_start' }
  return status === 'published' && hasEnded({ endAt }, now) ? { endAt: 'already_ended' } : {}
}

const priceFaults = ({ priceMin, priceMax }: Values): Faults =>
  typeof priceMin === 'number' && typeof priceMax === 'number' && priceMin > priceMax
    ? { priceMax: 'price_order' }
    : {}

const eventFaults = (values: Values, now: Date): Faults => ({
  ...timeFaults(values, now),
  ...priceFaults(values),
  ...pinFaults(values),
})

function repeatFaults({ startAt, endAt, ...values }: Values, now: Date): Faults {
  const repeat: Repeat | undefined = repeatFields.safeParse(values).data
  if (!repeat || !(startAt instanceof Date) || !(endAt instanceof Date)) return {}
  const first = dayOf(startAt)
  if (repeat.alsoOn.some((day) => day < first)) return { alsoOn: 'before_first_date' }
  const until = repeat.repeatWeeklyUntil
  if (until && until < first) return { repeatWeeklyUntil: 'before_first_date' }
  const field = until ? 'repeatWeeklyUntil' : 'alsoOn'
  const later = spansOf({ startAt, endAt, ...repeat }).slice(1)
  if (later.length >= LIMITS.datesPerRepeat) return { [field]: 'too_many_dates' }
  return later.some((span) => isTooFarAhead(span.startAt, now)) ? { [field]: 'too_far_ahead' } : {}
}

const withBothPrices = <T extends PriceRange>(event: T): T => ({
  ...event,
  priceMin: event.priceMin ?? event.priceMax,
  priceMax: event.priceMax ?? event.priceMin,
})

/** One event on one date. */
export const eventInput = (now: Date) =>
  eventFields.check(acrossFields((values) => eventFaults(values, now))).transform(withBothPrices)
export type EventInput = z.output<ReturnType<typeof eventInput>>

/** A new event, perhaps on several dates. Sent again with the same `id`, it is not made twice. */
export const newEventInput = (now: Date) =>
  eventFields
    .extend({ ...repeatFields.shape, id: orBlank(idField), businessId: idField })
    .check(
      acrossFields((values) => ({ ...eventFaults(values, now), ...repeatFaults(values, now) })),
    )
    .transform(withBothPrices)
export type NewEventInput = z.output<ReturnType<typeof newEventInput>>
