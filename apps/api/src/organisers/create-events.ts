import type { Db } from '@nearby/db'
import { events } from '@nearby/db/schema'
import type { Member } from '@nearby/domain/contracts/account'
import type { NewEventInput } from '@nearby/domain/contracts/event-input'
import { LIMITS } from '@nearby/domain/limits'
import { spansOf } from '@nearby/domain/schedule'
import type { EventStatus } from '@nearby/domain/vocabulary'
import { and, eq, inArray, isNull, not } from 'drizzle-orm'
import { asProposed, storedFields } from '../events/stored-fields'
import { refusal } from '../http/refusal'
import { ownBusiness, ownEvent, ownImageId } from './ownership'
import { placeFor } from './placing'

const idOfDate = (firstId: string, at: number) =>
  at === 0 ? firstId : Bun.randomUUIDv5(String(at), firstId)

const untouchedIn = (businessId: string) =>
  and(eq(events.businessId, businessId), not(events.editedByOwner), isNull(events.importKey))

/** Withdraws the dates that an earlier try had and this one has not. */
async function dropDates(tx: Db, firstId: string, businessId: string, kept: number, now: Date) {
  const ids = Array.from({ length: LIMITS.datesPerRepeat }, (_, at) => idOfDate(firstId, at))
  const dropped = (status: EventStatus) =>
    and(inArray(events.id, ids.slice(kept)), untouchedIn(businessId), eq(events.status, status))
  await tx.delete(events).where(dropped('draft'))
  await tx.update(events).set({ status: 'cancelled', updatedAt: now }).where(dropped('published'))
}

/**
 * Makes an event for each date. The later dates' ids follow from the first one's, so a request that
 * is sent again meets its own rows, and brings them up to date unless they have changed since.
 */
export async function createEvents(tx: Db, member: Member, input: NewEventInput, now: Date) {
  const business = await ownBusiness(tx, member, input.businessId)
  const businessId = business.id
  const id = input.id?.toLowerCase() ?? crypto.randomUUID()
  const [earlier] = await tx
    .select({ businessId: events.businessId })
    .from(events)
    .where(eq(events.id, id))
  if (earlier && earlier.businessId !== businessId) throw refusal(409, 'id_taken')

  const fields = {
    ...storedFields(input, await placeFor(tx, input, { business })),
    posterId: await ownImageId(tx, input.posterUrl, { member, kind: 'poster', businessId }),
    status: input.status,
    updatedAt: now,
  }
  const rows = spansOf(input).map((span, at) => ({
    ...fields,
    ...span,
    businessId,
    id: idOfDate(id, at),
  }))
  await tx
    .insert(events)
    .values(rows)
    .onConflictDoUpdate({
      target: events.id,
      set: asProposed(fields),
      setWhere: and(untouchedIn(businessId), inArray(events.status, ['draft', input.status])),
    })
  if (earlier) await dropDates(tx, id, businessId, rows.length, now)
  return { event: await ownEvent(tx, member, id), dates: rows.length, isNew: !earlier }
}
