// What an organiser asks about their own business, and the answers.
import { z } from 'zod'
import type { Day } from '../day'
import type { StatKind } from '../vocabulary'
import { cursorField } from './cursor'
import { idField, oneOf, orBlank } from './fields'
import { placeFields } from './place'

export const EVENT_TENSES = ['upcoming', 'past'] as const
export type EventTense = (typeof EVENT_TENSES)[number]

export const ownEventsQuery = z.object({
  when: orBlank(oneOf(EVENT_TENSES)),
  cursor: orBlank(cursorField),
})

export const STAT_PERIODS = ['7', '30'] as const
export type StatPeriod = (typeof STAT_PERIODS)[number]

export const statisticsQuery = z.object({
  days: oneOf(STAT_PERIODS).default('7').transform(Number),
  eventId: orBlank(idField),
})

export type StatCounts = Record<StatKind, number>
/** `days` ends with today and leaves none out. */
export type Statistics = { totals: StatCounts; days: ({ day: Day } & StatCounts)[] }

export const placeQuery = z.object({
  address: placeFields.address,
  city: placeFields.city,
  province: placeFields.province,
  businessId: orBlank(idField),
})
