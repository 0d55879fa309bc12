// What the API says about an event. Types only, so that Home loads no validation code.
import type { Category, EventStatus, Precision, VenueType } from '../vocabulary'

/** All that a card needs. Instants are ISO strings, `endAt` is exclusive, prices are in euros. */
export type EventSummary = {
  id: string
  businessId: string
  businessName: string
  title: string
  category: Category
  venueType: VenueType
  startAt: string
  endAt: string
  address: string
  city: string
  province: string
  lat: number
  lng: number
  precision: Precision
  priceMin: number | null
  priceMax: number | null
  /** A path on the server. Adding `/row` or `/card` gives the smaller sizes. */
  posterUrl: string | null
  /** The poster's average colour, shown until it loads. */
  posterColor: string | null
  status: EventStatus
  /** Invented by `nearby demo`. */
  example: boolean
}

export type EventDetail = EventSummary & {
  description: string
  ticketUrl: string | null
  updatedAt: string
}

export type EventPage = { events: EventSummary[]; nextCursor: string | null }

/** One province's whole area, or a page of all Italy with the size of the whole list. */
export type DayList = { events: EventSummary[]; total?: number; nextCursor?: string | null }
