import { expect, test } from 'bun:test'
import { statCounts } from '@nearby/db/schema'
import { LIMITS } from '@nearby/domain/limits'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile({ TRUSTED_PROXIES: '1' })
const post = (body) => stage.call('POST', '/stats', { body })
const stored = () => stage.db.select().from(statCounts).orderBy(statCounts.day, statCounts.kind)

test('keeps one count for each kind and Italian day, and nothing about the sender', async () => {
  const { id: eventId, businessId } = await stage.addEvent()
  const answers = await Promise.all([
    ...Array.from({ length: 20 }, () => post({ kind: 'view', businessId, eventId })),
    post({ kind: 'map_click', businessId }),
    post({ kind: 'map_click', businessId, date: '2026-12-01' }),
  ])
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]))
  stage.setNow('2027-01-09T23:00:00Z')
  await post({ kind: 'view', businessId, eventId })
  expect(await stored()).toEqual([
    { businessId, day: '2027-01-09', kind: 'map_click', eventId: null, count: 2 },
    { businessId, day: '2027-01-09', kind: 'view', eventId, count: 20 },
    { businessId, day: '2027-01-10', kind: 'view', eventId, count: 1 },
  ])
})

test('counts nothing for a draft, a hidden event, another business’s event or an unknown id', async () => {
  const [draft, hidden, open] = await stage.addEvents([
    { status: 'draft' },
    { status: 'hidden' },
    {},
  ])
  const { businessId } = open
  for (const subject of [
    { businessId, eventId: draft.id },
    { businessId, eventId: hidden.id },
    { businessId, eventId: crypto.randomUUID() },
    { businessId: (await stage.addBusiness()).id, eventId: open.id },
    { businessId: crypto.randomUUID() },
  ])
    expect((await post({ kind: 'map_click', ...subject })).status).toBe(404)
  expect(await stored()).toEqual([])
})

test('names what is missing or wrong', async () => {
  const { id: businessId } = await stage.addBusiness()
  expect((await post({ kind: 'view', businessId })).body.fields).toEqual({ eventId: 'required' })
  expect((await post({ kind: 'like' })).body.fields).toEqual({
    kind: 'invalid',
    businessId: 'required',
  })
})

test('one address gets its share of a minute, and takes nothing from others', async () => {
  const body = { kind: 'map_click', businessId: (await stage.addBusiness()).id }
  const from = async (address, body) =>
    (await stage.call('POST', '/stats', { body, headers: { 'x-forwarded-for': address } })).status
  stage.setNow('2027-01-09T17:05:00Z')
  // Refused bodies count too, and cost no query.
  for (let n = 1; n < LIMITS.countsPerMinute; n++) await from('203.0.113.7', {})
  expect([await from('203.0.113.7', body), await from('203.0.113.7', body)]).toEqual([204, 429])
  expect((await stored())[0].count).toBe(1)
  // One address in 65,536 shares its counter.
  expect([await from('203.0.113.8', body), await from('203.0.113.9', body)]).toContain(204)
  stage.setNow('2027-01-09T17:06:00Z')
  expect(await from('203.0.113.7', body)).toBe(204)
})
