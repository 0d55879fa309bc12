// Turns a row of a sheet into an event, through the same contract as the organiser's form.
import { eventInput } from '@nearby/domain/contracts/event-input'
import { fieldCodes } from '@nearby/domain/contracts/failure'
import { freeText } from '@nearby/domain/contracts/fields'
import { oneLine } from '@nearby/domain/contracts/typed-fields'
import { dayOf, timeOf } from '@nearby/domain/day'
import { foldName } from '@nearby/domain/fold'
import { LIMITS } from '@nearby/domain/limits'
import { daysLater, endsNextMorning, hasEnded } from '@nearby/domain/schedule'
import { readDay, readMoment } from '@nearby/domain/typed-time'
import { z } from 'zod'
import { type StoredFields, storedFields } from '../events/stored-fields'
import { locate } from '../gazetteer/locate'
import { causeOf, causeOfMiss } from './causes'
import type { Cells, ColumnName } from './columns'
import { isDayFirstForm } from './date-order'

export type ImportedEvent = {
  importKey: string
  fields: StoredFields
  organiser: { name: string; importKey: string }
}

/** What has `ended` is never added, so its faults do not matter. */
export type ReadRow = { ended: boolean } & ({ event: ImportedEvent } | { fault: string })

const COLUMN_OF_FIELD: Record<string, ColumnName> = {
  venueType: 'venue_type',
  startAt: 'start',
  endAt: 'end',
  priceMin: 'price_min',
  priceMax: 'price_max',
  ticketUrl: 'ticket_url',
}

const label = oneLine(freeText(LIMITS.nameLength))
const labels = z.object({ id: label, organiser: label })

const priceOf = (cell: string) => (/^(free|gratis|gratuito)$/i.test(cell) ? '0' : cell)

/** A date without a time stands for the whole day. */
function timesOf({ start, end }: Cells) {
  const startAt = readDay(start) ? `${start} 00:00` : start
  const endAt = readDay(end) ? `${end} 24:00` : end
  const from = readMoment(startAt)
  const typed = readMoment(endAt)
  if (typeof from === 'string' || typeof typed === 'string') return { startAt, endAt, to: null }
  const overnight = dayOf(from) === dayOf(typed) && endsNextMorning(timeOf(from), timeOf(typed))
  const to = overnight ? daysLater(typed, 1) : typed
  return { startAt, endAt: overnight ? to.toISOString() : endAt, to: to > from ? to : null }
}

// Names in other alphabets fold to nothing.
const nameKey = (name: string) => foldName(name) || name

export function rowReader(now: Date, monthFirst: boolean): (cells: Cells) => ReadRow {
  const contract = eventInput(now)
  return (cells) => {
    const misordered =
      monthFirst && (['start', 'end'] as const).find((at) => isDayFirstForm(cells[at]))
    if (misordered) return { ended: false, fault: causeOf(cells, misordered, 'month_first') }

    const { startAt, endAt, to } = timesOf(cells)
    const ended = to !== null && hasEnded({ endAt: to }, now)
    const named = labels.safeParse(cells)
    const input = contract.safeParse({
      ...cells,
      category: cells.category.toLowerCase(),
      venueType: cells.venue_type.toLowerCase(),
      startAt,
      endAt,
      priceMin: priceOf(cells.price_min),
      priceMax: priceOf(cells.price_max),
      ticketUrl: cells.ticket_url,
    })
    if (!input.success || !named.success) {
      const issues = [...(named.error?.issues ?? []), ...(input.error?.issues ?? [])]
      const causes = Object.entries(fieldCodes({ issues })).map(([field, code]) =>
        causeOf(cells, COLUMN_OF_FIELD[field] ?? (field as ColumnName), code),
      )
      return { ended, fault: causes.join('; ') }
    }
    if (input.data.ticketUrl && input.data.priceMin === null)
      return { ended, fault: causeOf(cells, 'ticket_url', 'ticket_without_price') }
    const place = locate(input.data)
    if ('error' in place) return { ended, fault: causeOfMiss(cells, place) }

    const town = `${place.province}|${nameKey(place.city)}`
    const name = named.data.organiser || place.city
    // A spreadsheet may write the id 12 as 12.0.
    const identity = named.data.id
      ? `id|${named.data.id.replace(/^(\d+)[.,]0+$/, '$1')}`
      : `${Number(input.data.startAt)}|${nameKey(input.data.title)}`
    return {
      ended,
      event: {
        importKey: `${town}|${identity}`,
        fields: storedFields(input.data, place),
        organiser: { name, importKey: `${town}|${nameKey(name)}` },
      },
    }
  }
}
