import { type Day, dayBounds, daysBetween, italianOffsetMs, MINUTE_MS } from '@nearby/domain/day'
import type { Category } from '@nearby/domain/vocabulary'
import { t } from 'i18next'
import { StyleSheet } from 'react-native'
import { Heading, Text } from '@/components/ui/text'
import { Box } from '@/device/elements'
import { dayAndMonth, weekdayName } from '@/locales/formats'
import { SPACE } from '@/styles/metrics'

function dayText(day: Day, today: Day, category: Category): string {
  const relative = [
    t(category === 'nightlife' ? 'home.tonight' : 'home.today'),
    t('home.tomorrow'),
  ][daysBetween(today, day)]
  return relative
    ? `${relative} · ${weekdayName(day)} ${dayAndMonth(day)}`
    : `${weekdayName(day, 'wide')} ${dayAndMonth(day)}`
}

const deviceClockDiffers = (day: Day) =>
  Object.values(dayBounds(day)).some(
    (moment) => -moment.getTimezoneOffset() * MINUTE_MS !== italianOffsetMs(moment),
  )

type DayHeadingProps = {
  day: Day
  today: Day
  category: Category
  byDistance: boolean
  hasExamples: boolean
}

export function DayHeading({ day, today, category, byDistance, hasExamples }: DayHeadingProps) {
  const order = t(byDistance ? 'home.nearestFirst' : 'home.byStartTime')
  const notes = [
    deviceClockDiffers(day) && t('home.italianTime'),
    hasExamples && t('home.examples'),
  ].filter(Boolean)
  return (
    <Box style={styles.heading}>
      <Heading level={2} aria-live="polite" variant="label" tone="highlight">
        {dayText(day, today, category)}
      </Heading>
      <Text key={order} variant="label" tone="inkSoft">
        {order}
      </Text>
      {notes.length > 0 && (
        <Text variant="label" tone="inkSoft" style={styles.notes}>
          {notes.join(' · ')}
        </Text>
      )}
    </Box>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    paddingHorizontal: 2,
  },
  notes: { width: '100%' },
})
