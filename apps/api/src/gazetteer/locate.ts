import type { Place, PlaceInput } from '@nearby/domain/contracts/place'
import { haversineKm, type Point } from '@nearby/domain/distance'
import { provinceAt } from '@nearby/domain/province-at'
import { findTown, type TownMiss } from './find-town'

// Rome, the largest town, reaches about 30 km from its centre; Lampedusa's islands lie 45 km apart.
const TOWN_REACH_KM = 50

/** The pin is the place. The gazetteer only spells its town, if it knows one of that name nearby. */
function atPin(pin: Point, { address, city, province }: PlaceInput): Place | TownMiss {
  const around = provinceAt(pin)?.code
  const typed = findTown(city, province)
  if (!around) return { error: 'unknown_town', candidates: [] }
  if ('error' in typed && typed.error === 'unknown_province') return typed
  const town = [typed, findTown(city, around)].find(
    (found) => 'city' in found && haversineKm(found, pin) <= TOWN_REACH_KM,
  )
  const named = town && 'city' in town ? town : { city, province: around }
  return { address, city: named.city, province: named.province, ...pin, precision: 'exact' }
}

/** Where an address is: at its pin if it has one, else at the centre of its town. */
export function locate(input: PlaceInput): Place | TownMiss {
  if (input.lat !== null && input.lng !== null)
    return atPin({ lat: input.lat, lng: input.lng }, input)
  const town = findTown(input.city, input.province)
  if ('error' in town) return town
  const { city, province, lat, lng } = town
  return { address: input.address, city, province, lat, lng, precision: 'town' }
}
