import type { Day } from '@nearby/domain/day'
import { countAfterMidnight } from '@nearby/domain/reach'
import type { Category } from '@nearby/domain/vocabulary'
import { router } from 'expo-router'
import { t } from 'i18next'
import { LoadFailure, Spinner } from '@/components/loaded'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Box } from '@/device/elements'
import { dateText } from '@/locales/formats'
import type { Week } from './use-week'

type DayEndingProps = {
  week: Week
  category: Category
  province: string | null
  onChoose(day: Day): void
}

/** What follows a loaded day's cards: more pages, the night's late starts, or where else to look. */
export function DayEnding({
  week: { week, index, day, reached, more },
  category,
  province,
  onChoose,
}: DayEndingProps) {
  if (more)
    return more.error ? (
      <LoadFailure
        title={t('common.eventsLoadFailed')}
        query={{ error: more.error, refetch: more.load }}
      />
    ) : (
      <Spinner />
    )

  const next = week[index + 1]
  const lateStarts =
    category === 'nightlife' && next?.reached ? countAfterMidnight(next.reached, next.day) : 0
  const nextWithEvents = [...week.slice(index + 1), ...week.slice(0, index)].find(
    ({ count }) => count,
  )
  const searchOn = () =>
    router.push({
      pathname: '/search',
      params: { from: day, category, ...(province && { province }) },
    })

  return (
    <Box>
      {week[index]?.count === 0 && (
        <Notice
          icon="calendar-blank-outline"
          title={t(reached?.length ? 'home.allEnded' : 'home.empty')}
        >
          {nextWithEvents && (
            <Button
              look="filled"
              label={t('home.nextDay', { day: dateText(nextWithEvents.day) })}
              onPress={() => onChoose(nextWithEvents.day)}
            />
          )}
          <Button icon="magnify" label={t('home.widen')} onPress={searchOn} />
        </Notice>
      )}
      {next && lateStarts > 0 && (
        <Button
          look="plain"
          icon="weather-night"
          label={t('home.afterMidnight', { count: lateStarts })}
          onPress={() => onChoose(next.day)}
        />
      )}
    </Box>
  )
}
