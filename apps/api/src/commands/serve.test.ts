import { expect, test } from 'bun:test'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { SETTING_NAMES } from '../settings'
import { eventually, registrationOf } from '../testing/over-http'
import { runNearby, scratchStorage, startNearby } from '../testing/processes'
import { createPostgresDatabase } from '../testing/test-database'

const ROOT = join(import.meta.dir, '../../../..')

async function expectOneLine(variables, line) {
  const { status, stdout, stderr } = await runNearby(['serve'], variables)
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' })
  expect(stderr).toMatch(/^nearby: .*\n$/)
  expect(stderr).toContain(line)
  return stderr
}

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'events.example.com' }, 'PUBLIC_URL must be an http:// or https:// address.'],
  [{ TRUSTED_PROXIES: 'true', LOG_LEVEL: 'loud' }, 'from 0 to 9; LOG_LEVEL must be debug'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/nearby' }, 'DATABASE_URL must start with postgres://.'],
  [{ DATABASE_URL: 'postgres://me:se/cret@127.0.0.1/x' }, 'Cannot connect to the database'],
  [{ DATA_DIR: import.meta.path }, `Cannot use ${import.meta.path} as the data folder`],
])('the settings %j get one line', async (variables, line) => {
  expect(await expectOneLine(variables, line)).not.toContain('cret')
})

test('a database that is not there gets one line, without its password', async () => {
  const closed = Bun.serve({ hostname: '127.0.0.1', port: 0, fetch: () => new Response() })
  const DATABASE_URL = `postgres://me:secret@127.0.0.1:${closed.port}/nearby`
  await closed.stop()
  expect(await expectOneLine({ DATABASE_URL }, 'ECONNREFUSED')).not.toContain('secret')
})

// It is what PostgreSQL makes on a machine without a locale.
test.if(Boolean(process.env.TEST_DATABASE_URL))(
  'a database in SQL_ASCII gets one line',
  async () => {
    const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL, 'SQL_ASCII')
    await expectOneLine({ DATABASE_URL: url }, 'its encoding is SQL_ASCII').finally(drop)
  },
)

test('a locked folder and a busy port get one line each', async () => {
  await using storage = await scratchStorage()
  // Longer than the address of a socket file may be.
  const DATA_DIR = join(storage.folder, 'deep '.repeat(30).trim())
  await using server = await startNearby({ DATA_DIR })
  const { port } = new URL(server.url)
  await expectOneLine({ DATA_DIR }, 'is in use by another nearby process.')
  await expectOneLine({ ...storage.variables, PORT: port }, `${port}: the port is in use`)
})

/** Stops the server while a request is half sent, and resolves with the exit status. */
async function expectDrain(server, stop) {
  const body = JSON.stringify(registrationOf('late@example.com'))
  const slow = connect(Number(new URL(server.url).port), '127.0.0.1').setEncoding('utf8')
  slow.write(`POST /auth/register HTTP/1.1\r\nhost: x\r\ncontent-length: ${body.length}\r\n\r\n{`)
  await once(slow, 'connect')
  await fetch(`${server.url}/health`)
  const stopped = stop()
  await eventually(() => expect(server.output()).toContain('"msg":"stopping"'))
  await expect(fetch(`${server.url}/health`, { keepalive: false })).rejects.toThrow()
  slow.write(body.slice(1))
  expect((await once(slow, 'data'))[0]).toStartWith('HTTP/1.1 201')
  return stopped
}

// As systemd sends it. The wrapper passes its own on, so the server gets two.
test.if(process.platform === 'linux')('SIGTERM to the wrapper and the server drains', async () => {
  await using storage = await scratchStorage(process.env.TEST_DATABASE_URL)
  const command = ['node', join(ROOT, 'bin/nearby.js')]
  await using server = await startNearby(storage.variables, { command })
  const child = readFileSync(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8')
  const stopBoth = () => process.kill(Number.parseInt(child, 10), 'SIGTERM') && server.stop()
  expect(await expectDrain(server, stopBoth)).toBe(0)
})

test('SIGTERM to npm drains the server that it started', async () => {
  await using storage = await scratchStorage()
  const command = ['npm', '--prefix', ROOT, '--no-update-notifier', 'run', '-s', 'nearby', '--']
  await using server = await startNearby(storage.variables, { command })
  await expectDrain(server, server.stop)
})

test('--help, .env.example and the manual explain every setting', async () => {
  const { stdout } = await runNearby(['--help'], {})
  const example = await Bun.file(join(ROOT, '.env.example')).text()
  const manual = await Bun.file(join(ROOT, 'docs/deploy.md')).text()
  for (const name of SETTING_NAMES) {
    expect(stdout).toMatch(new RegExp(`^  ${name} +(?!undefined)\\S`, 'm'))
    expect(example).toContain(`${name}=`)
    expect(manual).toMatch(new RegExp(`^\\|[^|]*\`${name}\``, 'm'))
  }
})
