// Where a business or an event is, as its organiser gives it.
import { z } from 'zod'
import type { Point } from '../distance'
import { LIMITS } from '../limits'
import { provinceAt } from '../province-at'
import type { Precision } from '../vocabulary'
import { freeText, orBlank, requiredText } from './fields'
import { type Faults, oneLine } from './typed-fields'

/** A place as it is stored: the town under its official name, and always a point. */
export type Place = Point & {
  address: string
  city: string
  province: string
  precision: Precision
}

const degreesField = z.preprocess(
  (value) => (typeof value === 'string' ? Number(value.replace(',', '.')) : value),
  z.number('invalid_coordinate').min(-180, 'invalid_coordinate').max(180, 'invalid_coordinate'),
)

/** `lat` and `lng` are a pin that someone placed. Without them the server looks up the town. */
export const placeFields = {
  address: orBlank(oneLine(freeText(LIMITS.addressLength))).transform((address) => address ?? ''),
  city: oneLine(requiredText(LIMITS.nameLength)),
  province: orBlank(oneLine(freeText(LIMITS.nameLength))),
  lat: orBlank(degreesField),
  lng: orBlank(degreesField),
}

export function pinFaults({ lat, lng }: { lat?: unknown; lng?: unknown }): Faults {
  if ((lat === null) !== (lng === null)) return { [lat === null ? 'lat' : 'lng']: 'half_a_pin' }
  const isPoint = typeof lat === 'number' && typeof lng === 'number'
  return isPoint && !provinceAt({ lat, lng }) ? { lat: 'outside_italy' } : {}
}

export type PlaceInput = z.output<z.ZodObject<typeof placeFields>>
