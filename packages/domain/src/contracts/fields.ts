// Building blocks of the contracts. Every message is a code that the app translates.
import { z } from 'zod'
import { LIMITS } from '../limits'
import { MAX_PRICE_EUR, parseEuros } from '../price'
import { isProvince } from '../provinces'

const missingOrInvalid = {
  error: ({ input }: { input?: unknown }) =>
    input === undefined || input === null || input === '' ? 'required' : 'invalid',
}

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u

/** Trimmed text that may be empty. */
export const freeText = (maxLength: number) =>
  z
    .string(missingOrInvalid)
    .trim()
    .max(maxLength, 'too_long')
    .refine((text) => !UNSTORABLE.test(text), 'invalid')

export const requiredText = (maxLength: number) => freeText(maxLength).min(1, 'required')

export const oneOf = <const T extends readonly [string, ...string[]]>(values: T) =>
  z.enum(values, missingOrInvalid)

/** Makes a field optional: left out, null or blank, it reads as null. */
export const orBlank = <T extends z.ZodType>(field: T) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
      field.nullable(),
    )
    .default(null)

export const idField = z.uuid(missingOrInvalid)

export const dayField = z.iso
  .date({ error: ({ input }) => (input ? 'invalid_date' : 'required') })
  .refine((day) => day >= '2000' && day < '2200', 'invalid_date')

export const provinceField = z
  .string(missingOrInvalid)
  .trim()
  .toUpperCase()
  .min(1, 'required')
  .refine(isProvince, 'unknown_province')

export const emailField = requiredText(254).toLowerCase().pipe(z.email('invalid_email'))

export const linkField = requiredText(LIMITS.linkLength).pipe(
  z.url({ protocol: /^https?$/, error: 'invalid_link' }),
)

/** Euros, as a number or as typed (`7,50`). */
export const priceField = z.preprocess(
  (value) => (typeof value === 'string' ? parseEuros(value) : value),
  z.number('invalid_price').min(0, 'price_range').max(MAX_PRICE_EUR, 'price_range'),
)
