import type { EventSummary } from '@nearby/domain/contracts/event'
import { dayOf, type Instant, italianOffsetMs, MINUTE_MS, timeOf, toMs } from '@nearby/domain/day'
import { roundedKm } from '@nearby/domain/distance'
import { readable } from '@nearby/domain/readable'
import { countDays, timeStyleOf } from '@nearby/domain/timing'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { distanceWords, timeText } from '@/components/event-card/wording'
import { useCanDrawMap } from '@/components/map/map-frame'
import { PlaceMap } from '@/components/map/place-map'
import { FactRow, Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { addressText } from '@/components/venue'
import { useNow } from '@/device/clock'
import { usePosition } from '@/device/position'
import { dateText, priceText } from '@/locales/formats'
import { SPACE } from '@/styles/metrics'

function fullDate(at: Instant, now: number): string {
  const year = dayOf(at).slice(0, 4)
  return `${dateText(dayOf(at), 'wide')}${dayOf(now).startsWith(year) ? '' : ` ${year}`}`
}

function WhenRows({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  const now = useNow()
  const { startAt, endAt } = event
  const allDay = timeStyleOf(event, null) === 'allDay'
  const elsewhere = -new Date(startAt).getTimezoneOffset() * MINUTE_MS !== italianOffsetMs(startAt)
  const zone = elsewhere && !allDay ? ` (${t('home.italianTime')})` : ''

  if (countDays(event) === 1)
    return (
      <>
        <FactRow label={t('event.date')} value={fullDate(startAt, now)} />
        <FactRow label={t('event.time')} value={timeText(event, dayOf(startAt)) + zone} />
      </>
    )
  const moment = (at: Instant) => fullDate(at, now) + (allDay ? '' : `, ${timeOf(at)}${zone}`)
  return (
    <>
      <FactRow label={t('event.starts')} value={moment(startAt)} />
      {/* The end is exclusive, so whole days that end at midnight close on the day before. */}
      <FactRow label={t('event.ends')} value={moment(allDay ? toMs(endAt) - 1 : endAt)} />
    </>
  )
}

export function EventFacts({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  const fix = usePosition((position) => position.fix)
  const distance = fix && distanceWords(event, roundedKm(fix, event), fix.coarse)
  return (
    <View>
      <WhenRows event={event} />
      <FactRow label={t('event.price')} value={priceText(event)} />
      <FactRow label={t('event.address')} value={addressText(event)} />
      {distance && <FactRow label={t('event.distance')} value={distance.shown} />}
      <Row
        icon="storefront-outline"
        title={readable(event.businessName)}
        detail={t('event.venueHint')}
        onPress={() => router.push(`/v/${event.businessId}`)}
      />
    </View>
  )
}

export function EventPlace({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  if (!useCanDrawMap()) return null
  return (
    <View style={styles.place}>
      <PlaceMap place={event} label={t('map.of', { place: addressText(event) })} />
      {event.precision === 'town' && (
        <Text variant="small" tone="inkSoft">
          {t('map.approximate')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ place: { gap: SPACE.xs } })
