import { events } from '@nearby/db/schema'
import type { EventDetail } from '@nearby/domain/contracts/event'
import { and, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { selectDetails } from '../events/columns'
import { isPublic } from '../events/conditions'
import { readId } from '../http/input'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

export const eventsRouter = ({ db }: Services) =>
  new Hono().get('/:id', async (c) => {
    const [event] = await selectDetails(db).where(and(eq(events.id, readId(c)), isPublic))
    if (!event) throw refusal(404, 'not_found')
    return c.json(event satisfies EventDetail)
  })
