export const MAX_PRICE_EUR = 1000

export type PriceRange = { priceMin: number | null; priceMax: number | null }

export const toCents = (euros: number | null): number | null =>
  euros === null ? null : Math.round(euros * 100)

/** Reads a typed amount such as `7,50`, `7.50` or `€ 10`. NaN when it is not one. */
export function parseEuros(text: string): number {
  const amount = /^(?:€\s*)?(-?\d+(?:[.,]\d{1,2})?)(?:\s*(?:€|euro?))?$/i.exec(text.trim())?.[1]
  return amount === undefined ? Number.NaN : Number(amount.replace(',', '.'))
}

/** `Free`, `€10` or `€7.50–25`, in the given language's words and decimal mark. */
export function describePrice(
  { priceMin, priceMax }: PriceRange,
  language: { free: string; decimalMark: string },
): string {
  const min = priceMin ?? priceMax ?? 0
  const max = priceMax ?? min
  if (max === 0) return language.free
  const amount = (euros: number) =>
    Number.isInteger(euros) ? String(euros) : euros.toFixed(2).replace('.', language.decimalMark)
  return min === max ? `€${amount(min)}` : `€${amount(min)}–${amount(max)}`
}
