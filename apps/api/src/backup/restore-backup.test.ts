import { afterAll, expect, test } from 'bun:test'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { eventually } from '../testing/over-http'
import { scratchStorage } from '../testing/processes'
import { STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'
import { restoreBackup } from './restore-backup'

const stage = await stageForFile()
const scratch = await scratchStorage()
afterAll(() => scratch[Symbol.asyncDispose]())

// Operators hold files like this one, so it is never made again. It has rows in every table.
const FIRST_RELEASE = await Bun.file(join(import.meta.dir, 'made-by-0.1.0.jsonl')).text()

async function restore(text) {
  const path = join(scratch.folder, 'backup')
  await Bun.write(path, Bun.gzipSync(text))
  await restoreBackup(stage.db, path, { replace: true })
}

test("the first release's backup restores under every later migration", async () => {
  await restore(FIRST_RELEASE)
  const lines = FIRST_RELEASE.trim().split('\n').slice(1).map(JSON.parse)
  for (let at = 0; at < lines.length; at += 2) {
    const [{ table }, rows] = lines.slice(at)
    expect([table, await stage.db.$count(sql.identifier(table))]).toEqual([table, rows.length])
  }

  const get = async (path, token) => (await stage.call('GET', path, { token })).body
  const { events } = await get('/events?day=2027-01-09&category=nightlife&province=RN')
  expect(events).toMatchObject([{ title: 'Notte al Molo', priceMin: 7.5 }])
  expect((await stage.call('GET', events[0].posterUrl)).status).toBe(200)
  expect((await get('/events/search?city=FORLI&priceMax=8')).events).toHaveLength(1)
  // The server takes up the backup's secret in its own time.
  await eventually(async () => {
    const body = { email: 'member@example.com', password: STAGE_PASSWORD }
    const { token } = (await stage.call('POST', '/auth/login', { body })).body
    expect((await get('/favourites', token)).events).toEqual(events)
  })
})

test.each([
  [/"migratedTo":\d+/, '"migratedTo":9000000000000', 'made by a later version'],
  ['"ticket_url"', '"tickets"', 'This version has no events.tickets'],
])('a backup with another %p changes nothing', async (from, to, cause) => {
  const { id } = await stage.addEvent()
  await expect(restore(FIRST_RELEASE.replace(from, to))).rejects.toThrow(cause)
  expect((await stage.call('GET', `/events/${id}`)).status).toBe(200)
})
