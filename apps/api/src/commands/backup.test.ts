import { expect, test } from 'bun:test'
import { statSync } from 'node:fs'
import { join } from 'node:path'
import * as schema from '@nearby/db/schema'
import { is } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'
import { callerOf, eventually, openForBusiness, TINY_PNG } from '../testing/over-http'
import { runNearby, scratchStorage, startNearby } from '../testing/processes'

const linesIn = async (path) =>
  Buffer.from(Bun.gunzipSync(await Bun.file(path).bytes()))
    .toString()
    .trim()
    .split('\n')

test('a backup of a running embedded server moves everything into another running server', async () => {
  await using source = await scratchStorage()
  await using target = await scratchStorage(process.env.TEST_DATABASE_URL)
  await using from = await startNearby(source.variables)
  await using to = await startNearby(target.variables)
  const [file, again, cut] = ['first', 'again', 'cut'].map((name) => join(source.folder, name))
  const refusal = async (args, { variables }) => {
    const { status, stderr } = await runNearby(args, variables)
    expect([status, stderr.split('\n').length]).toEqual([1, 2])
    return stderr
  }
  expect(await refusal(['backup', file], source)).toContain('The database is empty')

  const { token, publish, dayList } = await openForBusiness(from.url)
  const upload = { method: 'POST', body: TINY_PNG, headers: { authorization: `Bearer ${token}` } }
  const poster = await (await fetch(`${from.url}/images?kind=poster`, upload)).json()
  const { body: event } = await publish({
    title: `L'"Età" \\ 🎉`,
    description: 'a\nb',
    posterUrl: poster.url,
    priceMin: 7.5,
  })
  expect((await runNearby(['backup', file], source.variables)).status).toBe(0)
  expect(statSync(file).mode & 0o777).toBe(0o600)
  const tables = (await linesIn(file)).filter((line) => line.startsWith('{"table"'))
  expect(tables).toHaveLength(Object.values(schema).filter((table) => is(table, PgTable)).length)
  expect(await refusal(['backup', file], source)).toContain('already exists')

  const call = callerOf(to.url)
  expect((await call('GET', dayList)).body.events).toEqual([])
  expect((await runNearby(['restore', file], target.variables)).status).toBe(0)
  await runNearby(['backup', again], target.variables)
  const rowsIn = async (path) =>
    (await linesIn(path)).filter((line) => line[0] === '[').flatMap((line) => JSON.parse(line))
  expect((await rowsIn(again)).length).toBe((await rowsIn(file)).length)
  for (const path of [dayList, `/events/${event.id}`, poster.url])
    expect((await call('GET', path)).body).toEqual((await callerOf(from.url)('GET', path)).body)
  expect((await call('GET', dayList)).body.events).toHaveLength(1)
  const edit = { token, body: { title: 'Dopo' } }
  await eventually(async () =>
    expect((await call('PATCH', `/events/${event.id}`, edit)).status).toBe(200),
  )

  await Bun.write(cut, (await Bun.file(file).bytes()).subarray(0, -20))
  expect(await refusal(['restore', file], target)).toContain('--replace')
  expect(await refusal(['restore', '--replace', cut], target)).toContain('is damaged')
  expect(await refusal(['restore', '--replace', `${file}.none`], target)).toContain('Cannot read')
  expect((await call('GET', dayList)).body.events[0].title).toBe('Dopo')
  await runNearby(['restore', '--replace', file], target.variables)
  expect((await call('GET', dayList)).body.events[0].title).toBe(event.title)
}, 240_000)
