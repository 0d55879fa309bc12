import { sendSignal } from '@nearby/db'
import { sessions, users } from '@nearby/db/schema'
import {
  credentials,
  passwordReset,
  registration,
  resetRequest,
  type SignedIn,
} from '@nearby/domain/contracts/account'
import { LIMITS } from '@nearby/domain/limits'
import { isAPIError } from 'better-auth/api'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { findMember } from '../accounts/members'
import { redeemResetLink } from '../accounts/reset-links'
import { resetMailer } from '../accounts/reset-mail'
import { clientAddress } from '../http/client-address'
import { readBody } from '../http/input'
import { countAttempt, forgetAttempts } from '../http/rate-limit'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function authRouter(services: Services) {
  const { auth, db, now } = services

  const mailResetLink = resetMailer(services)

  async function limit(key: string, perMinute: number) {
    if (!(await countAttempt(services, key, perMinute))) throw refusal(429, 'rate')
  }

  async function signedIn(userId: string, headers: Headers): Promise<SignedIn> {
    const user = await findMember(db, userId)
    const token = headers.get('set-auth-token')
    if (!user || !token) throw refusal(403, 'suspended')
    return { token, user }
  }

  return new Hono()
    .post('/register', async (c) => {
      const { email, password, displayName } = await readBody(c, registration)
      await limit(`register ${clientAddress(c)}`, LIMITS.registrationsPerMinute)
      const { headers, response } = await auth.api
        .signUpEmail({ body: { email, password, name: displayName }, returnHeaders: true })
        .catch(async (error) => {
          const taken = isAPIError(error) && (await db.$count(users, eq(users.email, email))) > 0
          throw taken ? refusal(409, 'email_taken', { email: 'email_taken' }) : error
        })
      await db.update(users).set({ termsAcceptedAt: now() }).where(eq(users.id, response.user.id))
      return c.json(await signedIn(response.user.id, headers), 201)
    })

    .post('/login', async (c) => {
      const body = await readBody(c, credentials)
      // Counted before the password is checked, so that parallel guesses cannot outrun the limit.
      const key = `login ${body.email}`
      await limit(key, LIMITS.failedSignInsPerMinute)
      const { headers, response } = await auth.api
        .signInEmail({ body, returnHeaders: true })
        .catch((error) => {
          throw isAPIError(error) && error.statusCode === 401
            ? refusal(401, 'wrong_credentials')
            : error
        })
      await forgetAttempts(services, key)
      return c.json(await signedIn(response.user.id, headers))
    })

    .post('/forgot-password', async (c) => {
      const request = await readBody(c, resetRequest)
      if (!mailResetLink) throw refusal(409, 'mail_unavailable')
      await limit(`forgot from ${clientAddress(c)}`, LIMITS.resetRequestsPerMinute)
      await limit(`forgot for ${request.email}`, 1)
      // Not awaited, so that neither the answer nor its delay tells whether the account exists.
      void mailResetLink(request)
      return c.body(null, 204)
    })

    .post('/reset-password', async (c) => {
      const email = await redeemResetLink(services, await readBody(c, passwordReset))
      if (!email) throw refusal(400, 'reset_link_invalid')
      await forgetAttempts(services, `login ${email}`)
      return c.body(null, 204)
    })

    .post('/logout', membersOnly(services), async (c) => {
      const { member, sessionId } = c.var
      await db.delete(sessions).where(eq(sessions.id, sessionId))
      await sendSignal(db, 'sessionsEnded', { userId: member.id, sessionId })
      return c.body(null, 204)
    })
}
