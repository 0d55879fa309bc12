import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventTense } from '@nearby/domain/contracts/dashboard'
import type { EventSummary } from '@nearby/domain/contracts/event'
import type { EventStatus } from '@nearby/domain/vocabulary'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { timeText } from '@/components/event-card/wording'
import { Loaded } from '@/components/loaded'
import { pagingProps } from '@/components/paging'
import { Poster } from '@/components/poster/poster'
import { Screen } from '@/components/screen'
import { Button, IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { Segmented } from '@/components/ui/segmented'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useOwnEvents } from '@/data/organiser'
import { GUTTER, SPACE } from '@/styles/metrics'
import type { Tone } from '@/styles/palette'
import { themedStyles } from '@/styles/theme'
import { EventActions } from './event-actions'
import { AsOwner } from './gates'

const TENSES: EventTense[] = ['upcoming', 'past']
const STATUS_TONES: Record<EventStatus, Tone> = {
  draft: 'highlight',
  published: 'live',
  cancelled: 'alert',
  hidden: 'alert',
}

function OwnEventRow({ event, onPress }: { event: EventSummary; onPress(): void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [status, time] = [t(`ownEvents.status.${event.status}`), timeText(event, null)]
  return (
    <Touchable
      testID="own-event"
      aria-label={`${event.title}, ${status}, ${time}`}
      style={styles.row}
      onPress={onPress}
    >
      <Poster event={event} size="row" style={styles.poster} />
      <View style={styles.texts}>
        <Text variant="label" tone={STATUS_TONES[event.status]}>
          {status}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="fact" tone="inkSoft">
          {time}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} tone="inkSoft" />
    </Touchable>
  )
}

export function Dashboard({ business }: { business: OwnBusiness }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [when, setWhen] = useState<EventTense>('upcoming')
  const [chosen, setChosen] = useState<EventSummary | null>(null)
  const query = useOwnEvents(business.id, when)
  const path = `/business/${business.id}` as const

  const header = (
    <View style={styles.header}>
      <View>
        <Row title={t('statistics.title')} onPress={() => router.push(`${path}/stats`)} />
        <Row title={t('business.publicPage')} onPress={() => router.push(`/v/${business.id}`)} />
        <Row title={t('business.registerAnother')} onPress={() => router.push('/business/new')} />
      </View>
      <Segmented<EventTense>
        label={t('common.tabs.events')}
        segments={TENSES.map((value) => ({ value, label: t(`ownEvents.tense.${value}`) }))}
        value={when}
        onChange={setWhen}
      />
    </View>
  )
  const failureTitle = t('common.eventsLoadFailed')
  const empty = (
    <Loaded query={query} failureTitle={failureTitle}>
      {() => (
        <Notice
          icon="calendar-blank-outline"
          title={t(`ownEvents.none.${when}`)}
          text={t('ownEvents.none.text')}
        />
      )}
    </Loaded>
  )

  return (
    <Screen
      title={business.name}
      scroll={false}
      actions={
        <IconButton
          icon="pencil"
          label={t('business.edit')}
          onPress={() => router.push(`${path}/edit`)}
        />
      }
      footer={
        <Button
          look="filled"
          label={t('ownEvents.new')}
          onPress={() => router.push(`${path}/event`)}
        />
      }
    >
      <FlatList
        data={query.data}
        renderItem={({ item }) => <OwnEventRow event={item} onPress={() => setChosen(item)} />}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        {...pagingProps(query, failureTitle)}
      />
      {chosen && <EventActions event={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  )
}

export default function DashboardScreen() {
  return <AsOwner>{(business) => <Dashboard business={business} />}</AsOwner>
}

const useStyles = themedStyles(({ rule }) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
  header: { gap: SPACE.l, paddingBottom: SPACE.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderColor: rule,
  },
  poster: { width: 48, height: 64, borderRadius: SPACE.s },
  texts: { flex: 1, gap: 2 },
}))
