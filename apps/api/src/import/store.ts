// Writes imported events, a batch at a time.
import { type Db, insertMany } from '@nearby/db'
import { businesses, events } from '@nearby/db/schema'
import { hasEnded } from '@nearby/domain/schedule'
import type { BusinessKind } from '@nearby/domain/vocabulary'
import { type Column, eq, getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { isPublished } from '../events/conditions'
import { asProposed, type StoredFields } from '../events/stored-fields'
import { placeOf } from '../organisers/placing'
import type { ImportedEvent } from './read-row'

export type Outcome = 'added' | 'updated' | 'unchanged' | 'kept' | 'ended'

const isAnyOf = (column: Column, keys: string[]) => sql`${column} = any(${sql.param(keys)}::text[])`

function kindOf({ category, venueType }: StoredFields): BusinessKind {
  if (category === 'festival') return 'festival_committee'
  return venueType === 'club' || venueType === 'bar' ? venueType : 'organiser'
}

async function findEarlier(db: Db, batch: ImportedEvent[]) {
  const keys = batch.map(({ importKey }) => importKey)
  const rows = await db
    .select({
      ...getTableColumns(events),
      ownerId: businesses.ownerId,
      organiserKey: businesses.importKey,
    })
    .from(events)
    .innerJoin(businesses, eq(businesses.id, events.businessId))
    .where(isAnyOf(events.importKey, keys))
  return new Map(rows.map((row) => [row.importKey, row]))
}

type Earlier = NonNullable<ReturnType<Awaited<ReturnType<typeof findEarlier>>['get']>>

function outcomeOf(
  { fields, organiser }: ImportedEvent,
  earlier: Earlier | undefined,
  now: Date,
): Outcome {
  // A correction into the past still reaches an event that is listed as yet to come.
  if (hasEnded(fields, now) && (!earlier || hasEnded(earlier, now))) return 'ended'
  if (!earlier) return 'added'
  if (earlier.editedByOwner || earlier.status !== 'published') return 'kept'
  const sameOrganiser = earlier.ownerId !== null || earlier.organiserKey === organiser.importKey
  const same = (Object.keys(fields) as (keyof StoredFields)[]).every((name) =>
    Bun.deepEquals(fields[name], earlier[name]),
  )
  return same && sameOrganiser ? 'unchanged' : 'updated'
}

/** The ids of the rows' organisers by import key. A new one stands where its first event does. */
async function ensureBusinesses(db: Db, batch: ImportedEvent[], now: Date) {
  const firsts = new Map(batch.toReversed().map((event) => [event.organiser.importKey, event]))
  const find = async () => {
    const rows = await db
      .select({ id: businesses.id, importKey: businesses.importKey })
      .from(businesses)
      .where(isAnyOf(businesses.importKey, [...firsts.keys()]))
    return new Map(rows.map(({ importKey, id }) => [importKey, id]))
  }
  const known = await find()
  const missing = [...firsts.values()]
    .filter(({ organiser }) => !known.has(organiser.importKey))
    .map(({ organiser, fields }) => ({
      ...organiser,
      ...placeOf(fields),
      kind: kindOf(fields),
      createdAt: now,
    }))
  if (missing.length === 0) return known
  await db.execute(sql`${insertMany(businesses, missing)} on conflict do nothing`)
  return find()
}

async function write(
  db: Db,
  batch: ImportedEvent[],
  earlier: Map<string | null, Earlier>,
  now: Date,
) {
  // An event that has an owner stays theirs, whoever the file now names.
  const ownedBy = ({ importKey }: ImportedEvent) => {
    const before = earlier.get(importKey)
    return before?.ownerId ? before.businessId : undefined
  }
  const ids = await ensureBusinesses(
    db,
    batch.filter((event) => !ownedBy(event)),
    now,
  )
  const rows = batch.map((event) => ({
    ...event.fields,
    businessId: ownedBy(event) ?? ids.get(event.organiser.importKey) ?? '',
    importKey: event.importKey,
    status: 'published' as const,
    updatedAt: now,
  }))
  const changes = Object.entries(asProposed(rows[0] ?? {})).map(
    ([field, proposed]) => sql`${sql.identifier(toSnakeCase(field))} = ${proposed}`,
  )
  // Checked again here, for an owner or a moderator who acts while the import runs.
  await db.execute(sql`${insertMany(events, rows)}
    on conflict (import_key) do update set ${sql.join(changes, sql`, `)}
    where not ${events.editedByOwner} and ${isPublished}`)
}

/** Says what becomes of each event and, unless it is a dry run, makes it so. */
export async function storeBatch(
  db: Db,
  batch: ImportedEvent[],
  { now, dryRun }: { now: Date; dryRun: boolean },
): Promise<Outcome[]> {
  const earlier = await findEarlier(db, batch)
  const outcomes = batch.map((event) => outcomeOf(event, earlier.get(event.importKey), now))
  const changed = batch.filter((_, at) => outcomes[at] === 'added' || outcomes[at] === 'updated')
  if (!dryRun && changed.length > 0) await db.transaction((tx) => write(tx, changed, earlier, now))
  return outcomes
}
