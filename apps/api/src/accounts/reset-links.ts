// One-use links that set a new password. Better Auth stores only a hash of each token.
import { randomBytes } from 'node:crypto'
import { sendSignal } from '@nearby/db'
import { verifications } from '@nearby/db/schema'
import type { PasswordReset } from '@nearby/domain/contracts/account'
import { HOUR_MS } from '@nearby/domain/day'
import { isAPIError } from 'better-auth/api'
import { eq, lt } from 'drizzle-orm'
import type { Services } from '../services'

type Keeper = Pick<Services, 'auth' | 'db'>

/** The name under which Better Auth's `resetPassword` looks a token up. */
const identifierOf = (token: string) => `reset-password:${token}`

export async function issueResetLink({ auth, db }: Keeper, userId: string, origin: string) {
  // Better Auth checks the expiry against the system's clock.
  const now = new Date()
  await db.delete(verifications).where(lt(verifications.expiresAt, now))
  const token = randomBytes(24).toString('base64url')
  await (await auth.$context).internalAdapter.createVerificationValue({
    identifier: identifierOf(token),
    value: userId,
    expiresAt: new Date(now.getTime() + HOUR_MS),
  })
  // A fragment reaches no server, so no proxy logs it.
  return `${origin}/reset-password#${token}`
}

/** Ends the member's sessions and their other links. Returns their e-mail, or null for a bad token. */
export async function redeemResetLink({ auth, db }: Keeper, { token, password }: PasswordReset) {
  const { internalAdapter } = await auth.$context
  const userId = (await internalAdapter.findVerificationValue(identifierOf(token)))?.value
  if (!userId) return null
  try {
    await auth.api.resetPassword({ body: { token, newPassword: password } })
  } catch (error) {
    if (isAPIError(error) && error.statusCode === 400) return null
    throw error
  }
  await db.delete(verifications).where(eq(verifications.value, userId))
  await sendSignal(db, 'sessionsEnded', { userId })
  return (await internalAdapter.findUserById(userId))?.email ?? null
}
