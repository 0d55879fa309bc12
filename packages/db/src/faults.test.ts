import { afterAll, expect, test } from 'bun:test'
import { mkdtempSync, rmSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { storageFaultOf } from './faults'

const empty = mkdtempSync(join(tmpdir(), 'nearby-'))
afterAll(() => rmSync(empty, { recursive: true }))

test('a missing socket file means that the database is down, and another missing file does not', async () => {
  const db = drizzle({ connection: { host: empty } })
  expect(await db.execute('select 1').catch(storageFaultOf)).toBe('database_unavailable')
  expect(await readFile(join(empty, 'none')).catch(storageFaultOf)).toBeNull()
})

test.each(['ENOTFOUND', 'EAI_AGAIN', 'ESERVFAIL'])(
  'so does a name lookup that ends in %s',
  (code) => {
    const cause = Object.assign(new Error(), { code, syscall: 'getaddrinfo' })
    expect(storageFaultOf(new Error('Failed query', { cause }))).toBe('database_unavailable')
  },
)
