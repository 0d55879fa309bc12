import type { EventDetail } from '@nearby/domain/contracts/event'
import { searchQuery } from '@nearby/domain/contracts/search'
import { Hono } from 'hono'
import { findPublicEvent } from '../events/public-event'
import { searchEvents } from '../events/search'
import { checked, readId } from '../http/input'
import { packJson, sendPacked } from '../http/packed-json'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

export const eventsRouter = ({ db, now }: Services) =>
  new Hono()
    .get('/search', async (c) => {
      const venueType = c.req.queries('venueType')?.join()
      const query = checked(searchQuery, { ...c.req.query(), venueType })
      return sendPacked(c.req.raw, packJson(await searchEvents(db, query, now())))
    })
    .get('/:id', async (c) => {
      const event = await findPublicEvent(db, readId(c))
      if (!event) throw refusal(404, 'not_found')
      return c.json(event satisfies EventDetail)
    })
