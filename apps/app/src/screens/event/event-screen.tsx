import type { EventDetail, EventSummary } from '@nearby/domain/contracts/event'
import { toMs } from '@nearby/domain/day'
import { readable } from '@nearby/domain/readable'
import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { statusLine } from '@/components/event-card/wording'
import { GoneNotice } from '@/components/gone-notice'
import { orSayUnopened } from '@/components/leave-app'
import { Loaded } from '@/components/loaded'
import { Poster } from '@/components/poster/poster'
import { SaveButton } from '@/components/save-button'
import { goBack, Screen } from '@/components/screen'
import { EventTheme } from '@/components/shown-theme'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Heading, Text } from '@/components/ui/text'
import { failureOf } from '@/data/api'
import { countAction, countView } from '@/data/counts'
import { useEvent } from '@/data/events'
import { useNow } from '@/device/clock'
import { holdLinkedEvent } from '@/device/linked-event'
import { openPage } from '@/device/outside'
import { RADIUS, SPACE } from '@/styles/metrics'
import { EventFacts, EventPlace } from './event-facts'
import { EventPills } from './event-pills'
import { ReportEvent } from './report-event'

function EventTitle({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  const status = statusLine(event, null, useNow())
  return (
    <View style={styles.title}>
      <Text variant="label" tone={status?.tone ?? 'highlight'}>
        {status?.text ??
          `${t(`common.category.${event.category}`)} · ${t(`common.venueType.${event.venueType}`)}`}
      </Text>
      <Heading level={1} variant="display">
        {readable(event.title)}
      </Heading>
    </View>
  )
}

function TicketsButton({ event: { id, businessId }, url }: { event: EventDetail; url: string }) {
  const { t } = useTranslation()
  return (
    <Button
      look="filled"
      icon="ticket-outline"
      label={t('event.tickets')}
      onPress={() => {
        countAction({ kind: 'ticket_click', businessId, eventId: id })
        orSayUnopened(openPage(url))
      }}
    />
  )
}

export default function EventScreen() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { query, known } = useEvent(id)
  const now = useNow()
  const gone = failureOf(query.error).status === 404
  const event = gone ? undefined : known
  const detail = gone ? undefined : query.data

  useFocusEffect(useCallback(() => holdLinkedEvent(id, goBack), [id]))
  useEffect(() => {
    if (detail) countView(detail.businessId, detail.id)
  }, [detail])

  const onSale = detail?.status === 'published' && toMs(detail.endAt) > now
  return (
    <EventTheme category={known?.category}>
      <Screen
        actions={event && <SaveButton event={event} />}
        footer={
          onSale && detail.ticketUrl && <TicketsButton event={detail} url={detail.ticketUrl} />
        }
      >
        {gone && <GoneNotice title={t('common.eventGone')} />}
        {event && (
          <>
            <Poster event={event} size="full" style={event.posterUrl ? styles.flyer : styles.art} />
            <EventTitle event={event} />
            {event.example && <Banner title={t('event.example')} text={t('event.exampleHint')} />}
            <EventPills event={event} />
            <EventFacts event={event} />
          </>
        )}
        {!gone && (
          <Loaded query={query} failureTitle={event && t('event.restFailed')}>
            {({ description }) => (description ? <Text selectable>{description}</Text> : null)}
          </Loaded>
        )}
        {event && <EventPlace event={event} />}
        {event && <ReportEvent id={id} />}
      </Screen>
    </EventTheme>
  )
}

const styles = StyleSheet.create({
  // Most flyers are upright, and their small print must be readable.
  flyer: { aspectRatio: 0.9, borderRadius: RADIUS },
  art: { aspectRatio: 1.1, borderRadius: RADIUS },
  title: { gap: SPACE.xs },
})
