import type { Context } from 'hono'
import { createMiddleware } from 'hono/factory'
import { matchedRoutes } from 'hono/route'
import type { Services } from '../services'

const SLOW_MS = 1000

/** The route's pattern, not the path: which event or member it was about stays out of the log. */
export const describeRequest = (c: Context) => ({
  method: c.req.method,
  route: matchedRoutes(c).find(({ path }) => !path.endsWith('*'))?.path ?? '/*',
})

export const logRequests = ({ log }: Services) =>
  createMiddleware(async (c, next) => {
    const began = performance.now()
    await next()
    const ms = Math.round(performance.now() - began)
    const level = ms >= SLOW_MS ? 'warn' : 'debug'
    if (log.isLevelEnabled(level))
      log[level]({ ...describeRequest(c), status: c.res.status, ms }, 'request')
  })
