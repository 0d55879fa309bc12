import { useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { GoneNotice } from '@/components/gone-notice'
import { Loaded } from '@/components/loaded'
import { PagedEvents } from '@/components/paged-events'
import { Screen } from '@/components/screen'
import { Text } from '@/components/ui/text'
import { failureOf } from '@/data/api'
import { countAction } from '@/data/counts'
import { useVenue } from '@/data/venues'
import { VenueProfile } from './venue-profile'

export default function VenueScreen() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useVenue(id)
  const businessId = query.data?.id
  useEffect(() => {
    if (businessId) countAction({ kind: 'profile_open', businessId, eventId: null })
  }, [businessId])

  return (
    <Screen scroll={false}>
      {failureOf(query.error).status === 404 ? (
        <GoneNotice title={t('venue.gone')} />
      ) : (
        <Loaded fills query={query}>
          {(venue) => (
            <PagedEvents
              query={query}
              events={venue.events}
              ListHeaderComponent={<VenueProfile venue={venue} />}
              ListEmptyComponent={<Text tone="inkSoft">{t('venue.noEvents')}</Text>}
            />
          )}
        </Loaded>
      )}
    </Screen>
  )
}
