import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { CardSkeletons } from '@/components/event-card/card-skeletons'
import { Loaded } from '@/components/loaded'
import { PagedEvents } from '@/components/paged-events'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useSearch } from '@/data/search'
import { SPACE } from '@/styles/metrics'
import { FilterForm } from './filter-form'
import { filterSummary } from './filter-summary'
import { useFilters } from './use-filters'

/** The results follow the filters as they change. The form folds away to give them the screen. */
export default function SearchScreen() {
  const { t } = useTranslation()
  const filters = useFilters()
  const { applied, faults } = filters
  const query = useSearch(applied, !faults)
  const [folded, setFolded] = useState(false)
  const formShown = !folded || faults !== undefined

  const events = query.data ?? []
  const count = query.hasNextPage
    ? t('search.foundMore', { count: events.length })
    : t('search.found', { count: events.length })
  const header = (
    <View style={styles.header}>
      {formShown ? (
        <FilterForm filters={filters} />
      ) : (
        <Row
          icon="tune-variant"
          title={t('search.filters')}
          detail={filterSummary(applied)}
          onPress={() => setFolded(false)}
        />
      )}
      {events.length > 0 && (
        <Text role="status" variant="label" tone="highlight">
          {`${count} · ${t('home.byStartTime')}`}
        </Text>
      )}
    </View>
  )
  const nothing = (
    <Loaded query={query} failureTitle={t('common.eventsLoadFailed')} waiting={<CardSkeletons />}>
      {() => <Notice icon="magnify" title={t('search.none')} text={t('search.noneHint')} />}
    </Loaded>
  )
  function showResults() {
    Keyboard.dismiss()
    setFolded(true)
  }

  return (
    <Screen
      title={t('search.title')}
      scroll={false}
      actions={<Button compact look="plain" label={t('search.reset')} onPress={filters.reset} />}
      footer={
        formShown && (
          <Button
            look="filled"
            label={t('search.show')}
            disabled={faults !== undefined}
            onPress={showResults}
          />
        )
      }
    >
      <PagedEvents
        // Folding starts the list again at its top.
        key={String(folded)}
        query={query}
        events={events}
        ListHeaderComponent={header}
        ListEmptyComponent={faults ? null : nothing}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACE.l } })
