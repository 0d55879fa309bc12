// What an owner does with a business. Its public page is served elsewhere.
import type { Db } from '@nearby/db'
import { businesses, events } from '@nearby/db/schema'
import type { Member } from '@nearby/domain/contracts/account'
import {
  type BusinessInput,
  businessInput,
  type OwnBusiness,
} from '@nearby/domain/contracts/business-input'
import { ownEventsQuery, statisticsQuery } from '@nearby/domain/contracts/dashboard'
import type { EventPage } from '@nearby/domain/contracts/event'
import { patchInput } from '@nearby/domain/contracts/typed-fields'
import { dayOf } from '@nearby/domain/day'
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { selectSummaries } from '../events/columns'
import { BY_START, PAGE_PROBE, startsAfter, toPage } from '../events/paging'
import { checked, readBody, readId, readQuery } from '../http/input'
import { membersOnly } from '../middleware/members'
import { ownBusiness, ownImageId } from '../organisers/ownership'
import { patched, placeFor } from '../organisers/placing'
import { readStatistics } from '../organisers/statistics'
import type { Services } from '../services'

type Target = { member: Member; id: string; business?: OwnBusiness }

async function columnsFor(tx: Db, input: BusinessInput, { member, id, business }: Target) {
  const { name, kind, description, phone, email, website, social } = input
  const logoId = await ownImageId(tx, input.logoUrl, { member, kind: 'logo', businessId: id })
  const place = await placeFor(tx, input, { business })
  return { name, kind, description, phone, email, website, social, logoId, ...place }
}

/** Moving the pin of an address also moves the coming events that stood on it. */
async function carryPin(tx: Db, before: OwnBusiness, after: OwnBusiness, now: Date) {
  const { address, city, lat, lng, precision } = after
  const sameAddress = address === before.address && city === before.city
  if (!address || !sameAddress || (lat === before.lat && lng === before.lng)) return
  await tx
    .update(events)
    .set({ lat, lng, precision, editedByOwner: true, updatedAt: now })
    .where(
      and(
        eq(events.businessId, after.id),
        gt(events.endAt, now),
        eq(events.address, address),
        eq(events.lat, before.lat),
        eq(events.lng, before.lng),
      ),
    )
}

export function ownBusinessesRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)

  return new Hono()
    .post('/', signedIn, async (c) => {
      const { member } = c.var
      const input = await readBody(c, businessInput)
      const id = input.id ?? crypto.randomUUID()
      return db.transaction(async (tx) => {
        const columns = await columnsFor(tx, input, { member, id })
        const isNew = (await tx.$count(businesses, eq(businesses.id, id))) === 0
        await tx
          .insert(businesses)
          .values({ ...columns, id, ownerId: member.id, createdAt: now() })
          .onConflictDoUpdate({
            target: businesses.id,
            set: columns,
            setWhere: eq(businesses.ownerId, member.id),
          })
        return c.json(await ownBusiness(tx, member, id), isNew ? 201 : 200)
      })
    })

    .patch('/:id', signedIn, async (c) => {
      const { member } = c.var
      const id = readId(c)
      const patch = await readBody(c, patchInput)
      return db.transaction(async (tx) => {
        await tx
          .select({ id: businesses.id })
          .from(businesses)
          .where(eq(businesses.id, id))
          .for('no key update')
        const business = await ownBusiness(tx, member, id)
        const input = checked(businessInput, patched(business, patch))
        const columns = await columnsFor(tx, input, { member, id, business })
        await tx.update(businesses).set(columns).where(eq(businesses.id, id))
        const saved = await ownBusiness(tx, member, id)
        await carryPin(tx, business, saved, now())
        return c.json(saved)
      })
    })

    .get('/:id/events', signedIn, async (c) => {
      const { id } = await ownBusiness(db, c.var.member, readId(c))
      const { when, cursor } = readQuery(c, ownEventsQuery)
      const isPast = when === 'past'
      const startsBefore = cursor
        ? sql`(${events.startAt}, ${events.id}) < (${cursor.at.toISOString()}, ${cursor.id})`
        : undefined
      const rows = await selectSummaries(db)
        .where(
          and(
            eq(events.businessId, id),
            when ? (isPast ? lte : gt)(events.endAt, now()) : undefined,
            isPast ? startsBefore : startsAfter(cursor),
          ),
        )
        .orderBy(...(isPast ? BY_START.map(desc) : BY_START))
        .limit(PAGE_PROBE)
      return c.json(toPage(rows) satisfies EventPage)
    })

    .get('/:id/stats', signedIn, async (c) => {
      const { id: businessId } = await ownBusiness(db, c.var.member, readId(c))
      const query = readQuery(c, statisticsQuery)
      return c.json(await readStatistics(db, { ...query, businessId, today: dayOf(now()) }))
    })
}
