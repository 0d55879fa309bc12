import { expect, test } from 'bun:test'
import { sql } from 'drizzle-orm'
import { createApp } from './app'
import { createLog } from './log'
import { stageForFile } from './testing/stage-for-file'

const stage = await stageForFile()

function capture() {
  const lines = []
  return { lines, log: createLog('debug', (line) => lines.push(line)) }
}

test('a failed query is logged by its code, without its values', async () => {
  const { log, lines } = capture()
  const typed = 'Giulia "Giuly" Rossi\n    at Via Roma 1'
  await stage.db.execute(sql`select ${typed}::text::uuid`).catch((err) => log.error({ err }))
  expect(JSON.parse(lines[0]).err).toMatchObject({
    code: '22P02',
    message: 'invalid input syntax for type uuid: …',
  })
  expect(lines[0]).not.toMatch(/Giul|Roma/)
})

test('addresses are taken out of any error', () => {
  const { log, lines } = capture()
  log.error({ err: new Error('550 <giulia@example.com> from 203.0.113.7 and 2001:db8::7 refused') })
  expect(JSON.parse(lines[0]).err.message).toBe('550 … from … and … refused')
})

test('a request is logged by its route alone', async () => {
  const { log, lines } = capture()
  const { id } = await stage.addEvent()
  await createApp({ ...stage.services, log }).request(`/events/${id}?province=BS`, {
    headers: { 'user-agent': 'Phone', 'x-forwarded-for': '203.0.113.7' },
  })
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    {
      level: expect.any(String),
      time: expect.any(String),
      method: 'GET',
      route: '/events/:id',
      status: 200,
      ms: expect.any(Number),
      msg: 'request',
    },
  ])
})
