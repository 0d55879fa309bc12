import { type Database, OperatorError } from '@nearby/db'
import { LIMITS } from '@nearby/domain/limits'
import { createAuth } from './accounts/auth'
import { createApp } from './app'
import { type ChatSockets, chatSockets } from './chat/sockets'
import { drain } from './http/drain'
import { keepClearingImages } from './images/clear-unused'
import type { Log } from './log'
import { dayListRoutes } from './routes/day-list'
import type { Services } from './services'
import type { Settings } from './settings'

export type ServerOptions = { database: Database; settings: Settings; log: Log; now(): Date }
export type RunningServer = { url: string; services: Services; stop(): Promise<void> }

function listen(services: Services, chat: ChatSockets) {
  const { HOST, PORT } = services.settings
  const dayLists = dayListRoutes(services)
  const app = createApp(services, dayLists)
  try {
    return Bun.serve({
      hostname: HOST,
      port: PORT,
      development: false,
      reusePort: false,
      // Longer than proxies keep a connection idle, so that none reuses one just as it closes.
      idleTimeout: 130,
      maxRequestBodySize: 2 * LIMITS.imageBytes,
      fetch: (request, server) => dayLists.answerFromCache(request) ?? app.fetch(request, server),
      websocket: chat.handler,
    })
  } catch (error) {
    const cause =
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? 'the port is in use, or HOST is not an address of this machine. Set PORT to another.'
        : (error as Error).message
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT}: ${cause}`)
  }
}

/** Serves the API and the web app. The database stays the caller's to close. */
export async function startServer({
  database,
  settings,
  log,
  now,
}: ServerOptions): Promise<RunningServer> {
  const { db, signals } = database
  const services = { db, signals, settings, log, now, auth: await createAuth(db, settings) }
  // A backup brings the secret that signed its sessions.
  signals.on('restored', async () => Object.assign(services.auth, await createAuth(db, settings)))
  const chat = chatSockets(services)
  const server = listen(services, chat)
  const stopClearingImages = keepClearingImages(services)
  const stop = () => {
    stopClearingImages()
    chat.stop()
    return drain(server)
  }
  return { url: server.url.origin, services, stop }
}
