import type { Decision, ReviewItem } from '@nearby/domain/contracts/moderation'
import { REPORT_REASONS } from '@nearby/domain/vocabulary'
import { router } from 'expo-router'
import { t } from 'i18next'
import { useState } from 'react'
import { View } from 'react-native'
import { momentText, nameText } from '@/components/community-wording'
import { Button } from '@/components/ui/button'
import { Confirm } from '@/components/ui/confirm'
import { ErrorLine } from '@/components/ui/field'
import { usePanelStyles } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { useAction } from '@/components/use-action'
import { decide, setBarred } from '@/data/moderation'
import { useNow } from '@/device/clock'

/** The app sends a reason as its code, then any details after a colon. */
function reasonText(reason: string): string {
  const code = REPORT_REASONS.find((known) => known === reason.split(':')[0])
  return code ? t(`moderation.reasons.${code}`) + reason.slice(code.length) : reason
}

function Suspend({ userId, name }: { userId: string; name: string }) {
  const [asking, setAsking] = useState(false)
  const suspend = useAction('moderation', () =>
    setBarred('suspension', userId, true).then(() => setAsking(false)),
  )
  const title = t('moderation.suspend.named', { name })
  return (
    <>
      <Button
        label={title}
        look="plain"
        disabled={suspend.disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          danger
          title={title}
          text={t('moderation.suspend.text')}
          action={t('moderation.suspend.action')}
          busy={suspend.busy}
          error={suspend.failure}
          onConfirm={() => suspend.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

export function ReviewCard({ item }: { item: ReviewItem }) {
  const styles = usePanelStyles()
  const now = useNow()
  const { targetType, targetId, authorId, title } = item
  const decision = useAction('moderation', async (action: Decision['action']) => {
    await decide({ targetType, targetId, action })
    showToast(t(`moderation.queue.done.${action}`))
  })
  const name = targetType === 'event' ? item.authorName : nameText(authorId, item.authorName)
  const facts = [
    t(`moderation.queue.${targetType}`),
    t('moderation.queue.reports', { count: item.reports }),
    momentText(item.firstReportedAt, now),
  ]
  const button = (action: Decision['action']) => ({
    label: t(`moderation.queue.${action}`),
    busy: decision.busy && decision.input === action,
    disabled: decision.disabled,
    style: styles.rest,
    onPress: () => decision.run(action),
  })
  return (
    <View testID="review-item" style={styles.panel}>
      <Text variant="label" tone="highlight">
        {facts.join(' · ')}
      </Text>
      <Text variant="smallStrong" tone="inkSoft">
        {[name, targetType === 'message' && (title ?? t('moderation.queue.private'))]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {targetType === 'event' && title && (
        <Row title={title} onPress={() => router.push(`/e/${targetId}`)} />
      )}
      {item.text ? (
        <Text selectable numberOfLines={targetType === 'event' ? 6 : undefined}>
          {item.text}
        </Text>
      ) : null}
      {item.reasons.map((reason) => (
        <Text key={reason} variant="small" tone="inkSoft">
          {`• ${reasonText(reason)}`}
        </Text>
      ))}
      {item.hidden && <Text variant="smallStrong">{t('moderation.queue.autoHidden')}</Text>}
      {item.authorSuspended && <Text variant="smallStrong">{t('moderation.suspend.done')}</Text>}
      {decision.failure && <ErrorLine text={decision.failure} />}
      <View style={styles.line}>
        <Button {...button('dismiss')} />
        <Button {...button('hide')} look="danger" />
      </View>
      {authorId && !item.authorSuspended && <Suspend userId={authorId} name={name} />}
    </View>
  )
}
