import { expect, test } from 'bun:test'
import { events } from '@nearby/db/schema'
import { HOUR_MS } from '@nearby/domain/day'
import { provinceOf } from '@nearby/domain/provinces'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const LIST = '/events?day=2027-01-09&category=nightlife&province=RN'
// An edit touches several lists, and each takes its own part of it.
const LISTS = [
  LIST,
  LIST.replace('RN', 'PU'),
  LIST.replace('01-09', '01-10'),
  LIST.replace('nightlife', 'festival'),
  `${LIST}&endsAfter=2027-01-09T21:00:00Z`,
  `${LIST}&endsAfter=2027-01-09T23:00:00Z`,
]
const MIDNIGHT_MS = Date.parse('2027-01-09T23:00:00Z')
const { north } = provinceOf('RN').area

const aroundMidnight = ([from, to]) => ({
  startAt: new Date(MIDNIGHT_MS + from * HOUR_MS),
  endAt: new Date(MIDNIGHT_MS + to * HOUR_MS),
})

test('after any edits, with reads in between, each cached list is the one a new load gives', async () => {
  const rows = await stage.addEvents(Array(6).fill({}))
  const edit = fc.oneof(
    fc.record({ title: fc.constantFrom('A', 'B') }),
    fc.record({ status: fc.constantFrom('published', 'published', 'cancelled') }),
    fc.record({ category: fc.constantFrom('nightlife', 'nightlife', 'festival') }),
    fc.record({ lat: fc.constantFrom(44.06, north, north + 1e-9, 38) }),
    fc.constantFrom([-3, -2], [-2, 0], [-1, 5], [0, 1], [30, 31]).map(aroundMidnight),
  )
  const edits = fc.array(fc.tuple(fc.constantFrom(...rows), edit, fc.subarray(LISTS)), {
    maxLength: 4,
  })
  const property = fc.asyncProperty(edits, async (steps) => {
    const reads = []
    for (const [{ id }, fields, lists] of steps) {
      reads.push(...lists.map((list) => stage.call('GET', list)))
      await stage.db.update(events).set(fields).where(eq(events.id, id))
    }
    await stage.services.signals.settled()
    for (const list of LISTS) {
      const cached = await stage.call('GET', list)
      const fresh = await stage.call('GET', `${list}&miss=${crypto.randomUUID()}`)
      expect(cached.body).toEqual(fresh.body)
      expect(cached.headers.get('etag')).toBe(fresh.headers.get('etag'))
    }
    await Promise.all(reads)
  })
  await fc.assert(property, { seed: 1, numRuns: 60 })
})

test('a write of more events than a signal can name shows too', async () => {
  await stage.call('GET', LIST)
  await stage.addEvents(Array(300).fill({}))
  expect((await stage.call('GET', LIST)).body.events).toHaveLength(300)
})
