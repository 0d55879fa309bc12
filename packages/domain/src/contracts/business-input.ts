// A business as its owner gives it: the one contract of the form and the routes.
import { z } from 'zod'
import { LIMITS } from '../limits'
import { BUSINESS_KINDS, type BusinessKind } from '../vocabulary'
import { emailField, idField, oneOf, orBlank, requiredText } from './fields'
import { type Place, pinFaults, placeFields } from './place'
import { acrossFields, oneLine, paragraphsField, typedLinkField, uploadField } from './typed-fields'

const phoneField = oneLine(requiredText(30)).refine(
  (phone) => /^\(?\+?[\d\s()./-]+$/.test(phone) && /^\d{5,15}$/.test(phone.replace(/\D/g, '')),
  'invalid_phone',
)

/** Sent again with the same `id`, a new business is not made twice. */
export const businessInput = z
  .object({
    id: orBlank(idField),
    name: oneLine(requiredText(LIMITS.nameLength)),
    kind: oneOf(BUSINESS_KINDS),
    logoUrl: orBlank(uploadField),
    description: paragraphsField(LIMITS.businessDescriptionLength),
    phone: orBlank(phoneField),
    email: orBlank(emailField),
    website: orBlank(typedLinkField),
    social: orBlank(typedLinkField),
    ...placeFields,
  })
  .check(acrossFields(pinFaults))
export type BusinessInput = z.output<typeof businessInput>

/** A business as its owner sees it. */
export type OwnBusiness = Place & {
  id: string
  ownerId: string | null
  name: string
  kind: BusinessKind
  logoUrl: string | null
  description: string
  phone: string | null
  email: string | null
  website: string | null
  social: string | null
  createdAt: string
}
