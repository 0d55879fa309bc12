import type { EventSummary } from '@nearby/domain/contracts/event'
import { readable } from '@nearby/domain/readable'
import { sharePath } from '@nearby/domain/share-link'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { timeText } from '@/components/event-card/wording'
import { NavigateButton } from '@/components/navigate-button'
import { Button } from '@/components/ui/button'
import { showToast } from '@/components/ui/toast'
import { shareLink } from '@/device/outside'
import { SERVER_URL } from '@/device/server-address'
import { SPACE } from '@/styles/metrics'

/** The row of outlined buttons under the title. */
export function EventPills({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  function share() {
    const text = [readable(event.title), timeText(event, null), event.city].join(' · ')
    shareLink(text, SERVER_URL + sharePath(event.id)).then(
      (outcome) => outcome === 'copied' && showToast(t('event.linkCopied')),
      () => showToast(t('event.shareFailed')),
    )
  }
  return (
    <View style={styles.pills}>
      <NavigateButton
        to={event}
        businessId={event.businessId}
        eventId={event.id}
        style={styles.pill}
      />
      <Button
        icon="share-variant-outline"
        label={t('event.share')}
        style={styles.pill}
        onPress={share}
      />
      <Button
        icon="chat-outline"
        label={t('chat.title')}
        style={styles.pill}
        onPress={() => router.push(`/e/${event.id}/chat`)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  pill: { flexGrow: 1, paddingHorizontal: SPACE.m },
})
