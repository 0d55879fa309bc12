// Coordinates as maps apps put them on the clipboard.
import type { Point } from './distance'

const DEGREES = String.raw`(-?\d{1,3}[.,]\d+)°?\s*[NE]?`
const PAIR = new RegExp(String.raw`^\(?${DEGREES}(?:\s*[,;]\s*|\s+)${DEGREES}\)?$`, 'i')
const SEXAGESIMAL =
  /^(\d+)°\s*(\d+)['′]\s*([\d.]+)["″]\s*N[\s,]*(\d+)°\s*(\d+)['′]\s*([\d.]+)["″]\s*E$/i
// In a map's link the marked place comes before the centre of the view.
const IN_LINK = [/!3d(-?[\d.]+)!4d(-?[\d.]+)/, /[=@](-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i]

/** `44.06, 12.566`, `44,06 12,566`, `44°03'36"N 12°33'58"E` or a link that holds them; else null. */
export function readPoint(typed: string): Point | null {
  const text = typed.trim()
  const parts = [PAIR, SEXAGESIMAL, ...IN_LINK].map((form) => form.exec(text)).find(Boolean)
  if (!parts) return null
  const numbers = parts.slice(1).map((part) => Number(part.replace(',', '.')))
  const degrees = (units: number[]) => units.reduce((sum, unit, at) => sum + unit / 60 ** at, 0)
  const half = numbers.length / 2
  return { lat: degrees(numbers.slice(0, half)), lng: degrees(numbers.slice(half)) }
}

export const writePoint = ({ lat, lng }: Point): string => `${lat.toFixed(6)}, ${lng.toFixed(6)}`
