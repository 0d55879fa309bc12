import { z } from 'zod'
import { LIMITS } from '../limits'
import { REMINDER_LEADS_MIN, type ReminderLeadMin, type UserRole } from '../vocabulary'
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

const displayNameField = requiredText(LIMITS.displayNameLength)

export const registration = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
  acceptedTerms: z.boolean('terms_required').refine(Boolean, 'terms_required'),
})

export const credentials = z.object({
  email: emailField,
  password: z.string('required').min(1, 'required').max(LIMITS.passwordMaxLength, 'too_long'),
})

export const naming = z.object({ displayName: displayNameField })

export const profileChange = naming
  .extend({ reminderLeadMin: z.literal(REMINDER_LEADS_MIN, 'invalid') })
  .partial()

export const resetRequest = z.object({
  email: emailField,
  /** Of the e-mail. */
  language: z.enum(['en', 'it'], 'invalid').default('it'),
})

export const newPassword = z.object({ password: newPasswordField })

export const passwordReset = newPassword.extend({ token: requiredText(200) })

export type Registration = z.output<typeof registration>
export type Credentials = z.output<typeof credentials>
export type ProfileChange = z.output<typeof profileChange>
export type ResetRequest = z.output<typeof resetRequest>
export type PasswordReset = z.output<typeof passwordReset>
