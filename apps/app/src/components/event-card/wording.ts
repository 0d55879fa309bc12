// An event in the words that cards and the detail screen use.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { type Day, dayOf, daysBetween, shiftDay, timeOf } from '@nearby/domain/day'
import { stateOf, type Timed, timeStyleOf } from '@nearby/domain/timing'
import { t } from 'i18next'
import { dateText, dayAndMonth, kmText, weekdayName } from '@/locales/formats'
import type { Tone } from '@/styles/palette'

/** Beyond this a weekday's name would be ambiguous. */
const WEEKDAY_REACH = 6

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

/** `23:30–05:00`, `From Sat 23:00` or `All day`. Outside a day's list it has the date too. */
export function timeText(event: Timed, listDay: Day | null): string {
  const style = timeStyleOf(event, listDay)
  const [day, time] = [dayOf(event.startAt), timeOf(event.startAt)]
  if (style === 'from' && listDay !== null && day < listDay) {
    return daysBetween(day, listDay) > WEEKDAY_REACH
      ? t('card.fromDate', { day: dayAndMonth(day), time })
      : t('card.fromWeekday', { day: weekdayName(day), time })
  }
  const hours =
    style === 'allDay'
      ? t('card.allDay')
      : style === 'from'
        ? t('card.fromTime', { time })
        : `${time}–${timeOf(event.endAt)}`
  return listDay === null ? `${dateText(day)} · ${hours}` : hours
}

function untilLaterDay({ endAt }: Timed, seenOn: Day): string {
  // An end at midnight closes the day before.
  const [day, time] =
    timeOf(endAt) === '00:00'
      ? [shiftDay(dayOf(endAt), -1), '24:00']
      : [dayOf(endAt), timeOf(endAt)]
  const daysAway = daysBetween(seenOn, day)
  if (daysAway === 0) return t('card.untilTime', { time })
  return daysAway > WEEKDAY_REACH
    ? t('card.untilDate', { day: dayAndMonth(day) })
    : t('card.untilWeekday', { day: weekdayName(day), time })
}

export type StatusLine = { text: string; tone: Tone }

export function statusLine(event: Timed, listDay: Day | null, now: number): StatusLine | null {
  const state = stateOf(event, listDay, now)
  const until = () => untilLaterDay(event, listDay ?? dayOf(now))
  switch (state?.kind) {
    case undefined:
      return null
    case 'cancelled':
      return { text: t('card.cancelled'), tone: 'alert' }
    case 'ended':
      return { text: t('card.ended'), tone: 'inkSoft' }
    case 'onNow':
      return {
        text: `${t('card.onNow')} · ${t('card.untilTime', { time: timeOf(event.endAt) })}`,
        tone: 'live',
      }
    case 'startsIn':
      return { text: t('card.startsIn', { minutes: state.minutes }), tone: 'highlight' }
    case 'until':
      return { text: capitalised(until()), tone: 'highlight' }
    case 'dayCount':
      return {
        text: `${t('card.dayCount', { day: state.day, of: state.of })} · ${until()}`,
        tone: 'highlight',
      }
  }
}

/** `~` marks a distance to the centre of a town, or from a coarse fix. */
export function distanceWords(event: Pick<EventSummary, 'precision'>, km: number, coarse: boolean) {
  const distance = kmText(km)
  return coarse || event.precision === 'town'
    ? { shown: `~${distance}`, spoken: t('card.aboutAway', { distance }) }
    : { shown: distance, spoken: t('card.away', { distance }) }
}
