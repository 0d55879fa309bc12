import { join } from 'node:path'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

/**
 * The database or a transaction on it. Inside a transaction always use its own handle: on the
 * embedded database the outer one waits for that transaction and so never answers.
 */
export type Db = PgDatabase<PgQueryResultHKT>

export type Listener = {
  onPayload(payload: string): void
  /** Called with false when notifications may be missed, and with true once they flow again. */
  onLive(live: boolean): void
}

/** What the embedded database and PostgreSQL each provide, already migrated. */
export type Driver = {
  db: Db
  listen(channel: string, listener: Listener): Promise<void>
  close(): Promise<void>
}

export const clusterPathIn = (folder: string) => join(folder, 'database')
export const socketPathIn = (folder: string) => join(folder, 'socket')

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const
export const MIGRATIONS = { migrationsFolder: join(import.meta.dir, '../migrations') }
