// Dates and numbers in the app's language. Days are Italian days, whatever the phone's zone.
import type { Day } from '@nearby/domain/day'
import { describePrice, type PriceRange } from '@nearby/domain/price'
import { enGB } from 'date-fns/locale/en-GB'
import { it } from 'date-fns/locale/it'
import { t } from 'i18next'
import { LANGUAGE } from '.'

const { localize } = { en: enGB, it }[LANGUAGE]
const decimalMark = LANGUAGE === 'it' ? ',' : '.'

type Width = 'abbreviated' | 'wide'
type WeekdayIndex = Parameters<typeof localize.day>[0]
type MonthIndex = Parameters<typeof localize.month>[0]

/** `Sat`, or `Saturday`. */
export const weekdayName = (day: Day, width: Width = 'abbreviated'): string =>
  localize.day(new Date(day).getUTCDay() as WeekdayIndex, { width })

export const dayOfMonth = (day: Day): number => Number(day.slice(8))

/** `9 Jan`, or `9 January`. */
export const dayAndMonth = (day: Day, width: Width = 'abbreviated'): string =>
  `${dayOfMonth(day)} ${localize.month(new Date(day).getUTCMonth() as MonthIndex, { width })}`

/** `Sat 9 Jan`, or `Saturday 9 January`. */
export const dateText = (day: Day, width: Width = 'abbreviated'): string =>
  `${weekdayName(day, width)} ${dayAndMonth(day, width)}`

/** `2.1 km` in English and `2,1 km` in Italian. */
export const kmText = (km: number): string => `${km.toFixed(1).replace('.', decimalMark)} km`

export const priceText = (prices: PriceRange): string =>
  describePrice(prices, { free: t('card.free'), decimalMark })
