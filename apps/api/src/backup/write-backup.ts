import { createWriteStream, existsSync, renameSync, rmSync } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { type Db, OperatorError } from '@nearby/db'
import { sql } from 'drizzle-orm'
import {
  columnsOf,
  FORMAT,
  type Header,
  holdsData,
  lastMigration,
  rowsOf,
  TABLE_NAMES,
  type TableStart,
} from './tables'

const ROWS_A_LINE = 1000
const FILES_A_LINE = 10

/** Writes everything as it stands at one moment. Returns the number of rows. */
export async function writeBackup(db: Db, path: string): Promise<number> {
  if (existsSync(path))
    throw new OperatorError(`${path} already exists. Give the backup a new name.`)
  if (!(await holdsData(db)))
    throw new OperatorError('The database is empty. Check DATA_DIR or DATABASE_URL.')
  let count = 0

  async function* lines(tx: Db) {
    yield `${JSON.stringify({ format: FORMAT, migratedTo: await lastMigration(tx) } satisfies Header)}\n`
    for (const table of TABLE_NAMES) {
      const columns = await columnsOf(tx, table)
      yield `${JSON.stringify({ table, columns: columns.map(({ name }) => name) } satisfies TableStart)}\n`
      const batch = columns.some(({ type }) => type === 'bytea') ? FILES_A_LINE : ROWS_A_LINE
      // Rows stay text from one database to the other, so no value passes through JavaScript's types.
      await tx.execute(sql`declare dump no scroll cursor for
        select row_to_json(stored)::text as json from ${sql.identifier(table)} as stored`)
      for (;;) {
        const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${batch} from dump`))
        if (rows.length === 0) break
        count += rows.length
        yield `[${rows.map(({ json }) => json).join()}]\n`
      }
      await tx.execute(sql`close dump`)
    }
  }

  // Under its real name a backup is always whole. It holds password hashes, so only we may read it.
  const draft = `${path}.${process.pid}.partial`
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          lines(tx),
          createGzip({ level: 1 }),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    )
    renameSync(draft, path)
    return count
  } catch (error) {
    if (existsSync(draft)) rmSync(draft)
    const { syscall, message } = error as NodeJS.ErrnoException
    throw syscall ? new OperatorError(`Cannot write ${path}: ${message}`) : error
  }
}
