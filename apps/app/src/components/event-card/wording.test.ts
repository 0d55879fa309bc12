import { startTranslations } from '@/locales'
import { statusLine, timeText } from './wording'

startTranslations()

/** `09 23:00` is 9 January 2027 in Italy; a full ISO string stands for itself. */
const at = (time) => (time.length > 8 ? time : `2027-01-${time.replace(' ', 'T')}+01:00`)

const words = (category, start, end, listDay, now, status = 'published') => {
  const event = { category, status, startAt: at(start), endAt: at(end) }
  const day = listDay && (listDay.length > 2 ? listDay : `2027-01-${listDay}`)
  return [timeText(event, day), statusLine(event, day, Date.parse(at(now)))?.text ?? null]
}

test.each([
  ['09 23:30', '10 05:00', '09', '09 18:00', '23:30–05:00', null],
  ['09 23:30', '10 05:00', '09', '09 22:50', '23:30–05:00', 'Starts in 40 min'],
  ['09 23:30', '10 05:00', '09', '09 23:30', '23:30–05:00', 'On now · until 05:00'],
  ['09 23:30', '10 05:00', '10', '09 23:00', 'From Sat 23:30', 'Until 05:00'],
  ['09 23:30', '10 05:00', '10', '10 00:40', 'From Sat 23:30', 'On now · until 05:00'],
  ['09 23:30', '10 05:00', '10', '10 05:00', 'From Sat 23:30', 'Ended'],
  ['09 23:00', '10 12:00', '09', '09 18:00', '23:00–12:00', null],
  ['09 23:30', '10 05:00', null, '08 12:00', 'Sat 9 Jan · 23:30–05:00', null],
  ['2027-03-27T22:00Z', '2027-03-28T03:00Z', '2027-03-27', '09 12:00', '23:00–05:00', null],
  ['2027-10-30T21:00Z', '2027-10-31T04:00Z', '2027-10-30', '09 12:00', '23:00–05:00', null],
])('a club night from %s to %s, listed on %s, at %s', (start, end, day, now, time, status) => {
  expect(words('nightlife', start, end, day, now)).toEqual([time, status])
})

test.each([
  ['08 19:00', '10 23:00', '08', '08 12:00', 'From 19:00', 'Day 1 of 3 · until Sun 23:00'],
  ['08 19:00', '10 23:00', '09', '09 04:00', 'From Fri 19:00', 'Day 2 of 3 · until Sun 23:00'],
  ['08 19:00', '10 23:00', '10', '09 04:00', 'From Fri 19:00', 'Day 3 of 3 · until 23:00'],
  ['08 19:00', '11 02:00', '10', '09 12:00', 'From Fri 19:00', 'Day 3 of 3 · until Mon 02:00'],
  ['08 19:00', '11 02:00', '11', '09 12:00', 'From Fri 19:00', 'Until 02:00'],
  ['09 19:00', '10 14:00', '10', '10 04:00', 'From Sat 19:00', 'Day 2 of 2 · until 14:00'],
  ['01 10:00', '31 20:00', '09', '09 12:00', 'From 1 Jan 10:00', 'Day 9 of 31 · until 31 Jan'],
  ['09 00:00', '09 23:59', '09', '09 04:00', 'All day', null],
  ['09 00:00', '11 00:00', '09', '09 04:00', 'All day', 'Day 1 of 2 · until Sun 24:00'],
  ['08 19:00', '10 23:00', null, '05 12:00', 'Fri 8 Jan · From 19:00', 'Until Sun 23:00'],
])('a festival from %s to %s, listed on %s, at %s', (start, end, day, now, time, status) => {
  expect(words('festival', start, end, day, now)).toEqual([time, status])
})

test('a cancelled event says so even after its end', () => {
  expect(words('nightlife', '09 21:00', '09 23:00', null, '12 12:00', 'cancelled')[1]).toBe(
    'Cancelled',
  )
})
