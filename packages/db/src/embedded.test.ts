import { afterAll, expect, test } from 'bun:test'
import { chownSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/pglite'
import { openDatabase, visitDatabase } from './database'
import { MIGRATIONS } from './driver'
import { tidy } from './embedded-upkeep'
import { secrets } from './schema'
import { sendSignal } from './signals'

const storage = { kind: 'folder', path: mkdtempSync(join(tmpdir(), 'nearby-')) }
const migrations = readMigrationFiles(MIGRATIONS)

const old = drizzle(await PGlite.create(join(storage.path, 'database')))
await old.dialect.migrate(migrations.slice(0, 1), old.session, MIGRATIONS)
await old.insert(secrets).values({ name: 'old', value: 'kept' })
await old.$client.close()

const { db, signals, close } = await openDatabase(storage)
afterAll(() => close().then(() => rmSync(storage.path, { recursive: true })))

test('a folder made by the first migration opens, upgraded and with its rows', async () => {
  expect(await db.select().from(secrets)).toEqual([{ name: 'old', value: 'kept' }])
  expect(await db.$count(sql`drizzle.__drizzle_migrations`)).toBe(migrations.length)
  expect((await db.execute(sql`show fsync`)).rows).toEqual([{ fsync: 'on' }])
  // A folder opens only under the major version that made it. Moving on needs a dump and a restore.
  const { dependencies } = await Bun.file(join(import.meta.dir, '../package.json')).json()
  expect(dependencies['@electric-sql/pglite']).toStartWith('0.6.')
})

test("a visitor's transaction is its own, and its signals reach the server", async () => {
  const visitor = await visitDatabase(storage)
  let heard = 0
  signals.on('restored', () => heard++)
  let ownWrite = null
  const failing = visitor.db.transaction(async (tx) => {
    await tx.insert(secrets).values({ name: 'visitor', value: 'x'.repeat(1_000_000) })
    ownWrite = db.insert(secrets).values({ name: 'server', value: '' }).execute()
    await sendSignal(tx, 'restored', null)
    await tx.execute(sql`select 1 / 0`)
  })
  expect((await failing.catch((error) => error)).cause.code).toBe('22012')
  await ownWrite
  await sendSignal(visitor.db, 'restored', null)
  expect((await visitor.db.select().from(secrets)).map(({ name }) => name)).toEqual([
    'old',
    'server',
  ])
  expect(heard).toBe(1)
  await visitor.close()
})

test.if(process.getuid() === 0)("root writes nothing into another user's database", async () => {
  const others = { kind: 'folder', path: join(storage.path, 'others') }
  mkdirSync(join(others.path, 'database'), { recursive: true })
  chownSync(join(others.path, 'database'), 1234, 1234)
  for (const open of [openDatabase, visitDatabase])
    await expect(open(others)).rejects.toThrow('belongs to user 1234')
  expect(readdirSync(others.path, { recursive: true })).toEqual(['database'])
})

test('upkeep analyses the tables that changed, and only those', async () => {
  await db.execute(sql`insert into rate_limits select n, 1, now() from generate_series(1, 500) n`)
  await tidy(db.$client)
  const { rows } = await db.execute(
    sql`select distinct tablename from pg_stats where schemaname = 'public'`,
  )
  expect(rows).toEqual([{ tablename: 'rate_limits' }])
})
