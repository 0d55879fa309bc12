import { expect, test } from 'bun:test'
import { groupFavourites, withKnownTitles } from './favourites'

const event = (id, from, to) => ({ id, startAt: `2027-01-${from}Z`, endAt: `2027-01-${to}Z` })

test('an event is past from the instant that it ends', () => {
  const events = [
    event('later', '16T10:00', '16T20:00'),
    event('older', '01T10:00', '01T20:00'),
    event('running', '08T10:00', '10T20:00'),
    event('just ended', '09T10:00', '09T17:00'),
  ]
  const { upcoming, past } = groupFavourites(events, Date.parse('2027-01-09T17:00Z'))
  expect(upcoming.map(({ id }) => id)).toEqual(['running', 'later'])
  expect(past.map(({ id }) => id)).toEqual(['just ended', 'older'])
})

test('a gone event keeps its title through any number of refreshes', () => {
  const fresh = { events: [], gone: [{ id: 'a' }, { id: 'b' }] }
  const first = withKnownTitles(fresh, { events: [{ id: 'a', title: 'Sagra' }], gone: [] })
  expect(withKnownTitles(fresh, first).gone).toEqual([{ id: 'a', title: 'Sagra' }, { id: 'b' }])
})
