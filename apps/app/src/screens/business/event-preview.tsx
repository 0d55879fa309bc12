import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import type { EventSummary } from '@nearby/domain/contracts/event'
import { parseEuros } from '@nearby/domain/price'
import { readMoment } from '@nearby/domain/typed-time'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EventCard } from '@/components/event-card/event-card'
import { Heading, Text } from '@/components/ui/text'
import { priceText } from '@/locales/formats'
import { CategoryTheme } from '@/styles/theme'
import { type EventValues, eventBody } from './form-values'

// The card is a picture here: neither a finger, a keyboard nor a screen reader can open or save it.
const INERT = {
  inert: true,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
} as const

const useValues = () => useWatch<EventValues>() as EventValues

/** Null while a price is not an amount. */
function pricesOf(values: EventValues) {
  const [priceMin = null, priceMax = null] = [values.priceMin, values.priceMax].map((typed) =>
    typed.trim() ? parseEuros(typed) : null,
  )
  return Number.isNaN(priceMin) || Number.isNaN(priceMax) ? null : { priceMin, priceMax }
}

/** Says what the prices come to, so that nobody publishes "Free" by accident. */
export function PriceNote() {
  const { t } = useTranslation()
  const prices = pricesOf(useValues())
  return (
    prices && (
      <Text role="status" variant="small" tone="inkSoft">
        {t('ownEvents.price.reads', { price: priceText(prices) })}
      </Text>
    )
  )
}

export function EventPreview({ business }: { business: OwnBusiness }) {
  const { t } = useTranslation()
  const values = useValues()
  const body = eventBody(values)
  const [startAt, endAt] = [readMoment(body.startAt), readMoment(body.endAt)]
  const prices = pricesOf(values)
  const event: EventSummary | null =
    prices && startAt instanceof Date && endAt instanceof Date && endAt > startAt
      ? {
          ...business,
          ...values,
          ...prices,
          businessId: business.id,
          businessName: business.name,
          title: values.title.trim() || t('ownEvents.title'),
          startAt: startAt.toISOString(),
          endAt: endAt.toISOString(),
          province: values.province ?? business.province,
          posterColor: null,
          status: 'published',
          example: false,
        }
      : null
  return (
    <>
      <Heading level={2}>{t('ownEvents.preview')}</Heading>
      {event ? (
        <View testID="event-preview" {...INERT} style={styles.picture}>
          <CategoryTheme category={event.category}>
            <EventCard large event={event} />
          </CategoryTheme>
        </View>
      ) : (
        <Text tone="inkSoft">{t('ownEvents.previewHint')}</Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } })
