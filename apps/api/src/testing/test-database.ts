import { type Database, type Db, openDatabase, type Storage } from '@nearby/db'
import * as schema from '@nearby/db/schema'
import { SQL } from 'bun'
import { is, sql } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'

/** Set to a PostgreSQL server's address, it moves the tests from the embedded database to that. */
const { TEST_DATABASE_URL } = process.env

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(serverUrl: string, encoding = 'UTF8') {
  const name = `nearby_test_${crypto.randomUUID().replaceAll('-', '')}`
  const run = async (statement: string) => {
    await using admin = new SQL(serverUrl, { max: 1 })
    await admin.unsafe(statement)
  }
  await run(`create database ${name} encoding '${encoding}' template template0`)
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href
  return { url, drop: () => run(`drop database ${name} with (force)`) }
}

export async function openTestDatabase(): Promise<Database> {
  const postgres = TEST_DATABASE_URL ? await createPostgresDatabase(TEST_DATABASE_URL) : null
  const storage: Storage = postgres ? { kind: 'postgres', url: postgres.url } : { kind: 'memory' }
  const database = await openDatabase(storage)
  return { ...database, close: () => database.close().then(postgres?.drop) }
}

/** Deletes row by row, since `truncate` would not fire the triggers that clear the caches. */
export async function emptyTables(db: Db): Promise<void> {
  for (const table of Object.values(schema)) {
    if (is(table, PgTable) && table !== schema.secrets) await db.execute(sql`delete from ${table}`)
  }
}
