import type { EventSummary } from '@nearby/domain/contracts/event'
import { dayOf, timeOf } from '@nearby/domain/day'
import type { GoneFavourite } from '@nearby/domain/favourites'
import { readable } from '@nearby/domain/readable'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { changeFavourite } from '@/components/change-favourite'
import { EventRow } from '@/components/event-list'
import { Banner } from '@/components/ui/banner'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useOnline } from '@/data/connection'
import { useReminders } from '@/data/reminders'
import { useNow } from '@/device/clock'
import { SwipeAway } from '@/device/swipe-away'
import { dateText } from '@/locales/formats'
import { SPACE } from '@/styles/metrics'

function ReminderLine({ id }: { id: string }) {
  const { t } = useTranslation()
  const now = useNow()
  const fireAt = useReminders(({ access, times }) => (access === 'on' ? times[id] : undefined))
  if (fireAt === undefined || fireAt <= now) return null
  return (
    <View style={styles.reminder}>
      <Icon name="bell-outline" size={14} tone="inkSoft" />
      <Text variant="fact" tone="inkSoft" style={styles.shrinking}>
        {t('favourites.reminderAt', { day: dateText(dayOf(fireAt)), time: timeOf(fireAt) })}
      </Text>
    </View>
  )
}

/** A swipe to the left removes it, and so does its heart. */
export const SavedRow = memo(function SavedRow({ event }: { event: EventSummary }) {
  const { t } = useTranslation()
  return (
    <View>
      <SwipeAway
        enabled={useOnline()}
        behind={
          <View aria-hidden style={styles.behind}>
            <Text variant="strong" tone="alert">
              {t('favourites.removeShort')}
            </Text>
          </View>
        }
        onSwipe={() => changeFavourite(event.id, null)}
      >
        <EventRow event={event} />
      </SwipeAway>
      <ReminderLine id={event.id} />
    </View>
  )
})

export function GoneRow({ id, title }: GoneFavourite) {
  const { t } = useTranslation()
  const remove = { label: t('favourites.removeShort'), onPress: () => changeFavourite(id, null) }
  return (
    <Banner
      title={t('common.eventGone')}
      text={title && readable(title)}
      action={useOnline() ? remove : undefined}
    />
  )
}

const styles = StyleSheet.create({
  behind: { width: 160, alignItems: 'flex-end', justifyContent: 'center', padding: SPACE.l },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.s,
  },
  shrinking: { flexShrink: 1 },
})
