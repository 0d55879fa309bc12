import { expect, test } from 'bun:test'
import fc from 'fast-check'
import { MAX_REMINDERS, reminderChanges, reminderTime } from './reminders'

const at = (time) => Date.parse(`2027-01-09T${time}+01:00`)
const reminder = (id, fireAt) => ({ id, fireAt, title: 'Notte al Molo', body: '' })

test('a reminder is due the lead time before a published event that has not begun', () => {
  const event = { status: 'published', startAt: '2027-01-09T20:00:00.000Z' }
  expect(reminderTime(event, 60, at('18:00'))).toBe(at('20:00'))
  expect(reminderTime(event, 60, at('21:00'))).toBeNull()
  expect(reminderTime({ ...event, status: 'cancelled' }, 60, at('18:00'))).toBeNull()
})

test('the lead time is elapsed time across a clock change', () => {
  const event = { status: 'published', startAt: '2027-03-28T03:30+02:00' }
  expect(reminderTime(event, 120, at('18:00'))).toBe(Date.parse('2027-03-28T00:30+01:00'))
})

test('a moment that has passed is not set, but a late alarm is left to fire', () => {
  const late = [reminder('a', at('20:00'))]
  const nothing = { cancel: [], schedule: [] }
  const now = at('20:05')
  expect(reminderChanges({ wanted: late, pending: [], now })).toEqual(nothing)
  expect(reminderChanges({ wanted: late, pending: late, now, renew: true })).toEqual(nothing)
})

const reminders = fc.uniqueArray(
  fc.record({
    id: fc.nat(90).map(String),
    fireAt: fc.integer({ min: 0, max: 30 }),
    title: fc.constantFrom('a', 'b'),
    body: fc.constantFrom('a', 'b'),
  }),
  { selector: ({ id }) => id, maxLength: 90, size: 'max' },
)

test('one reconciling leaves the soonest wanted reminders, and a second changes nothing', () => {
  fc.assert(
    fc.property(reminders, reminders, fc.nat(10), fc.boolean(), (wanted, pending, now, renew) => {
      const { cancel, schedule } = reminderChanges({ wanted, pending, now, renew })
      const after = [...pending.filter(({ id }) => !cancel.includes(id)), ...schedule]
      const ids = new Set(after.map(({ id }) => id))

      expect(ids.size).toBe(after.length)
      expect(after.length).toBeLessThanOrEqual(MAX_REMINDERS)
      expect(schedule.filter(({ fireAt }) => fireAt <= now)).toEqual([])
      for (const held of after) {
        const source = wanted.find(({ id }) => id === held.id)
        expect(source).toMatchObject(held.fireAt > now ? held : { fireAt: held.fireAt })
      }
      for (const left of wanted.filter(({ id, fireAt }) => fireAt > now && !ids.has(id)))
        expect(after.filter(({ fireAt }) => fireAt <= left.fireAt)).toHaveLength(MAX_REMINDERS)
      expect(reminderChanges({ wanted, pending: after, now })).toEqual({ cancel: [], schedule: [] })
    }),
    { seed: 1 },
  )
})
