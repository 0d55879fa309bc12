// An event as the API tells it, computed in SQL so that a list needs no second pass.
import type { Db } from '@nearby/db'
import { businesses, events, images } from '@nearby/db/schema'
import { type Column, eq, type SQLWrapper, sql } from 'drizzle-orm'

export const isoInstant = (column: SQLWrapper) =>
  sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

export const imageUrl = (imageId: Column) => sql<string | null>`'/images/' || ${imageId}`

const euros = (cents: Column) => sql<number | null>`${cents} / 100::float8`

/** The fields of `EventSummary`. */
const summaryColumns = {
  id: events.id,
  businessId: events.businessId,
  businessName: businesses.name,
  title: events.title,
  category: events.category,
  venueType: events.venueType,
  startAt: isoInstant(events.startAt),
  endAt: isoInstant(events.endAt),
  address: events.address,
  city: events.city,
  province: events.province,
  lat: events.lat,
  lng: events.lng,
  precision: events.precision,
  priceMin: euros(events.priceMinCents),
  priceMax: euros(events.priceMaxCents),
  posterUrl: imageUrl(events.posterId),
  posterColor: images.color,
  status: events.status,
  example: businesses.example,
}

/** The fields of `EventDetail`. */
const detailColumns = {
  ...summaryColumns,
  description: events.description,
  ticketUrl: events.ticketUrl,
  updatedAt: isoInstant(events.updatedAt),
}

const ofItsBusiness = eq(businesses.id, events.businessId)
const ofItsPoster = eq(images.id, events.posterId)

export const selectSummaries = (db: Db) =>
  db
    .select(summaryColumns)
    .from(events)
    .innerJoin(businesses, ofItsBusiness)
    .leftJoin(images, ofItsPoster)

export const selectDetails = (db: Db) =>
  db
    .select(detailColumns)
    .from(events)
    .innerJoin(businesses, ofItsBusiness)
    .leftJoin(images, ofItsPoster)
