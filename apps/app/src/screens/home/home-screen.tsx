import { type Day, shiftDay } from '@nearby/domain/day'
import { t } from 'i18next'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CategoryToggle } from '@/components/category-toggle'
import { CardSkeletons } from '@/components/event-card/card-skeletons'
import { LoadFailure } from '@/components/loaded'
import { ageText, OfflineBanner } from '@/components/offline-banner'
import { Page } from '@/components/screen'
import { Banner } from '@/components/ui/banner'
import { useOnline } from '@/data/connection'
import { refreshDayLists } from '@/data/day-lists'
import { useCategory } from '@/data/preferences'
import { useViewpoint } from '@/data/viewpoint'
import { useNow } from '@/device/clock'
import { Box } from '@/device/elements'
import { hapticTick } from '@/device/haptics'
import { SideSwipe } from '@/device/side-swipe'
import { GUTTER, SPACE } from '@/styles/metrics'
import { DayEnding } from './day-ending'
import { DayHeading } from './day-heading'
import { DayList } from './day-list'
import { DayStrip } from './day-strip'
import { HomeHeader } from './home-header'
import { PlacePicker } from './place-picker'
import { PositionBanner } from './position-banner'
import { useSteadyFix } from './use-steady-fix'
import { DAYS_SHOWN, useWeek } from './use-week'

export function HomeScreen() {
  const now = useNow()
  const online = useOnline()
  const category = useCategory()
  const { fix, touchHandlers } = useSteadyFix()
  const viewpoint = useViewpoint(fix)
  const [wantedDay, setWantedDay] = useState<Day | null>(null)
  const [pickingPlace, setPickingPlace] = useState(false)
  const week = useWeek({ now, wantedDay, category, viewpoint })
  const { day, index, reached, error } = week

  const pickPlace = useCallback(() => setPickingPlace(true), [])
  const chooseDay = useCallback((chosen: Day) => {
    hapticTick()
    setWantedDay(chosen)
  }, [])

  const header = (
    <Box style={styles.listHeader}>
      <OfflineBanner updatedAt={week.updatedAt} />
      {online && reached && error && (
        <Banner
          title={t('home.refreshFailed')}
          text={ageText(week.updatedAt, now)}
          action={{ label: t('common.retry'), onPress: refreshDayLists }}
        />
      )}
      <PositionBanner abroad={viewpoint.abroad} onPickPlace={pickPlace} />
      <DayHeading
        day={day}
        today={week.today}
        category={category}
        byDistance={viewpoint.fix !== null}
        hasExamples={reached?.some(({ event }) => event.example) ?? false}
      />
    </Box>
  )
  const footer = reached ? (
    <DayEnding week={week} category={category} province={viewpoint.province} onChoose={chooseDay} />
  ) : error ? (
    <LoadFailure title={t('common.eventsLoadFailed')} query={{ error, refetch: refreshDayLists }} />
  ) : (
    <CardSkeletons largeFirst />
  )

  return (
    <Page>
      <Box style={styles.controls}>
        <HomeHeader viewpoint={viewpoint} onPickPlace={pickPlace} />
        <CategoryToggle />
        <DayStrip week={week.week} index={index} onChoose={chooseDay} />
      </Box>
      <View style={styles.fill} {...touchHandlers}>
        <SideSwipe
          canGoBack={index > 0}
          canGoForward={index < DAYS_SHOWN - 1}
          onSwipe={(step) => chooseDay(shiftDay(day, step))}
        >
          <DayList
            listId={`${day} ${category} ${viewpoint.province}`}
            day={day}
            category={category}
            reached={reached}
            coarse={viewpoint.fix?.coarse ?? false}
            header={header}
            footer={footer}
            onEndReached={week.more?.error ? undefined : week.more?.load}
          />
        </SideSwipe>
      </View>
      {pickingPlace && <PlacePicker onClose={() => setPickingPlace(false)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
    gap: SPACE.s,
  },
  fill: { flex: 1 },
  listHeader: { gap: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
})
