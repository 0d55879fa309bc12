import type { Database } from '@nearby/db'
import { createLog } from '../log'
import { type RunningServer, startServer } from '../server'
import type { Settings } from '../settings'

/** Starts the server, prints its address, and closes everything on SIGINT or SIGTERM. */
export async function serveUntilStopped(
  database: Database,
  settings: Settings,
): Promise<RunningServer> {
  const server = await startServer({ database, settings, log: createLog(), now: () => new Date() })
  new Promise((signalled) => process.on('SIGINT', signalled).on('SIGTERM', signalled)).then(
    async () => {
      await server.stop()
      await database.close()
      process.exit(0)
    },
  )
  console.log(`Nearby is running at ${server.url}`)
  return server
}
