// Dates and times as people and spreadsheets write them. Days come before months.
import { type Day, italianInstant, shiftDay } from './day'

const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<date>\d\d?)$/
const DAY_FIRST = /^(?<date>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)$/
const CLOCK = /^(\d\d?)(?:[:.,]?(\d\d)(?:[:.](\d\d)(\.\d+)?)?)?\s*([ap]m)?$/i
const MOMENT = /^([\d/.-]{6,10})(?:T|,?\s+)(.{1,20}?)\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i

const twoDigits = (number: string | number) => String(number).padStart(2, '0')

/** `2027-01-09`, `09/01/2027` or `9.1.27`. Null when there is no such day. */
export function readDay(text: string): Day | null {
  const parts = (YEAR_FIRST.exec(text.trim()) ?? DAY_FIRST.exec(text.trim()))?.groups
  if (!parts) return null
  const { year = '', month = '', date = '' } = parts
  const day = `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(date)}`
  const exists = !Number.isNaN(Date.parse(day)) && shiftDay(day, 0) === day
  return exists && day >= '2000' && day < '2200' ? day : null
}

function readClockParts(text: string): { time: string; extraMs: number } | null {
  const [, typedHour, minute = '00', second = '0', fraction = '', half] =
    CLOCK.exec(text.trim()) ?? []
  if (typedHour === undefined || (half && Number(typedHour) > 12)) return null
  const hour = half ? (Number(typedHour) % 12) + (/p/i.test(half) ? 12 : 0) : typedHour
  const time = `${twoDigits(hour)}:${minute}`
  const exists = time <= '24:00' && minute < '60' && Number(second) < 60
  return exists ? { time, extraMs: Math.round(Number(second + fraction) * 1000) } : null
}

/** `19:30`, `19.30`, `1930`, `19` or `7:30 pm`, as `19:30`. `24:00` is the end of the day. */
export const readClock = (text: string): string | null => readClockParts(text)?.time ?? null

export type TimeFault = 'invalid_time' | 'skipped_time'

/** A day and a time, on Italian clocks unless it carries an offset. */
export function readMoment(text: string): Date | TimeFault {
  const [, typedDay = '', typedClock = '', zone] = MOMENT.exec(text.trim()) ?? []
  const day = readDay(typedDay)
  const clock = readClockParts(typedClock)
  if (!day || !clock) return 'invalid_time'
  const [onDay, time] = clock.time === '24:00' ? [shiftDay(day, 1), '00:00'] : [day, clock.time]
  const minute = zone ? new Date(`${onDay}T${time}${isoOffset(zone)}`) : italianInstant(onDay, time)
  if (!minute) return 'skipped_time'
  return Number.isNaN(Number(minute)) ? 'invalid_time' : new Date(Number(minute) + clock.extraMs)
}

const isoOffset = (zone: string) =>
  /^[+-]/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(3).replace(':', '') || '00'}` : 'Z'
