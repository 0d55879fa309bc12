import { sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

export const healthRouter = ({ db }: Services) =>
  new Hono().get('/', async (c) => {
    await db.execute(sql`select 1`).catch(() => {
      throw refusal(503, 'database_unavailable')
    })
    return c.json({ ok: true })
  })
