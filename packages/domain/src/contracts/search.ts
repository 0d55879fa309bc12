// The filters of Search: the one contract of its form, its address and the route.
import { z } from 'zod'
import { LIMITS } from '../limits'
import { CATEGORIES, VENUE_TYPES } from '../vocabulary'
import { cursorField } from './cursor'
import { dayField, freeText, oneOf, orBlank, priceField, provinceField } from './fields'
import { acrossFields } from './typed-fields'

const venueTypesField = z
  .string()
  .transform((list) => [...new Set(list.split(',').map((type) => type.trim()))])
  .pipe(z.array(oneOf(VENUE_TYPES)))

const filters = {
  from: orBlank(dayField),
  to: orBlank(dayField),
  category: orBlank(oneOf(CATEGORIES)),
  province: orBlank(provinceField),
  city: orBlank(freeText(LIMITS.nameLength)),
  /** Any of several, separated by commas. */
  venueType: orBlank(venueTypesField),
  priceMin: orBlank(priceField),
  priceMax: orBlank(priceField),
  free: orBlank(z.stringbool('invalid')),
}

export type FilterName = keyof typeof filters
export const FILTER_NAMES = Object.keys(filters) as FilterName[]
/** The filters as they are typed, and as they stand in an address. */
export type TypedFilters = Partial<Record<FilterName, string>>

export const searchQuery = z.object({ ...filters, cursor: orBlank(cursorField) }).check(
  acrossFields(({ from, to, priceMin, priceMax }) => ({
    ...(typeof from === 'string' && typeof to === 'string' && to < from && { to: 'before_from' }),
    ...(typeof priceMin === 'number' &&
      typeof priceMax === 'number' &&
      priceMax < priceMin && { priceMax: 'below_minimum' }),
  })),
)
export type SearchQuery = z.output<typeof searchQuery>
