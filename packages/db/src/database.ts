import type { Db } from './driver'
import { listenForSignals, type Signals } from './signals'

export type Storage =
  { kind: 'memory' } | { kind: 'folder'; path: string } | { kind: 'postgres'; url: string }

export type Database = { db: Db; signals: Signals; close(): Promise<void> }

/** Opens the database, creating and migrating it as needed. */
export async function openDatabase(storage: Storage): Promise<Database> {
  // Loaded on demand, so that a PostgreSQL server never pays for the embedded engine.
  const driver =
    storage.kind === 'postgres'
      ? await (await import('./postgres')).connectToPostgres(storage.url)
      : await (await import('./embedded')).openEmbedded(
          storage.kind === 'folder' ? storage.path : null,
        )
  return { db: driver.db, signals: await listenForSignals(driver), close: driver.close }
}
