// Finds what a member owns, and refuses everything else.
import type { Db } from '@nearby/db'
import { businesses, events, images } from '@nearby/db/schema'
import type { Member } from '@nearby/domain/contracts/account'
import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventDetail } from '@nearby/domain/contracts/event'
import type { ImageKind } from '@nearby/domain/vocabulary'
import { and, eq, exists, or } from 'drizzle-orm'
import { imageUrl, isoInstant, selectDetails } from '../events/columns'
import { isPublic } from '../events/conditions'
import { refusal } from '../http/refusal'

export const selectOwnBusinesses = (db: Db) =>
  db
    .select({
      id: businesses.id,
      ownerId: businesses.ownerId,
      name: businesses.name,
      kind: businesses.kind,
      logoUrl: imageUrl(businesses.logoId),
      description: businesses.description,
      phone: businesses.phone,
      email: businesses.email,
      website: businesses.website,
      social: businesses.social,
      address: businesses.address,
      city: businesses.city,
      province: businesses.province,
      lat: businesses.lat,
      lng: businesses.lng,
      precision: businesses.precision,
      createdAt: isoInstant(businesses.createdAt),
    })
    .from(businesses)

export async function ownBusiness(db: Db, member: Member, id: string): Promise<OwnBusiness> {
  const [business] = await selectOwnBusinesses(db).where(eq(businesses.id, id))
  if (!business) throw refusal(404, 'not_found')
  if (business.ownerId !== member.id) throw refusal(403, 'forbidden')
  return business
}

/** Someone else's draft or hidden event is not found, as everywhere else. */
export async function ownEvent(db: Db, member: Member, id: string): Promise<EventDetail> {
  const isOwn = eq(businesses.ownerId, member.id)
  const [event] = await selectDetails(db).where(and(eq(events.id, id), isOwn))
  if (event) return event
  const isKnown = (await db.$count(events, and(eq(events.id, id), isPublic))) > 0
  throw isKnown ? refusal(403, 'forbidden') : refusal(404, 'not_found')
}

/** Runs `change` with the event locked, so that it cannot undo a cancellation or a moderator's act. */
export const changeOwnEvent = <T>(
  db: Db,
  { member, id }: { member: Member; id: string },
  change: (tx: Db, event: EventDetail) => Promise<T>,
): Promise<T> =>
  db.transaction(async (tx) => {
    await tx.select({ id: events.id }).from(events).where(eq(events.id, id)).for('no key update')
    return change(tx, await ownEvent(tx, member, id))
  })

/** The id of an image that the member uploaded as this kind, or that their business already shows. */
export async function ownImageId(
  db: Db,
  url: string | null,
  { member, kind, businessId }: { member: Member; kind: ImageKind; businessId: string },
): Promise<string | null> {
  if (url === null) return null
  const id = url.slice('/images/'.length)
  const [table, ofBusiness, shown] =
    kind === 'logo'
      ? [businesses, businesses.id, businesses.logoId]
      : [events, events.businessId, events.posterId]
  const alreadyShown = exists(
    db
      .select({ id: shown })
      .from(table)
      .where(and(eq(ofBusiness, businessId), eq(shown, id))),
  )
  const [image] = await db
    .select({ id: images.id })
    .from(images)
    .where(
      and(
        eq(images.id, id),
        eq(images.kind, kind),
        or(eq(images.ownerId, member.id), alreadyShown),
      ),
    )
    // Keeps the hourly clearing of unused uploads off it until it is attached.
    .for('key share')
  if (!image) throw refusal(400, 'invalid', { [`${kind}Url`]: 'unknown_image' })
  return image.id
}
