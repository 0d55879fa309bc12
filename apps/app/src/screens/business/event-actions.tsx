import type { EventSummary } from '@nearby/domain/contracts/event'
import { toMs } from '@nearby/domain/day'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { openEvent } from '@/components/event-card/open-event'
import { timeText } from '@/components/event-card/wording'
import { OfflineBanner } from '@/components/offline-banner'
import { Button } from '@/components/ui/button'
import { Confirm } from '@/components/ui/confirm'
import { ErrorLine } from '@/components/ui/field'
import { Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { failureOf } from '@/data/api'
import { useOnline } from '@/data/connection'
import { type EventAction, useEventAction } from '@/data/organiser'
import { useNow } from '@/device/clock'
import { errorText } from '@/locales/error-text'

/** What the owner can do with one event, given its status. */
export function EventActions({ event, onClose }: { event: EventSummary; onClose(): void }) {
  const { t } = useTranslation()
  const online = useOnline()
  const toCome = toMs(event.endAt) > useNow()
  const action = useEventAction(event.id)
  const [asking, setAsking] = useState<'cancel' | 'delete' | null>(null)
  const { status } = event
  const failure = action.error && failureOf(action.error)
  const error = failure ? errorText(failure.fields?.endAt ?? failure.error, 'business') : undefined

  const run = (name: EventAction) =>
    action.mutate(name, {
      onSuccess() {
        onClose()
        showToast(t(`business.done.${name}`))
      },
    })
  const closeAnd = (go: () => void) => () => {
    onClose()
    go()
  }
  const open = (screen: string) =>
    closeAnd(() => router.push(`/business/${event.businessId}/${screen}=${event.id}`))

  if (asking)
    return (
      <Confirm
        danger
        title={t(`ownEvents.${asking}.title`)}
        text={t(`ownEvents.${asking}.text`, { title: event.title, time: timeText(event, null) })}
        action={t(`ownEvents.${asking}.action`)}
        decline={t('ownEvents.keep')}
        busy={action.isPending}
        error={error}
        onConfirm={() => run(asking)}
        onClose={onClose}
      />
    )

  const isLive = status === 'published' && toCome
  const ending = status === 'draft' ? 'delete' : isLive ? 'cancel' : null
  return (
    <Sheet title={event.title} onClose={onClose}>
      <Text variant="fact" tone="inkSoft">
        {timeText(event, null)}
      </Text>
      {status === 'hidden' && <Text tone="alert">{t('business.errors.event_hidden')}</Text>}
      <View>
        {(status === 'published' || status === 'cancelled') && (
          <Row title={t('ownEvents.view')} onPress={closeAnd(() => openEvent(event))} />
        )}
        {(status === 'draft' || isLive) && (
          <Row title={t('ownEvents.edit')} onPress={open('event?edit')} />
        )}
        {status !== 'hidden' && (
          <Row title={t('ownEvents.duplicate')} onPress={open('event?copy')} />
        )}
        {status !== 'draft' && <Row title={t('statistics.title')} onPress={open('stats?event')} />}
      </View>
      <OfflineBanner />
      {error ? <ErrorLine text={error} /> : null}
      {status === 'draft' && toCome && (
        <Button
          look="filled"
          label={t('ownEvents.publish')}
          busy={action.isPending}
          disabled={!online}
          onPress={() => run('publish')}
        />
      )}
      {ending && (
        <Button
          look="danger"
          label={t(`ownEvents.${ending}.action`)}
          disabled={!online}
          onPress={() => setAsking(ending)}
        />
      )}
    </Sheet>
  )
}
