// An organiser's private reads. They stand under /account because public paths ignore the token.
import { businesses } from '@nearby/db/schema'
import { placeQuery } from '@nearby/domain/contracts/dashboard'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { readId, readQuery } from '../http/input'
import { membersOnly } from '../middleware/members'
import { ownBusiness, ownEvent, selectOwnBusinesses } from '../organisers/ownership'
import { placeFor } from '../organisers/placing'
import type { Services } from '../services'

export function dashboardRouter(services: Services) {
  const { db } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .get('/businesses', signedIn, async (c) => {
      const owned = await selectOwnBusinesses(db)
        .where(eq(businesses.ownerId, c.var.member.id))
        .orderBy(businesses.createdAt, businesses.id)
      return c.json({ businesses: owned })
    })

    .get('/events/:id', signedIn, async (c) => c.json(await ownEvent(db, c.var.member, readId(c))))

    .get('/place', signedIn, async (c) => {
      const { businessId, ...typed } = readQuery(c, placeQuery)
      const business = businessId ? await ownBusiness(db, c.var.member, businessId) : undefined
      return c.json(await placeFor(db, { ...typed, lat: null, lng: null }, { business }))
    })
}
