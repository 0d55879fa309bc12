import type { EventSummary } from '@nearby/domain/contracts/event'
import type { Day } from '@nearby/domain/day'
import { readable, venueName } from '@nearby/domain/readable'
import { t } from 'i18next'
import { memo } from 'react'
import { PixelRatio } from 'react-native'
import { useNow } from '@/device/clock'
import { Box } from '@/device/elements'
import { STYLE_TEXT_SCALE } from '@/device/text-scale'
import { priceText } from '@/locales/formats'
import { Poster } from '../poster/poster'
import { SaveButton } from '../save-button'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'
import { useCardStyles } from './card-styles'
import { openEvent } from './open-event'
import { distanceWords, statusLine, timeText } from './wording'

export type EventCardProps = {
  event: EventSummary
  /** From the user, or null without a position. */
  km?: number | null
  coarse?: boolean
  /** The day whose list this is. Without one the card shows its date. */
  listDay?: Day | null
  large?: boolean
}

export const EventCard = memo(function EventCard({
  event,
  km = null,
  coarse = false,
  listDay = null,
  large = false,
}: EventCardProps) {
  const styles = useCardStyles()
  // Very large text leaves no room for a title beside the poster.
  const stacked = large || PixelRatio.getFontScale() * STYLE_TEXT_SCALE > 1.4
  const status = statusLine(event, listDay, useNow())
  const title = readable(event.title)
  const venue = venueName(event)
  const time = timeText(event, listDay)
  const price = priceText(event)
  const distance = km === null ? null : distanceWords(event, km, coarse)
  const sentence = [
    title,
    venue,
    event.city,
    status?.text,
    time,
    price,
    distance?.spoken,
    event.example && t('common.example'),
  ]

  return (
    <Box testID="event-card" style={styles.card}>
      <Touchable
        aria-label={sentence.filter(Boolean).join(', ')}
        style={stacked ? styles.large : styles.row}
        onPress={() => openEvent(event)}
      >
        <Poster
          event={event}
          size={stacked ? 'card' : 'row'}
          style={stacked ? styles.largePoster : styles.rowPoster}
        />
        <Box style={styles.texts}>
          {status && (
            <Box style={[styles.status, styles.clearOfHeart]}>
              {status.tone === 'live' && <Box style={styles.liveDot} />}
              <Text variant="label" tone={status.tone} style={styles.shrinking}>
                {status.text}
              </Text>
            </Box>
          )}
          <Text
            variant={large ? 'headline' : 'title'}
            numberOfLines={2}
            style={styles.clearOfHeart}
          >
            {title}
          </Text>
          <Text variant="small" tone="inkSoft" numberOfLines={2}>
            <Text variant="small">{venue || event.city}</Text>
            {venue && ` · ${event.city}`}
          </Text>
          <Box style={styles.facts}>
            <Text variant="fact" style={listDay === null ? styles.datedTime : styles.time}>
              {time}
            </Text>
            <Text variant="fact">{price}</Text>
            {distance && (
              <Box style={styles.distance}>
                <Icon name="near-me" size={13} tone="highlight" />
                <Text variant="fact" tone="highlight">
                  {distance.shown}
                </Text>
              </Box>
            )}
          </Box>
        </Box>
      </Touchable>
      <SaveButton event={event} style={stacked ? styles.largeHeart : styles.rowHeart} />
    </Box>
  )
})
