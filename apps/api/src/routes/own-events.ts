// What an organiser does with an event: draft → published → cancelled.
import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { Member } from '@nearby/domain/contracts/account'
import type { EventDetail } from '@nearby/domain/contracts/event'
import { eventInput, newEventInput } from '@nearby/domain/contracts/event-input'
import { patchInput } from '@nearby/domain/contracts/typed-fields'
import type { EventStatus } from '@nearby/domain/vocabulary'
import { eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { storedFields } from '../events/stored-fields'
import { checked, readBody, readId } from '../http/input'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import { createEvents } from '../organisers/create-events'
import { changeOwnEvent, ownBusiness, ownEvent, ownImageId } from '../organisers/ownership'
import { patched, placeFor } from '../organisers/placing'
import type { Services } from '../services'

function mustBe({ status }: EventDetail, ...allowed: EventStatus[]) {
  if (!allowed.includes(status)) throw refusal(409, `event_${status}`)
}

export function ownEventsRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)

  async function save(
    tx: Db,
    member: Member,
    id: string,
    set: Partial<typeof events.$inferInsert>,
  ) {
    await tx
      .update(events)
      .set({ ...set, updatedAt: now() })
      .where(eq(events.id, id))
    return ownEvent(tx, member, id)
  }

  return new Hono()
    .post('/', signedIn, async (c) => {
      const input = await readBody(c, newEventInput(now()))
      const { event, dates, isNew } = await db.transaction((tx) =>
        createEvents(tx, c.var.member, input, now()),
      )
      return c.json({ ...event, dates }, isNew ? 201 : 200)
    })

    .patch('/:id', signedIn, async (c) => {
      const { member } = c.var
      const id = readId(c)
      const patch = await readBody(c, patchInput)
      return changeOwnEvent(db, { member, id }, async (tx, event) => {
        mustBe(event, 'draft', 'published')
        const input = checked(eventInput(now()), patched(event, patch))
        // People may have saved a published event, so it is cancelled and never withdrawn.
        if (input.status === 'draft') mustBe(event, 'draft')
        const { businessId } = event
        const business = await ownBusiness(tx, member, businessId)
        const saved = await save(tx, member, id, {
          ...storedFields(input, await placeFor(tx, input, { business, current: event })),
          posterId: await ownImageId(tx, input.posterUrl, { member, kind: 'poster', businessId }),
          status: input.status,
          editedByOwner: true,
        })
        return c.json(saved)
      })
    })

    .post('/:id/publish', signedIn, (c) =>
      changeOwnEvent(db, { member: c.var.member, id: readId(c) }, async (tx, event) => {
        if (event.status === 'published') return c.json(event)
        mustBe(event, 'draft')
        checked(eventInput(now()), patched(event, { status: 'published' }))
        return c.json(await save(tx, c.var.member, event.id, { status: 'published' }))
      }),
    )

    .post('/:id/cancel', signedIn, (c) =>
      changeOwnEvent(db, { member: c.var.member, id: readId(c) }, async (tx, event) => {
        if (event.status === 'cancelled') return c.json(event)
        mustBe(event, 'published')
        return c.json(await save(tx, c.var.member, event.id, { status: 'cancelled' }))
      }),
    )

    .delete('/:id', signedIn, (c) =>
      changeOwnEvent(db, { member: c.var.member, id: readId(c) }, async (tx, event) => {
        mustBe(event, 'draft')
        await tx.delete(events).where(eq(events.id, event.id))
        return c.body(null, 204)
      }),
    )
}
