import type { Statistics, StatPeriod } from '@nearby/domain/contracts/dashboard'
import { STAT_KINDS, type StatKind } from '@nearby/domain/vocabulary'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { Loaded } from '@/components/loaded'
import { Screen } from '@/components/screen'
import { usePanelStyles } from '@/components/ui/panel'
import { Segmented } from '@/components/ui/segmented'
import { Heading, Text } from '@/components/ui/text'
import { useOwnEvent, useStatistics } from '@/data/organiser'
import { LANGUAGE } from '@/locales'
import { dayAndMonth } from '@/locales/formats'
import { usePalette } from '@/styles/theme'
import { AsOwner } from './gates'

const PERIODS: StatPeriod[] = ['7', '30']
const CHART_HEIGHT = 64
/** An empty day still shows as a line. */
const LEAST_BAR = 2

const figure = (count: number) => count.toLocaleString(LANGUAGE)

function DailyChart({
  kind,
  statistics: { totals, days },
}: {
  kind: StatKind
  statistics: Statistics
}) {
  const { t } = useTranslation()
  const { panel } = usePanelStyles()
  const { highlight, outline } = usePalette()
  const name = t(`statistics.kind.${kind}`)
  const peak = Math.max(...days.map((day) => day[kind]))
  const counted = days
    .filter((day) => day[kind] > 0)
    .map((day) => `${dayAndMonth(day.day, 'wide')}: ${day[kind]}`)
  const spoken = [t('statistics.total', { name, total: totals[kind] }), ...counted].join('. ')
  const slot = 100 / days.length
  return (
    <View accessible role="img" aria-label={spoken} testID={`chart-${kind}`} style={panel}>
      <View style={styles.ends}>
        <Text variant="strong">{name}</Text>
        <Text variant="headline">{figure(totals[kind])}</Text>
      </View>
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.map((day, at) => {
          const height = LEAST_BAR + (day[kind] / (peak || 1)) * (CHART_HEIGHT - LEAST_BAR)
          return (
            <Rect
              key={day.day}
              x={`${(at + 0.15) * slot}%`}
              y={CHART_HEIGHT - height}
              width={`${0.7 * slot}%`}
              height={height}
              rx={1}
              fill={day[kind] > 0 ? highlight : outline}
            />
          )
        })}
      </Svg>
      <View style={styles.ends}>
        <Text compact variant="fact" tone="inkSoft">
          {days[0] && dayAndMonth(days[0].day)}
        </Text>
        <Text compact variant="fact" tone="inkSoft">
          {peak > 0 && t('statistics.peak', { peak: figure(peak) })}
        </Text>
        <Text compact variant="fact" tone="inkSoft">
          {t('statistics.today')}
        </Text>
      </View>
    </View>
  )
}

function Charts({ businessId, name }: { businessId: string; name: string }) {
  const { t } = useTranslation()
  const { event: eventId } = useLocalSearchParams<{ event?: string }>()
  const [period, setPeriod] = useState<StatPeriod>('7')
  const event = useOwnEvent(eventId)
  return (
    <Screen title={t('statistics.title')}>
      <Heading level={2}>{eventId ? (event.data?.title ?? '…') : name}</Heading>
      <Segmented<StatPeriod>
        label={t('statistics.period')}
        segments={PERIODS.map((value) => ({
          value,
          label: t('statistics.days', { days: value }),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Loaded query={useStatistics(businessId, period, eventId)}>
        {(statistics) =>
          STAT_KINDS.map((kind) => <DailyChart key={kind} kind={kind} statistics={statistics} />)
        }
      </Loaded>
      <Text variant="small" tone="inkSoft">
        {t('statistics.note')}
      </Text>
    </Screen>
  )
}

export default function StatisticsScreen() {
  return <AsOwner>{({ id, name }) => <Charts businessId={id} name={name} />}</AsOwner>
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
})
