import { expect, test } from 'bun:test'
import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { visitDatabase } from '@nearby/db'
import { sql } from 'drizzle-orm'
import { callerOf, eventually, openForBusiness } from './testing/over-http'
import { FROM_SOURCE, runNearby, scratchStorage, startNearby } from './testing/processes'

const DISK_BYTES = 100 * 2 ** 20

/** Runs a program with a small disk on `folder`, which only it sees and which ends with it. */
const withDiskOn = (folder, program) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && exec "$@"`,
  folder,
  ...program,
]
const canMount = Bun.which('unshare') && Bun.spawnSync(withDiskOn('/tmp', ['true'])).success

test.if(Boolean(canMount))('a full disk gives 503, loses nothing and recovers', async () => {
  await using storage = await scratchStorage()
  const disk = join(storage.folder, 'disk')
  mkdirSync(disk)
  await using server = await startNearby(
    { DATA_DIR: join(disk, 'data') },
    { command: withDiskOn(disk, FROM_SOURCE) },
  )
  const onDisk = (name) => `/proc/${server.pid}/root${disk}/${name}`
  const call = callerOf(server.url)
  const { publish, dayList, token } = await openForBusiness(server.url)
  const acknowledged = []
  async function publishUntilRefused() {
    for (;;) {
      const { status, body } = await publish()
      if (status !== 201) return [status, body]
      acknowledged.push(body.id)
    }
  }
  const listed = async () => (await call('GET', dayList)).body.events.map(({ id }) => id).sort()
  acknowledged.push((await publish()).body.id)

  expect(() => writeFileSync(onDisk('filler'), Buffer.alloc(DISK_BYTES))).toThrow('ENOSPC')
  expect(await publishUntilRefused()).toEqual([503, { error: 'storage_full' }])
  const backup = await runNearby(['backup', onDisk('backup')], { DATA_DIR: onDisk('data') })
  expect(backup).toMatchObject({ status: 1, stderr: expect.stringContaining('no space left') })

  // The database's log has room in its current file, until it moves on to the next.
  const visitor = await visitDatabase({ kind: 'folder', path: onDisk('data') })
  await visitor.db.execute(sql`select pg_switch_wal()`)
  await visitor.close()
  expect((await call('POST', '/auth/logout', { token })).status).toBe(503)
  expect((await call('GET', '/health')).status).toBe(503)

  rmSync(onDisk('filler'))
  await eventually(async () => expect((await call('GET', '/health')).status).toBe(200))
  acknowledged.push((await publish()).body.id)
  expect(await listed()).toEqual(acknowledged.sort())
  expect(await server.stop()).toBe(0)
})
