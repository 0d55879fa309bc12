import { z } from 'zod'
import { CATEGORIES } from '../vocabulary'
import { cursorField } from './cursor'
import { dayField, oneOf, orBlank, provinceField } from './fields'

export const dayListQuery = z.object({
  day: dayField,
  category: oneOf(CATEGORIES),
  province: orBlank(provinceField),
  /** Leaves out what has ended by then, so that all Italy does not open on pages of last night. */
  endsAfter: orBlank(z.iso.datetime('invalid_date').transform((iso) => new Date(iso))),
  cursor: orBlank(cursorField),
})
export type DayListQuery = z.output<typeof dayListQuery>
