import { afterAll, expect, test } from 'bun:test'
import { truncateSync } from 'node:fs'
import { join } from 'node:path'
import { businesses, events } from '@nearby/db/schema'
import { LIMITS } from '@nearby/domain/limits'
import { eq } from 'drizzle-orm'
import { selectDetails } from '../events/columns'
import { assign, runOnStage } from '../testing/organiser'
import { scratchStorage } from '../testing/processes'
import { stageForFile } from '../testing/stage-for-file'
import { importFile } from './import-file'

const stage = await stageForFile()
const scratch = await scratchStorage()
afterAll(() => scratch[Symbol.asyncDispose]())
const path = join(scratch.folder, 'events.csv')

async function run(content, dryRun = false) {
  await Bun.write(path, content)
  return runOnStage(stage, importFile, { path, dryRun })
}
const stored = () => selectDetails(stage.db).orderBy(events.startAt, events.title)

const ROW = {
  title: 'Sagra',
  category: 'festival',
  start: '2027-01-16 19:00',
  end: '2027-01-16 23:00',
  city: 'Iseo',
}
function sheet(...changes) {
  const rows = changes.map((change) => ({ ...ROW, ...change }))
  const columns = Object.keys(Object.assign({}, ...rows))
  return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))].join('\n')
}

const CLEAN = `id,title,category,venue_type,start,end,organiser,address,city,province,lat,lng,price_min,price_max,ticket_url,description
1,"Sagra, è festa",festival,square,2027-01-09 19:30,2027-01-09 23:00,Pro Loco,Via Roma 1,Forlì,FC,44.2225,12.0408,7.5,10,https://example.com/a,"Due
righe"
2,Notte,nightlife,club,2027-02-13 23:00,2027-02-14 05:00,,,Napoli,NA,,,12,,,
`

test('rows are published with their place, price and organiser', async () => {
  expect(await run(CLEAN)).toEqual({
    status: 0,
    printed: ['2 added, 0 updated, 0 unchanged, 0 skipped as ended, 0 refused.'],
    warned: [],
  })
  expect(await stored()).toMatchObject([
    {
      title: 'Sagra, è festa',
      startAt: '2027-01-09T18:30:00.000Z',
      lat: 44.2225,
      precision: 'exact',
      priceMin: 7.5,
      businessName: 'Pro Loco',
      description: 'Due\nrighe',
      status: 'published',
    },
    { businessName: 'Napoli', province: 'NA', precision: 'town', priceMin: 12, priceMax: 12 },
  ])
})

test.each([
  [
    'Italian Excel',
    `\ufeffSagre 2027;;;\r\n\r\nID;Title;CATEGORY;Venue Type;Start;End;Organiser;Address;City;Province;Lat;Lng;Price min;Price max;Ticket URL;Description\r
1;Sagra, è festa;Festival;Square;09/01/2027 19.30;09/01/2027 23.00;Pro Loco;Via Roma 1;FORLI';fc;44,2225;12,0408;€ 7,50;10,00;example.com/a;"Due\r\nrighe"\r
;;;;;;\r\n2;Notte ;nightlife;club;13/2/27 23:00:00;14/2/27 5:00:00;;;napoli;Napoli;;;12\r\n`,
  ],
  [
    'offsets',
    CLEAN.replace('2027-01-09 19:30', '2027-01-09T18:30:00Z').replace(
      '2027-02-13 23:00',
      '2027-02-13T23:00+01:00',
    ),
  ],
  ['two files joined', CLEAN.replace('\n2,', `\n${CLEAN.split('\n')[0]}\n2.0,`)],
  ['decomposed accents', CLEAN.normalize('NFD')],
])('%s gives the same events as a clean file', async (_, content) => {
  await run(CLEAN)
  expect((await run(content)).printed[0]).toBe(
    '0 added, 0 updated, 2 unchanged, 0 skipped as ended, 0 refused.',
  )
})

test('good rows go in, and each bad one is listed with its line and cause', async () => {
  const { status, printed, warned } = await run(
    sheet(
      { description: '"two\nlines"' },
      { title: '', category: 'sport' },
      { end: '2027-01-16 18:00' },
      { start: '2027-03-28 02:30', end: '2027-03-28 05:00' },
      { city: 'Castro' },
      { ticket_url: 'https://example.com' },
      { lat: 10.05, lng: 45.66 },
      { address: 'Altrove' },
      { title: 'Finita', start: '2026-08-01 19:00', end: '2026-08-01 23:00', city: 'Nessuno' },
      { address: 'Via Roma, 1' },
      { title: '"Aperta' },
      { title: 'Mai letta' },
    ),
  )
  expect(warned).toEqual([
    'Line 4: title is empty; category "sport" is not one of nightlife, festival',
    'Line 5: end "2027-01-16 18:00" is not after the start',
    'Line 6: start "2027-03-28 02:30" does not exist: the clocks go forward that night',
    'Line 7: city "Castro" names several towns; give the province: Castro (BG), Castro (LE)',
    'Line 8: ticket_url "https://example.com" comes with no price, so the event would read "Free"; give one, or 0',
    'Line 9: lat "10.05" and lng are not in Italy; are they swapped?',
    'Line 10: the same event as line 2; if they differ, give each its own id',
    'Line 12: more cells than the header; quote any text that holds ","',
    'Line 13: a quote opens here and never closes, so the rest was not read',
  ])
  expect([status, printed[0]]).toEqual([
    1,
    '1 added, 0 updated, 0 unchanged, 1 skipped as ended, 9 refused.',
  ])
})

test('an end in the small hours is the next morning, and a bare date is the whole day', async () => {
  await run(sheet({ end: '2027-01-16 01:00' }, { start: '17/01/2027', end: '18/01/2027' }))
  expect(await stored()).toMatchObject([
    { endAt: '2027-01-17T00:00:00.000Z' },
    { startAt: '2027-01-16T23:00:00.000Z', endAt: '2027-01-18T23:00:00.000Z' },
  ])
})

test('a month-first file is refused rather than misread', async () => {
  const on = (day) => ({ start: `${day} 19:00`, end: `${day} 23:00` })
  const { warned } = await run(sheet(on('2/3/2027'), on('2/13/2027')))
  expect(warned[0]).toContain(
    'Line 2: start "2/3/2027 19:00" is in a file whose dates put the month first',
  )
  expect(await stored()).toEqual([])
})

test('one business for each organiser and town; one id may serve in several towns', async () => {
  await run(
    sheet(
      { id: 1, organiser: 'Pro Loco' },
      { id: 2, organiser: 'PRO LOCO' },
      { id: 1, organiser: 'Pro Loco', city: 'Salò' },
    ),
  )
  expect([await stage.db.$count(events), await stage.db.$count(businesses)]).toEqual([3, 2])
})

test("a second import updates, but undoes no owner's edit, cancellation or moderator's decision", async () => {
  const file = (title) => sheet(...[1, 2, 3, 4].map((id) => ({ id, title: `${id} ${title}` })))
  await run(file('old'))
  const [, edited, cancelled, hidden] = await stored()
  const { token, user } = await stage.addMember()
  await assign(stage, edited.businessId, user.email)
  await stage.call('PATCH', `/events/${edited.id}`, { token, body: { title: '2 mine' } })
  await stage.call('POST', `/events/${cancelled.id}/cancel`, { token })
  await stage.db.update(events).set({ status: 'hidden' }).where(eq(events.id, hidden.id))

  expect((await run(file('new'))).printed[0]).toContain('1 updated, 0 unchanged, 3 left as')
  expect((await stored()).map(({ title, status }) => `${title} ${status}`)).toEqual([
    '1 new published',
    '2 mine published',
    '3 old cancelled',
    '4 old hidden',
  ])
})

test('an event corrected into the past leaves the coming days', async () => {
  await run(sheet({ id: 1 }))
  await run(sheet({ id: 1, start: '2027-01-06 19:00', end: '2027-01-06 23:00' }))
  expect(await stored()).toMatchObject([{ startAt: '2027-01-06T18:00:00.000Z' }])
})

test('a dry run counts and saves nothing', async () => {
  expect((await run(CLEAN, true)).printed[0]).toStartWith('Dry run, nothing was saved: 2 added')
  expect([await stage.db.$count(events), await stage.db.$count(businesses)]).toEqual([0, 0])
})

test('a file of several batches goes in whole', async () => {
  await run(sheet(...Array.from({ length: 1201 }, (_, id) => ({ id }))))
  expect(await stage.db.$count(events)).toBe(1201)
})

test('unknown columns are named, so that a misspelt price is noticed', async () => {
  expect((await run(sheet({ costo: 5 }))).warned).toEqual(['Ignoring unknown columns: "costo"'])
})

test.each([
  [Buffer.from(CLEAN, 'latin1'), 'save it as "CSV UTF-8"'],
  [Buffer.from(sheet({}), 'utf16le'), 'save it as "CSV UTF-8"'],
  ['', 'has no header row'],
  ['title,start,end\n', 'no column named category, city'],
  [sheet({ titolo: 'x' }), 'two columns for title'],
])('a file that cannot be used is refused whole (%#)', async (content, cause) => {
  await expect(run(content)).rejects.toThrow(cause)
})

test('a missing or oversized file is refused', async () => {
  const runOn = (path) => runOnStage(stage, importFile, { path, dryRun: false })
  await expect(runOn(`${path}.gone`)).rejects.toThrow('no such file')
  await Bun.write(path, '')
  truncateSync(path, LIMITS.csvBytes + 1)
  await expect(runOn(path)).rejects.toThrow('is over 100 MB')
})
