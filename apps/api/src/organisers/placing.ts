// Decides where a business or an event is when its organiser saves it.
import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { Place, PlaceInput } from '@nearby/domain/contracts/place'
import { foldName } from '@nearby/domain/fold'
import { and, desc, eq } from 'drizzle-orm'
import { findTown } from '../gazetteer/find-town'
import { locate } from '../gazetteer/locate'
import { refusal } from '../http/refusal'

export const placeOf = ({ address, city, province, lat, lng, precision }: Place): Place => ({
  address,
  city,
  province,
  lat,
  lng,
  precision,
})

/** Tells the places that are at the typed address, however it is spelled. */
function atAddress(typed: PlaceInput): (place: Place) => boolean {
  const town = findTown(typed.city, typed.province)
  const known = 'city' in town ? town : null
  const province = known?.province ?? typed.province?.toUpperCase()
  return (place) =>
    foldName(place.address) === foldName(typed.address) &&
    place.province === (province ?? place.province) &&
    (foldName(place.city) === foldName(typed.city) ||
      // A locality is stored under its town's name. It finds a pin there, but not the town's centre.
      (place.city === known?.city && place.precision === 'exact'))
}

const pinsOf = (db: Db, businessId: string): Promise<Place[]> => {
  const { address, city, province, lat, lng, precision } = events
  return db
    .selectDistinctOn([address, city, province], { address, city, province, lat, lng, precision })
    .from(events)
    .where(and(eq(events.businessId, businessId), eq(precision, 'exact')))
    .orderBy(address, city, province, desc(events.updatedAt))
}

type Known = { business?: Place & { id: string }; current?: Place }

async function recall(db: Db, typed: PlaceInput, { business, current }: Known) {
  const isThere = atAddress(typed)
  const own = [current, business].filter((place) => place !== undefined).filter(isThere)
  const ownPin = own.find((place) => place.precision === 'exact')
  // Two events with only the town in common are not at one address.
  if (ownPin || !business || !typed.address) return ownPin ?? own[0]
  return (await pinsOf(db, business.id)).find(isThere) ?? own[0]
}

/**
 * The pin in the request; else where this business, or the thing being edited, already has that
 * address; else the centre of the town; else 422.
 */
export async function placeFor(db: Db, typed: PlaceInput, known: Known): Promise<Place> {
  const recalled = typed.lat === null ? await recall(db, typed, known) : undefined
  if (recalled) return { ...placeOf(recalled), address: typed.address }
  const place = locate(typed)
  if (!('error' in place)) return place
  const field = place.error === 'unknown_town' ? 'city' : 'province'
  throw refusal(422, 'unknown_address', { [field]: place.error })
}

/** A stored record with a PATCH laid over it. Its point is no pin, and a new town has its own province. */
export function patched(stored: Place, patch: Record<string, unknown>): Record<string, unknown> {
  const moved = 'city' in patch && patch.city !== stored.city
  return { ...stored, lat: null, lng: null, ...(moved && { province: null }), ...patch }
}
