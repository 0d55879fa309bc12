import { createMiddleware } from 'hono/factory'
import type { Services } from '../services'

/** Holds a write's answer until the caches have heard of it, so that the very next read shows it. */
export const settleWrites = ({ signals }: Services) =>
  createMiddleware(async (c, next) => {
    await next()
    const isRead = c.req.method === 'GET' || c.req.method === 'HEAD'
    if (!isRead && c.res.ok) await signals.settled()
  })
