// A throwaway PostgreSQL server on a free loopback port, for tests and benchmarks.
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql'

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')))
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address())
  await once(server.close(), 'close')
  return port
}

/** @param {string} programs The result of `findPostgres`. */
export async function startPrivatePostgres(programs) {
  const folder = mkdtempSync(join(tmpdir(), 'nearby-postgres-'))
  const [data, passwordFile] = [join(folder, 'data'), join(folder, 'password')]
  const [password, port] = [randomUUID(), await freePort()]
  writeFileSync(passwordFile, password)

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0
  if (isRoot) execFileSync('chown', ['-R', 'nobody', folder])
  /** @type {(program: string, ...args: string[]) => void} */
  const run = (program, ...args) => {
    const path = join(programs, program)
    const options = { cwd: folder, stdio: /** @type {const} */ ('pipe') }
    if (isRoot) execFileSync('/sbin/runuser', ['-u', 'nobody', '--', path, ...args], options)
    else execFileSync(path, args, options)
  }

  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`
  const start = () => run('pg_ctl', 'start', '-D', data, '-l', join(folder, 'log'), '-o', settings)
  const stop = () => run('pg_ctl', 'stop', '-D', data, '-m', 'fast')
  const access = ['-U', 'postgres', '-A', 'scram-sha-256', `--pwfile=${passwordFile}`]
  run('initdb', '-D', data, ...access, '-E', 'UTF8', '--no-locale', '--no-sync')
  start()
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(join(data, 'postmaster.pid'))) stop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
