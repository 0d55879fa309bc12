import { prepared } from '@nearby/db'
import { favourites, users } from '@nearby/db/schema'
import type { EventSummary } from '@nearby/domain/contracts/event'
import type { Favourites } from '@nearby/domain/favourites'
import { LIMITS } from '@nearby/domain/limits'
import { and, eq, ne, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { compress } from 'hono/compress'
import { findPublicSummaries } from '../events/public-event'
import { readId } from '../http/input'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

const savedBy = prepared('saved by', (db) =>
  db
    .select({ id: favourites.eventId })
    .from(favourites)
    .where(eq(favourites.userId, sql.placeholder('userId')))
    .orderBy(favourites.savedAt, favourites.eventId),
)

export function favouritesRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .get('/', signedIn, compress(), async (c) => {
      const own = await savedBy(db).execute({ userId: c.var.member.id })
      const saved = await findPublicSummaries(
        db,
        own.map(({ id }) => id),
      )
      const found = new Set(saved.map(({ id }) => id))
      const gone = own.filter(({ id }) => !found.has(id))
      return c.json({ events: saved, gone } satisfies Favourites)
    })

    .put('/:id', signedIn, async (c) => {
      const [userId, eventId] = [c.var.member.id, readId(c)]
      const [event] = await findPublicSummaries(db, [eventId])
      if (!event) throw refusal(404, 'not_found')
      await db.transaction(async (tx) => {
        // One save at a time for each member, so that the count holds.
        const [user] = await tx
          .select({ id: users.id })
          .from(users)
          .where(eq(users.id, userId))
          .for('no key update')
        if (!user) throw refusal(401, 'signed_out')
        const others = and(eq(favourites.userId, userId), ne(favourites.eventId, eventId))
        if ((await tx.$count(favourites, others)) >= LIMITS.favourites)
          throw refusal(409, 'too_many_favourites')
        await tx
          .insert(favourites)
          .values({ userId, eventId, savedAt: now() })
          .onConflictDoNothing()
      })
      return c.json(event satisfies EventSummary)
    })

    .delete('/:id', signedIn, async (c) => {
      await db
        .delete(favourites)
        .where(and(eq(favourites.userId, c.var.member.id), eq(favourites.eventId, readId(c))))
      return c.body(null, 204)
    })
}
