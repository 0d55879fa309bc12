import { readable } from '@nearby/domain/readable'
import { useLocalSearchParams } from 'expo-router'
import { StyleSheet } from 'react-native'
import { timeText } from '@/components/event-card/wording'
import { Loaded } from '@/components/loaded'
import { Poster } from '@/components/poster/poster'
import { Screen } from '@/components/screen'
import { EventTheme } from '@/components/shown-theme'
import { Heading, Text } from '@/components/ui/text'
import { useEvent } from '@/data/events'
import { priceText } from '@/locales/formats'
import { RADIUS } from '@/styles/metrics'

export default function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { query, known } = useEvent(id)
  return (
    <EventTheme category={known?.category}>
      <Screen>
        <Loaded query={{ ...query, data: known }}>
          {(event) => (
            <>
              <Poster event={event} size="full" style={styles.poster} />
              <Heading level={1}>{readable(event.title)}</Heading>
              <Text variant="fact">{`${timeText(event, null)} · ${priceText(event)}`}</Text>
              <Text>{query.data?.description}</Text>
            </>
          )}
        </Loaded>
      </Screen>
    </EventTheme>
  )
}

const styles = StyleSheet.create({ poster: { aspectRatio: 1.1, borderRadius: RADIUS } })
