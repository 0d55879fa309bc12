import type { Day } from '@nearby/domain/day'
import { t } from 'i18next'
import { memo } from 'react'
import { Text } from '@/components/ui/text'
import { Tab } from '@/components/ui/touchable'
import { Box } from '@/device/elements'
import { Gliding } from '@/device/motion'
import { dateText, dayOfMonth, weekdayName } from '@/locales/formats'
import { RADIUS } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { DAYS_SHOWN, type WeekDay } from './use-week'

const SLIDE_MS = 140

type DayCellProps = {
  day: Day
  count: number | null
  isToday: boolean
  selected: boolean
  onChoose(day: Day): void
}

const DayCell = memo(function DayCell({ day, count, isToday, selected, onChoose }: DayCellProps) {
  const styles = useStyles()
  const spoken = [
    isToday && t('home.today'),
    dateText(day, 'wide'),
    count !== null && t('home.eventCount', { count }),
  ]
  return (
    <Tab
      selected={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`day-${day}`}
      style={styles.cell}
      onSelect={() => onChoose(day)}
    >
      <Text
        compact
        variant="label"
        tone={selected ? 'onHighlight' : 'inkSoft'}
        style={styles.centred}
      >
        {isToday ? t('home.today') : weekdayName(day)}
      </Text>
      <Text
        compact
        variant="headline"
        tone={selected ? 'onHighlight' : count === 0 ? 'inkSoft' : 'ink'}
        style={styles.centred}
      >
        {dayOfMonth(day)}
      </Text>
      <Text
        compact
        variant="label"
        tone={selected ? 'onHighlight' : count ? 'highlight' : 'inkSoft'}
        style={styles.centred}
      >
        {count === null ? '\u00a0' : count || '–'}
      </Text>
    </Tab>
  )
})

export function DayStrip({
  week,
  index,
  onChoose,
}: {
  week: WeekDay[]
  index: number
  onChoose(day: Day): void
}) {
  const styles = useStyles()
  return (
    <Box>
      <Gliding
        ms={SLIDE_MS}
        style={[styles.marker, { transform: [{ translateX: `${100 * index}%` }] }]}
      />
      <Box role="tablist" aria-label={t('home.days')} style={styles.strip}>
        {week.map(({ day, count }, at) => (
          <DayCell
            key={day}
            day={day}
            count={count}
            isToday={at === 0}
            selected={at === index}
            onChoose={onChoose}
          />
        ))}
      </Box>
    </Box>
  )
}

const useStyles = themedStyles(({ highlight }) => ({
  strip: { flexDirection: 'row' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / DAYS_SHOWN}%`,
    borderRadius: RADIUS,
    backgroundColor: highlight,
  },
  cell: { flex: 1, paddingVertical: 6, borderRadius: RADIUS },
  centred: { textAlign: 'center', letterSpacing: 0 },
}))
