// What a backup holds follows from the schema, so a new table needs no change here.
import type { Db } from '@nearby/db'
import * as schema from '@nearby/db/schema'
import { getTableName, is, type SQL, sql } from 'drizzle-orm'
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core'

/**
 * A backup is gzipped lines of JSON: this header, then for each table a `TableStart` and arrays of
 * its rows. `migratedTo` is the time stamp of the last migration.
 */
export type Header = { format: typeof FORMAT; migratedTo: number }
export type TableStart = { table: string; columns: string[] }
export const FORMAT = 'nearby-backup-1'

function parentsFirst(): PgTable[] {
  const ordered = new Set<PgTable>()
  function add(table: PgTable) {
    const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable)
    for (const parent of parents) if (parent !== table) add(parent)
    ordered.add(table)
  }
  for (const table of Object.values(schema)) if (is(table, PgTable)) add(table)
  return [...ordered]
}

/** Each after the tables that it refers to. */
export const TABLE_NAMES: string[] = parentsFirst().map(getTableName)

export const rowsOf = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows

export const columnsOf = (db: Db, table: string) =>
  rowsOf<{ name: string; type: string }>(
    db,
    sql`select column_name as name, data_type as type from information_schema.columns
      where table_schema = current_schema() and table_name = ${table} and is_generated = 'NEVER'`,
  )

export async function lastMigration(db: Db): Promise<number> {
  const query = sql`select max(created_at)::float8 as at from drizzle.__drizzle_migrations`
  return (await rowsOf<{ at: number }>(db, query))[0]?.at ?? 0
}

/** Whether anything is stored beyond what a server makes just by running. */
export async function holdsData(db: Db): Promise<boolean> {
  const ownState: string[] = [schema.secrets, schema.rateLimits].map(getTableName)
  for (const table of TABLE_NAMES.filter((name) => !ownState.includes(name)))
    if ((await rowsOf(db, sql`select 1 from ${sql.identifier(table)} limit 1`)).length > 0)
      return true
  return false
}
