export type Point = { lat: number; lng: number }
export type Box = { south: number; west: number; north: number; east: number }

/** How far Home looks from the user. */
export const RADIUS_KM = 50
export const EARTH_RADIUS_KM = 6371

const radians = (degrees: number): number => (degrees * Math.PI) / 180

export function haversineKm(a: Point, b: Point): number {
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, h)))
}

/** The distance as the app shows and sorts it: to 0.1 km. */
export const roundedKm = (a: Point, b: Point): number => Math.round(haversineKm(a, b) * 10) / 10

export const boxesOverlap = (a: Box, b: Box): boolean =>
  a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east
