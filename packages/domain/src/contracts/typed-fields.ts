// Fields that organisers type into a form or a spreadsheet.
import { z } from 'zod'
import { readMoment } from '../typed-time'
import { freeText, linkField, orBlank } from './fields'

const tidied = <T extends z.ZodType>(field: T, tidy: (text: string) => string) =>
  z.preprocess((value) => (typeof value === 'string' ? tidy(value.normalize()) : value), field)

export const oneLine = <T extends z.ZodType>(field: T) =>
  tidied(field, (text) => text.replace(/\s+/g, ' '))

export const paragraphsField = (maxLength: number) =>
  orBlank(tidied(freeText(maxLength), (text) => text.replace(/\r\n?/g, '\n'))).transform(
    (text) => text ?? '',
  )

/** A link, where `www.example.it` means `https://www.example.it`. */
export const typedLinkField = tidied(linkField, (text) =>
  /^\s*[\w-]+(\.[\w-]+)*\.[a-z]{2,}([/?#]|\s*$)/i.test(text) ? `https://${text.trim()}` : text,
)

/** The `url` that an upload was given. */
export const uploadField = z.templateLiteral(['/images/', z.uuid()], 'unknown_image')

export const momentField = z
  .string({ error: ({ input }) => (input == null ? 'required' : 'invalid_time') })
  .transform((text, context) => {
    const moment = text.trim() ? readMoment(text) : 'required'
    if (moment instanceof Date) return moment
    context.addIssue({ code: 'custom', message: moment })
    return z.NEVER
  })

/** A code for each field at fault. */
export type Faults = Record<string, string>

/**
 * Checks fields against each other even while others are wrong, so that a form shows every fault
 * at once. The rules therefore get values of any type.
 */
export const acrossFields = (rules: (values: Record<string, unknown>) => Faults) =>
  z.superRefine(
    (values: Record<string, unknown>, context) => {
      for (const [field, message] of Object.entries(rules(values)))
        context.addIssue({ code: 'custom', path: [field], message })
    },
    { when: ({ value }) => typeof value === 'object' && value !== null },
  )

/** The body of a PATCH: any fields. They are checked together with the stored ones. */
export const patchInput = z.record(z.string(), z.unknown())
