import { setImmediate as nextTurn } from 'node:timers/promises'
import { businesses, events } from '@nearby/db/schema'
import { sql } from 'drizzle-orm'
import type { TaskContext } from '../commands/operator-task'
import { quoted } from './causes'
import { watchDateOrder } from './date-order'
import { type ImportedEvent, rowReader } from './read-row'
import { openSheet, type Sheet } from './sheet'
import { type Outcome, storeBatch } from './store'

type ImportRequest = { path: string; dryRun: boolean }

// Small enough that a server on the same embedded database keeps answering between batches.
const BATCH_ROWS = 500
const PROGRESS_EVERY_ROWS = 10_000
const ANALYZE_FROM_ROWS = 1000

type Tally = Record<Outcome | 'refused', number>

const figure = (count: number) => count.toLocaleString('en')

async function survey(sheet: Sheet) {
  const dates = watchDateOrder()
  let total = 0
  for await (const row of sheet.rows()) {
    if ('cells' in row) dates.see(row.cells)
    if (++total % BATCH_ROWS === 0) await nextTurn()
  }
  return { total, monthFirst: dates.isMonthFirst() }
}

function summary(tally: Tally, dryRun: boolean): string {
  const parts = [
    `${figure(tally.added)} added`,
    `${figure(tally.updated)} updated`,
    `${figure(tally.unchanged)} unchanged`,
    ...(tally.kept ? [`${figure(tally.kept)} left as their owner or a moderator set them`] : []),
    `${figure(tally.ended)} skipped as ended`,
    `${figure(tally.refused)} refused`,
  ]
  return `${dryRun ? 'Dry run, nothing was saved: ' : ''}${parts.join(', ')}.`
}

/** Publishes the good rows of a CSV file and lists the bad ones. Returns the exit status. */
export async function importFile(
  { db, now: clock, print, warn }: TaskContext,
  { path, dryRun }: ImportRequest,
): Promise<number> {
  const now = clock()
  const sheet = await openSheet(path)
  if (sheet.ignoredHeadings.length > 0)
    warn(`Ignoring unknown columns: ${sheet.ignoredHeadings.map(quoted).join(', ')}`)
  const { total, monthFirst } = await survey(sheet)
  const readRow = rowReader(now, monthFirst)

  const tally: Tally = { added: 0, updated: 0, unchanged: 0, kept: 0, ended: 0, refused: 0 }
  const lineOfKey = new Map<string, number>()
  const batch: ImportedEvent[] = []

  function take(line: number, row: ReturnType<typeof readRow>) {
    const first = 'event' in row && lineOfKey.get(row.event.importKey)
    if ('event' in row && !first && !row.ended) lineOfKey.set(row.event.importKey, line)
    if ('event' in row && !first) batch.push(row.event)
    else if (row.ended) tally.ended++
    else {
      tally.refused++
      const repeat = `the same event as line ${first}; if they differ, give each its own id`
      warn(`Line ${line}: ${'fault' in row ? row.fault : repeat}`)
    }
  }

  let done = 0
  for await (const row of sheet.rows()) {
    take(row.line, 'cells' in row ? readRow(row.cells) : { ended: false, fault: row.fault })
    if (++done % BATCH_ROWS > 0 && done < total) continue
    // Where a key comes twice, the earlier row has ended and the later one is its next edition.
    const latest = [...new Map(batch.map((event) => [event.importKey, event])).values()]
    tally.ended += batch.splice(0).length - latest.length
    for (const outcome of await storeBatch(db, latest, { now, dryRun })) tally[outcome]++
    if (done % PROGRESS_EVERY_ROWS === 0) warn(`${figure(done)} of ${figure(total)} rows`)
    await nextTurn()
  }

  if (!dryRun && tally.added + tally.updated >= ANALYZE_FROM_ROWS)
    await db.execute(sql`vacuum (analyze) ${events}, ${businesses}`)
  print(summary(tally, dryRun))
  return tally.refused > 0 ? 1 : 0
}
