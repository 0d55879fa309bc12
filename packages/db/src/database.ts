import type { Db, Driver } from './driver'
import { listenForSignals, type Signals } from './signals'

export type Storage =
  { kind: 'memory' } | { kind: 'folder'; path: string } | { kind: 'postgres'; url: string }

export type Database = { db: Db; signals: Signals; close(): Promise<void> }

/** Twice what the app waits for an answer. A database that is silent for longer counts as down. */
const SERVER_PATIENCE_MS = 30_000

// Each is loaded on demand, so that a PostgreSQL server never pays for the embedded engine.
async function openDriver(storage: Storage, { serving }: { serving: boolean }): Promise<Driver> {
  if (storage.kind === 'postgres')
    return (await import('./postgres')).connectToPostgres(
      storage.url,
      serving ? SERVER_PATIENCE_MS : 0,
    )
  const folder = storage.kind === 'folder' ? storage.path : null
  return (await import('./embedded')).openEmbedded(folder, { lend: serving })
}

/** Opens the database for a server, creating and migrating it as needed. */
export async function openDatabase(storage: Storage): Promise<Database> {
  const driver = await openDriver(storage, { serving: true })
  return { db: driver.db, signals: await listenForSignals(driver), close: driver.close }
}

/** Opens the database for a command: through the server that holds it, if one does. */
export async function visitDatabase(storage: Storage): Promise<Omit<Database, 'signals'>> {
  const borrowed =
    storage.kind === 'folder' && (await (await import('./postgres')).borrowEmbedded(storage.path))
  return borrowed || openDriver(storage, { serving: false })
}
