import type { EventSummary } from '@nearby/domain/contracts/event'
import { type GoneFavourite, groupFavourites } from '@nearby/domain/favourites'
import { useQuery } from '@tanstack/react-query'
import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { GuestNotice } from '@/components/guest-notice'
import { Loaded } from '@/components/loaded'
import { ReminderNote } from '@/components/reminder-note'
import { CONTENT, Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Heading } from '@/components/ui/text'
import { favouritesQuery, useFavourites } from '@/data/favourites'
import { useMember } from '@/data/session'
import { useNow } from '@/device/clock'
import { SPACE } from '@/styles/metrics'
import { GoneRow, SavedRow } from './rows'

type Item = EventSummary | GoneFavourite

const renderItem = ({ item }: { item: Item }) =>
  'startAt' in item ? <SavedRow event={item} /> : <GoneRow {...item} />

function Groups() {
  const { t } = useTranslation()
  const { events, gone } = useFavourites(({ shown }) => shown)
  const { upcoming, past } = groupFavourites(events, useNow())
  const sections = [
    { key: 'upcoming', data: upcoming } as const,
    { key: 'unavailable', data: gone } as const,
    { key: 'past', data: past } as const,
  ].filter(({ data }) => data.length > 0)

  return (
    <SectionList<Item, (typeof sections)[number]>
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={({ section }) => (
        <Heading level={2}>{t(`favourites.${section.key}`)}</Heading>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={[CONTENT.padded, styles.list]}
      ListHeaderComponent={upcoming.length > 0 ? ReminderNote : null}
      ListEmptyComponent={
        <Notice icon="heart-outline" title={t('favourites.empty')} text={t('favourites.emptyText')}>
          <Button label={t('common.toEvents')} onPress={() => router.navigate('/')} />
        </Notice>
      }
    />
  )
}

function OwnFavourites() {
  const { t } = useTranslation()
  const query = useQuery(favouritesQuery)
  const { refetch } = query
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  return (
    <Loaded fills query={query} failureTitle={t('common.eventsLoadFailed')}>
      {() => <Groups />}
    </Loaded>
  )
}

export default function FavouritesScreen() {
  const { t } = useTranslation()
  const member = useMember()
  return (
    <Screen tab scroll={!member} title={t('common.tabs.saved')}>
      {member ? <OwnFavourites key={member.id} /> : <GuestNotice icon="heart-outline" />}
    </Screen>
  )
}

const styles = StyleSheet.create({ list: { gap: SPACE.m } })
