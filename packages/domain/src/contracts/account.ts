import { z } from 'zod'
import { LIMITS } from '../limits'
import type { ReminderLeadMin, UserRole } from '../vocabulary'
import { emailField, requiredText } from './fields'

/** The signed-in user, as only they see themselves. */
export type Member = {
  id: string
  displayName: string
  email: string
  role: UserRole
  reminderLeadMin: ReminderLeadMin
  createdAt: string
}

export type SignedIn = { token: string; user: Member }

const newPasswordField = z
  .string('required')
  .min(LIMITS.passwordMinLength, 'password_too_short')
  .max(LIMITS.passwordMaxLength, 'too_long')

export const registration = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: requiredText(LIMITS.displayNameLength),
  acceptedTerms: z.boolean('terms_required').refine(Boolean, 'terms_required'),
})

export const credentials = z.object({
  email: emailField,
  password: z.string('required').min(1, 'required').max(LIMITS.passwordMaxLength, 'too_long'),
})
