import type { Database } from '@nearby/db'
import { createLog } from '../log'
import { type RunningServer, startServer } from '../server'
import type { Settings } from '../settings'

/** Starts the server, prints its address, and closes everything on SIGINT or SIGTERM. */
export async function serveUntilStopped(
  database: Database,
  settings: Settings,
): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL)
  const server = await startServer({ database, settings, log, now: () => new Date() }).catch(
    async (error) => {
      await database.close()
      throw error
    },
  )
  // Bun's own report would print a failed query with its parameters.
  process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'))
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed')
    process.exit(1)
  })
  database.signals.onGap(() => {
    if (database.signals.isLive()) log.info('database connected')
    else log.warn('database connection lost')
  })
  new Promise((signalled) => process.on('SIGINT', signalled).on('SIGTERM', signalled)).then(
    async () => {
      log.info('stopping')
      await server.stop()
      await database.close()
      process.exit(0)
    },
  )
  console.log(`Nearby is running at ${server.url}`)
  return server
}
