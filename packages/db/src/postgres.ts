import { once } from 'node:events'
import { connect, Socket } from 'node:net'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { DRIZZLE_OPTIONS, type Driver, type Listener, MIGRATIONS, socketPathIn } from './driver'
import { OperatorError } from './operator-error'

const MIGRATION_LOCK = 20_270_109
const RECONNECT_AFTER_MS = 500

// A dropped connection also fails its queries, which is where the fault is reported.
const ignoreDrop = () => {}

async function migrateOneAtATime(config: pg.ClientConfig) {
  let client: pg.Client
  try {
    client = new pg.Client(config).on('error', ignoreDrop)
    await client.connect()
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new OperatorError(`Cannot connect to the database in DATABASE_URL: ${message || code}`)
  }
  try {
    // Any other takes the migrations, and then fails on the first town with an accent.
    const [{ server_encoding }] = (await client.query('show server_encoding')).rows
    if (server_encoding !== 'UTF8')
      throw new Error(`its encoding is ${server_encoding}. Create it with UTF8.`)
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle(client), MIGRATIONS)
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error
    throw new OperatorError(`Cannot set up the database in DATABASE_URL: ${message}`)
  } finally {
    await client.end()
  }
}

/** Listens on a connection of its own, which it makes again whenever it drops. */
async function keepListening(config: pg.ClientConfig, channel: string, listener: Listener) {
  let stopped = false
  let client: pg.Client

  const reconnectSoon = () =>
    setTimeout(() => stopped || connect().catch(reconnectSoon), RECONNECT_AFTER_MS).unref()

  async function connect() {
    client = new pg.Client(config).on('error', ignoreDrop)
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''))
    await client.connect()
    await client.query(`listen ${pg.escapeIdentifier(channel)}`)
    client.once('end', () => {
      if (stopped) return
      listener.onLive(false)
      reconnectSoon()
    })
    listener.onLive(true)
  }

  await connect()
  return () => {
    stopped = true
    return client.end()
  }
}

/** Without `patienceMs`, a query may take as long as it needs. */
export async function connectToPostgres(url: string, patienceMs = 0): Promise<Driver> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  }
  await migrateOneAtATime(config)
  return pooled(config, patienceMs)
}

/** The embedded database of the server that holds `folder`, or null when none does. */
export async function borrowEmbedded(folder: string): Promise<Driver | null> {
  const path = socketPathIn(folder)
  const probe = connect(path)
  const answers = await once(probe, 'connect').then(
    () => true,
    () => false,
  )
  probe.destroy()
  if (!answers) return null
  // pg would derive the file's name from a port number.
  const stream = () => {
    const socket = new Socket()
    return Object.assign(socket, { connect: () => Socket.prototype.connect.call(socket, path) })
  }
  return pooled({ stream, user: 'nearby', ssl: false })
}

// Drizzle never returns a connection that drops at `begin`, and ten of those would empty the pool.
function discard(client: pg.PoolClient, error: Error) {
  const { release } = client
  client.release = ignoreDrop
  try {
    release(error)
  } catch {
    // It was idle, so the pool removes it by itself.
  }
}

// Not pg's `query_timeout`, after which a connection returns to the pool in mid-transaction.
function dropWhenSilent(pool: pg.Pool, patienceMs: number) {
  const socketOf = (client: pg.PoolClient) => client.connection.stream as Socket
  pool.on('connect', (client) => socketOf(client).on('timeout', () => socketOf(client).destroy()))
  pool.on('acquire', (client) => socketOf(client).setTimeout(patienceMs))
  pool.on('release', (_, client) => socketOf(client).setTimeout(0))
}

function pooled(config: pg.ClientConfig, patienceMs = 0): Driver {
  const pool = new pg.Pool(config).on('error', ignoreDrop)
  pool.on('connect', (client) => client.on('error', (error) => discard(client, error)))
  dropWhenSilent(pool, patienceMs)
  const stops: (() => Promise<void>)[] = [() => pool.end()]
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    async listen(channel, listener) {
      stops.push(await keepListening(config, channel, listener))
    },
    async close() {
      await Promise.all(stops.map((stop) => stop()))
    },
  }
}
