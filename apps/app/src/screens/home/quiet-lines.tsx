import type { Reached } from '@nearby/domain/reach'
import { readable } from '@nearby/domain/readable'
import { t } from 'i18next'
import { memo } from 'react'
import { openEvent } from '@/components/event-card/open-event'
import { distanceWords } from '@/components/event-card/wording'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

export const EndedLine = memo(function EndedLine({
  item: { event, km },
  coarse,
}: {
  item: Reached
  coarse: boolean
}) {
  const styles = useStyles()
  const title = readable(event.title)
  const distance = km === null ? null : distanceWords(event, km, coarse)
  const sentence = [title, event.city, t('card.ended'), distance?.spoken].filter(Boolean).join(', ')
  return (
    <Touchable
      testID="event-card"
      aria-label={sentence}
      style={styles.line}
      onPress={() => openEvent(event)}
    >
      <Text variant="label" tone="inkSoft">
        {t('card.ended')}
      </Text>
      <Text variant="small" tone="inkSoft" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {distance && (
        <Text variant="fact" tone="inkSoft">
          {distance.shown}
        </Text>
      )}
    </Touchable>
  )
})

export function FoldedLine({ count, onPress }: { count: number; onPress(): void }) {
  const styles = useStyles()
  return (
    <Touchable aria-expanded={false} style={styles.line} onPress={onPress}>
      <Text variant="label" tone="inkSoft" style={styles.title}>
        {t('home.endedEarlier', { count })}
      </Text>
      <Icon name="chevron-down" size={18} tone="inkSoft" />
    </Touchable>
  )
}

const useStyles = themedStyles(({ rule }) => ({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
  },
  title: { flex: 1 },
}))
