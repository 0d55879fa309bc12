// Why a row was refused, in words for the operator.
import { LIMITS } from '@nearby/domain/limits'
import { MAX_PRICE_EUR } from '@nearby/domain/price'
import { CATEGORIES, VENUE_TYPES } from '@nearby/domain/vocabulary'
import type { TownMiss } from '../gazetteer/find-town'
import type { Cells, ColumnName } from './columns'

const SHOWN_LENGTH = 40

const BY_CODE: Record<string, string> = {
  required: 'is empty',
  invalid_time: 'is not a date and time such as 2027-01-09 19:30 or 09/01/2027 19.30',
  skipped_time: 'does not exist: the clocks go forward that night',
  month_first: 'is in a file whose dates put the month first; write the day first, or 2027-01-09',
  end_before_start: 'is not after the start',
  too_far_ahead: `is more than ${LIMITS.daysAhead} days ahead`,
  invalid_price: 'is not an amount such as 10 or 7,50',
  price_range: `is not between 0 and ${MAX_PRICE_EUR}`,
  price_order: 'is below price_min',
  ticket_without_price: 'comes with no price, so the event would read "Free"; give one, or 0',
  invalid_link: 'is not an http(s) link',
  invalid_coordinate: 'is not in degrees, such as 45.539',
  half_a_pin: 'is empty, but the other coordinate is given',
  outside_italy: 'and lng are not in Italy; are they swapped?',
  unknown_town: 'is not a known town; check its spelling, or give lat and lng',
  unknown_province: 'is not an Italian province',
  ambiguous_town: 'names several towns; give the province:',
  town_in_other_province: 'is not in that province:',
}

const MAX_LENGTHS: Partial<Record<ColumnName, number>> = {
  title: LIMITS.titleLength,
  address: LIMITS.addressLength,
  ticket_url: LIMITS.linkLength,
  description: LIMITS.eventDescriptionLength,
}
const CHOICES: Partial<Record<ColumnName, readonly string[]>> = {
  category: CATEGORIES,
  venue_type: VENUE_TYPES,
}

/** Quoted and escaped, so that a cell cannot write to the operator's terminal. */
export const quoted = (text: string): string =>
  JSON.stringify(text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text).replace(
    /\p{Cc}/gu,
    '?',
  )

function explain(column: ColumnName, code: string): string {
  if (code === 'too_long') return `is over ${MAX_LENGTHS[column] ?? LIMITS.nameLength} characters`
  const choices = CHOICES[column]
  return BY_CODE[code] ?? (choices ? `is not one of ${choices.join(', ')}` : 'is not valid')
}

export const causeOf = (cells: Cells, column: ColumnName, code: string): string =>
  [column, cells[column] && quoted(cells[column]), explain(column, code)].filter(Boolean).join(' ')

export const causeOfMiss = (cells: Cells, { error, candidates }: TownMiss): string =>
  `${causeOf(cells, error === 'unknown_province' ? 'province' : 'city', error)} ${candidates.join(', ')}`.trim()
