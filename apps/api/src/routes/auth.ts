import { sendSignal } from '@nearby/db'
import { sessions, users } from '@nearby/db/schema'
import { credentials, registration, type SignedIn } from '@nearby/domain/contracts/account'
import { LIMITS } from '@nearby/domain/limits'
import { isAPIError } from 'better-auth/api'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { findMember } from '../accounts/members'
import { clientAddress } from '../http/client-address'
import { readBody } from '../http/input'
import { countAttempt, forgetAttempts } from '../http/rate-limit'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function authRouter(services: Services) {
  const { auth, db, now } = services

  async function signedIn(userId: string, headers: Headers): Promise<SignedIn> {
    const user = await findMember(db, userId)
    const token = headers.get('set-auth-token')
    if (!user || !token) throw refusal(403, 'suspended')
    return { token, user }
  }

  return new Hono()
    .post('/register', async (c) => {
      const { email, password, displayName } = await readBody(c, registration)
      if (
        !(await countAttempt(
          services,
          `register ${clientAddress(c)}`,
          LIMITS.registrationsPerMinute,
        ))
      ) {
        throw refusal(429, 'rate')
      }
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
      if (!(await countAttempt(services, key, LIMITS.failedSignInsPerMinute)))
        throw refusal(429, 'rate')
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

    .post('/logout', membersOnly(services), async (c) => {
      const { member, sessionId } = c.var
      await db.delete(sessions).where(eq(sessions.id, sessionId))
      await sendSignal(db, 'sessionsEnded', { userId: member.id, sessionId })
      return c.body(null, 204)
    })
}
