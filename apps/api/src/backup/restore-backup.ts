import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import { type Db, insertJson, OperatorError, sendSignal } from '@nearby/db'
import { sql } from 'drizzle-orm'
import {
  columnsOf,
  FORMAT,
  type Header,
  holdsData,
  lastMigration,
  TABLE_NAMES,
  type TableStart,
} from './tables'

/** A file that is cut short or altered fails gzip's own check. */
async function* linesOf(path: string): AsyncGenerator<string> {
  const text = pipeline(createReadStream(path), createGunzip({ chunkSize: 1 << 20 }), () => {})
  let unfinished = ''
  try {
    for await (const chunk of text.setEncoding('utf8')) {
      const lines: string[] = chunk.split('\n')
      lines[0] = unfinished + lines[0]
      unfinished = lines.pop() ?? ''
      yield* lines
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException
    throw new OperatorError(
      syscall
        ? `Cannot read ${path}: ${message}`
        : `${path} is damaged, or is not a backup: ${message}.`,
    )
  }
}

/** Reads the whole file, so that a damaged one is refused before the database is touched. */
async function checkedHeader(path: string): Promise<Header> {
  let first: string | undefined
  for await (const line of linesOf(path)) first ??= line
  if (!first?.startsWith(`{"format":"${FORMAT}"`))
    throw new OperatorError(`${path} is not a backup.`)
  return JSON.parse(first)
}

async function inserterFor(tx: Db, { table, columns }: TableStart) {
  const known = TABLE_NAMES.includes(table)
    ? (await columnsOf(tx, table)).map(({ name }) => name)
    : []
  const gone = columns.find((column) => !known.includes(column))
  if (gone)
    throw new OperatorError(
      `This version has no ${table}.${gone}. Restore with the version that made the backup, then upgrade.`,
    )
  return async (rows: string) => void (await tx.execute(insertJson(table, columns, rows)))
}

/** Puts the backup in place of whatever the database holds: all of it, or nothing. */
export async function restoreBackup(
  db: Db,
  path: string,
  { replace }: { replace: boolean },
): Promise<void> {
  if ((await checkedHeader(path)).migratedTo > (await lastMigration(db)))
    throw new OperatorError(`${path} was made by a later version. Upgrade first.`)

  const tables = sql.join(
    TABLE_NAMES.map((name) => sql.identifier(name)),
    sql`, `,
  )
  await db.transaction(async (tx) => {
    // Running servers go on reading, and their writes wait.
    await tx.execute(sql`lock table ${tables} in exclusive mode`)
    if (!replace && (await holdsData(tx)))
      throw new OperatorError(
        'The database already holds data. Add --replace to overwrite all of it.',
      )
    for (const table of TABLE_NAMES.toReversed())
      await tx.execute(sql`delete from ${sql.identifier(table)}`)

    let insert: ((rows: string) => Promise<void>) | undefined
    for await (const line of linesOf(path)) {
      if (line.startsWith('{"table"')) insert = await inserterFor(tx, JSON.parse(line))
      else await insert?.(line)
    }
    await sendSignal(tx, 'restored', null)
  })
  await db.execute(sql`vacuum (analyze) ${tables}`)
}
