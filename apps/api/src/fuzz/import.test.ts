import { afterAll, expect, test } from 'bun:test'
import { join } from 'node:path'
import { OperatorError } from '@nearby/db'
import { events } from '@nearby/db/schema'
import fc from 'fast-check'
import { importFile } from '../import/import-file'
import { runOnStage } from '../testing/organiser'
import { scratchStorage } from '../testing/processes'
import { stageForFile } from '../testing/stage-for-file'
import { fuzzing, junkText } from './junk'

const stage = await stageForFile()
const scratch = await scratchStorage()
afterAll(() => scratch[Symbol.asyncDispose]())
const path = join(scratch.folder, 'events.csv')

const HEADER =
  'id,title,category,venue_type,start,end,organiser,address,city,province,lat,lng,price_min,price_max,ticket_url,description'
const ROW =
  ',Sagra,festival,square,2027-01-16 19:00,2027-01-16 23:00,Pro Loco,Via Roma 1,Iseo,BS,45.66,10.05,5,10,https://example.com,Cena'

/** An import may refuse a file or its rows, but only with a message meant for the operator. */
async function importOf(content) {
  await Bun.write(path, content)
  await runOnStage(stage, importFile, { path, dryRun: false }).catch((error) => {
    if (!(error instanceof OperatorError)) throw error
  })
}

test('junk in any cell never costs the good row beside it', async () => {
  const cells = ROW.split(',')
  // A NUL marks the whole file as UTF-16 or binary.
  const cellText = junkText.filter((text) => !text.includes('\0'))
  const spoiltRow = fc
    .array(fc.tuple(fc.nat(cells.length - 1), cellText), { minLength: 1, maxLength: 2 })
    .map((changes) => Object.assign([...cells], Object.fromEntries(changes)))
    .map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','))
  await fc.assert(
    fc.asyncProperty(fc.array(spoiltRow, { minLength: 25, maxLength: 25 }), async (rows) => {
      await stage.db.delete(events)
      await importOf([HEADER, ROW.replace('Sagra', 'Buona'), ...rows].join('\n'))
      expect(await stage.db.select({ title: events.title }).from(events)).toContainEqual({
        title: 'Buona',
      })
    }),
    { ...fuzzing(30), endOnFailure: true },
  )
})

test('a damaged file is imported or refused, and never crashes the command', async () => {
  const clean = Buffer.from([HEADER, ROW, ROW.replace('Sagra', '"Festa, grande"')].join('\r\n'))
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n\r\t\0')))
  const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), byte), { maxLength: 4 })
  await fc.assert(
    fc.asyncProperty(damage, fc.nat(2 * clean.length), (changes, length) =>
      importOf(Object.assign(Buffer.from(clean), Object.fromEntries(changes)).subarray(0, length)),
    ),
    fuzzing(150),
  )
})
