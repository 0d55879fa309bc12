import { expect, test } from 'bun:test'
import { events } from '@nearby/db/schema'
import { HOUR_MS } from '@nearby/domain/day'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const LIST = '/events?day=2027-01-09&category=nightlife&province=RN'

const startingIn = (hours) => {
  const startMs = stage.now().getTime() + hours * HOUR_MS
  return { startAt: new Date(startMs), endAt: new Date(startMs + HOUR_MS) }
}

test('after any edits, with reads in between, the cached list is the one a new load gives', async () => {
  const rows = await stage.addEvents(Array(6).fill({}))
  const edit = fc.oneof(
    fc.record({ title: fc.constantFrom('A', 'B') }),
    fc.record({ status: fc.constantFrom('published', 'published', 'cancelled') }),
    fc.record({ category: fc.constantFrom('nightlife', 'nightlife', 'festival') }),
    fc.record({ lat: fc.constantFrom(44.06, 44.1, 38) }),
    fc.constantFrom(1, 2, 3, 30).map(startingIn),
  )
  const edits = fc.array(fc.tuple(fc.constantFrom(...rows), edit, fc.boolean()), { maxLength: 4 })
  const property = fc.asyncProperty(edits, async (steps) => {
    const reads = []
    for (const [{ id }, fields, readsToo] of steps) {
      if (readsToo) reads.push(stage.call('GET', LIST))
      await stage.db.update(events).set(fields).where(eq(events.id, id))
    }
    await stage.services.signals.settled()
    const cached = await stage.call('GET', LIST)
    const fresh = await stage.call('GET', `${LIST}&miss=${crypto.randomUUID()}`)
    expect(cached.body).toEqual(fresh.body)
    expect(cached.headers.get('etag')).toBe(fresh.headers.get('etag'))
    await Promise.all(reads)
  })
  await fc.assert(property, { seed: 1, numRuns: 40 })
})

test('a write of more events than a signal can name shows too', async () => {
  await stage.call('GET', LIST)
  await stage.addEvents(Array(300).fill({}))
  expect((await stage.call('GET', LIST)).body.events).toHaveLength(300)
})
