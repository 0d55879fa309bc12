// Businesses as everyone sees them: the map's pins and the venue page.
import { businesses, events } from '@nearby/db/schema'
import { pinsQuery, type Venue, type VenuePin, venueQuery } from '@nearby/domain/contracts/venue'
import { provinceOf } from '@nearby/domain/provinces'
import type { BusinessKind, Category } from '@nearby/domain/vocabulary'
import { and, eq, gt, inArray, or, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { imageUrl, selectSummaries } from '../events/columns'
import { isPublished, liesIn } from '../events/conditions'
import { BY_START, PAGE_PROBE, startsAfter, toPage } from '../events/paging'
import { readId, readQuery } from '../http/input'
import { packJson, sendPacked } from '../http/packed-json'
import { refusal } from '../http/refusal'
import type { Services } from '../services'

const { id, name, kind, address, city, province, lat, lng, precision } = businesses
const { description, phone, email, website, social, example } = businesses
const logoUrl = imageUrl(businesses.logoId)
const pinColumns = { id, name, kind, logoUrl, address, city, province, lat, lng, precision }
const venueColumns = { ...pinColumns, description, phone, email, website, social, example }

const USUAL_KINDS: Record<Category, BusinessKind[]> = {
  nightlife: ['club', 'bar'],
  festival: ['festival_committee'],
}

export function venuesRouter({ db, now }: Services) {
  const isComing = () => and(isPublished, gt(events.endAt, now()))

  // Not EXISTS, which the planner may answer by reading every event in Italy.
  const comingEvent = (category: Category) =>
    sql`(select 1 from ${events} where ${and(eq(events.businessId, id), eq(events.category, category), isComing())} limit 1)`

  /** By its kind or by a coming event. An organiser with none could be either, so it is both. */
  const belongsTo = (category: Category) =>
    or(
      inArray(kind, USUAL_KINDS[category]),
      sql`${comingEvent(category)} is not null`,
      and(
        eq(kind, 'organiser'),
        sql`${comingEvent(category === 'festival' ? 'nightlife' : 'festival')} is null`,
      ),
    )

  return new Hono()
    .get('/', async (c) => {
      const query = readQuery(c, pinsQuery)
      const pins: VenuePin[] = await db
        .select(pinColumns)
        .from(businesses)
        .where(and(liesIn(businesses, provinceOf(query.province).area), belongsTo(query.category)))
        .orderBy(id)
      return sendPacked(c.req.raw, packJson({ businesses: pins }))
    })

    .get('/:id', async (c) => {
      const wanted = readId(c)
      const { cursor } = readQuery(c, venueQuery)
      const [[venue], coming] = await Promise.all([
        db.select(venueColumns).from(businesses).where(eq(id, wanted)),
        selectSummaries(db)
          .where(and(eq(events.businessId, wanted), isComing(), startsAfter(cursor)))
          .orderBy(...BY_START)
          .limit(PAGE_PROBE),
      ])
      if (!venue) throw refusal(404, 'not_found')
      return sendPacked(c.req.raw, packJson({ ...venue, ...toPage(coming) } satisfies Venue))
    })
}
