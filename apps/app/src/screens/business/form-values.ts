// The forms' values as typed, and the request bodies that they make.
import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventDetail } from '@nearby/domain/contracts/event'
import type { Place } from '@nearby/domain/contracts/place'
import { type Day, dayOf, daysBetween, shiftDay, timeOf } from '@nearby/domain/day'
import { endsNextMorning } from '@nearby/domain/schedule'
import { readPoint, writePoint } from '@nearby/domain/typed-point'
import { readClock } from '@nearby/domain/typed-time'
import type { BusinessKind, Category, VenueType } from '@nearby/domain/vocabulary'

/** `pin` holds coordinates only where the organiser placed or pasted them. */
export type PlaceValues = { address: string; city: string; province: string | null; pin: string }

const placeValues = (place?: Place): PlaceValues => ({
  address: place?.address ?? '',
  city: place?.city ?? '',
  province: place?.province ?? null,
  pin: place?.precision === 'exact' ? writePoint(place) : '',
})

// Text that is no point goes on as it is, for the contract to refuse.
const pinBody = (pin: string) => readPoint(pin) ?? { lat: pin, lng: pin }

export const businessValues = (id: string, business?: OwnBusiness) => ({
  id,
  name: business?.name ?? '',
  kind: (business?.kind ?? null) as BusinessKind | null,
  logoUrl: business?.logoUrl ?? null,
  description: business?.description ?? '',
  phone: business?.phone ?? '',
  email: business?.email ?? '',
  website: business?.website ?? '',
  social: business?.social ?? '',
  ...placeValues(business),
})
export type BusinessValues = ReturnType<typeof businessValues>

export const businessBody = ({ pin, ...values }: BusinessValues) => ({ ...values, ...pinBody(pin) })

export type EventValues = PlaceValues & {
  id: string
  title: string
  category: Category
  venueType: VenueType
  startDay: Day
  /** The time alone, under the contract's name so that its faults show beside it. */
  startAt: string
  /** Null for the start's day, or the next morning where the end is in the small hours. */
  endDay: Day | null
  endAt: string
  alsoOn: Day[]
  repeatWeeklyUntil: Day | null
  priceMin: string
  priceMax: string
  ticketUrl: string
  description: string
  posterUrl: string | null
}

const USUAL: Record<BusinessKind, Pick<EventValues, 'category' | 'venueType'>> = {
  club: { category: 'nightlife', venueType: 'club' },
  bar: { category: 'nightlife', venueType: 'bar' },
  organiser: { category: 'nightlife', venueType: 'other' },
  festival_committee: { category: 'festival', venueType: 'square' },
}

export function endDayOf({
  startDay,
  startAt,
  endDay,
  endAt,
}: Pick<EventValues, 'startDay' | 'startAt' | 'endDay' | 'endAt'>): Day {
  const [from, to] = [readClock(startAt), readClock(endAt)]
  return endDay ?? shiftDay(startDay, from && to && endsNextMorning(from, to) ? 1 : 0)
}

export const blankEvent = (id: string, business: OwnBusiness, today: Day): EventValues => ({
  id,
  title: '',
  ...USUAL[business.kind],
  startDay: today,
  startAt: '',
  endDay: null,
  endAt: '',
  alsoOn: [],
  repeatWeeklyUntil: null,
  ...placeValues(business),
  priceMin: '',
  priceMax: '',
  ticketUrl: '',
  description: '',
  posterUrl: null,
})

const amountText = (euros: number | null) => euros?.toFixed(2).replace('.00', '') ?? ''

export function eventValues(event: EventDetail): EventValues {
  const { id, title, category, venueType, description, posterUrl } = event
  const times = {
    startDay: dayOf(event.startAt),
    startAt: timeOf(event.startAt),
    endAt: timeOf(event.endAt),
  }
  const endDay = dayOf(event.endAt)
  return {
    ...{ id, title, category, venueType, description, posterUrl, ...times, ...placeValues(event) },
    endDay: endDay === endDayOf({ ...times, endDay: null }) ? null : endDay,
    alsoOn: [],
    repeatWeeklyUntil: null,
    priceMin: amountText(event.priceMin),
    priceMax: event.priceMax === event.priceMin ? '' : amountText(event.priceMax),
    ticketUrl: event.ticketUrl ?? '',
  }
}

/** The end moves with the start, so that a three-day fair stays three days long. */
export const movedTo = ({ startDay, endDay }: EventValues, day: Day) => ({
  startDay: day,
  endDay: endDay && shiftDay(endDay, daysBetween(startDay, day)),
})

/** A copy falls on the same weekday, in the first later week that is not yet past. */
export function copiedEvent(id: string, event: EventDetail, today: Day): EventValues {
  const values = eventValues(event)
  const weeks = Math.max(1, Math.ceil(daysBetween(values.startDay, today) / 7))
  return { ...values, id, ...movedTo(values, shiftDay(values.startDay, 7 * weeks)) }
}

export function eventBody(values: EventValues) {
  const { pin, startDay, endDay: _, startAt, endAt, ...rest } = values
  return {
    ...rest,
    ...pinBody(pin),
    startAt: startAt.trim() && `${startDay} ${startAt}`,
    endAt: endAt.trim() && `${endDayOf(values)} ${endAt}`,
  }
}
