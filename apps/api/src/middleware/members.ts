import type { Member } from '@nearby/domain/contracts/account'
import type { Context } from 'hono'
import { createMiddleware } from 'hono/factory'
import { findSession } from '../accounts/members'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

type WithMember = { Variables: { member: Member; sessionId: string } }

/** The request's session, or null for a guest or a token that is no longer good. */
function sessionOf(services: Services, c: Context) {
  const token = c.req.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1]
  return token ? findSession(services, token) : null
}

const guard = (admits: (member: Member) => boolean) => (services: Services) =>
  createMiddleware<WithMember>(async (c, next) => {
    const session = await sessionOf(services, c)
    if (!session) throw refusal(401, 'signed_out')
    if (!admits(session.member)) throw refusal(403, 'forbidden')
    c.set('member', session.member)
    c.set('sessionId', session.id)
    c.header('cache-control', 'no-store')
    await next()
  })

/** Routes behind these guards read `c.var.member`. */
export const membersOnly = guard(() => true)
export const moderatorsOnly = guard((member) => member.role === 'moderator')
