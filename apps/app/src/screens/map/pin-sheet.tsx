import type { VenuePin } from '@nearby/domain/contracts/venue'
import type { Point } from '@nearby/domain/distance'
import { readable } from '@nearby/domain/readable'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { NavigateButton } from '@/components/navigate-button'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { addressText, VenueLogo } from '@/components/venue'
import { SPACE } from '@/styles/metrics'
import { PinList } from './pin-list'

type PinSheetProps = {
  /** One pin, or several on one spot to choose from. */
  opened: VenuePin | VenuePin[]
  from: Point
  onPin(pin: VenuePin): void
  onClose(): void
}

export function PinSheet({ opened, from, onPin, onClose }: PinSheetProps) {
  const { t } = useTranslation()
  if (Array.isArray(opened))
    return (
      <Sheet tall title={t('map.cluster', { count: opened.length })} onClose={onClose}>
        <PinList pins={opened} from={from} onPin={onPin} />
      </Sheet>
    )
  return (
    <Sheet title={readable(opened.name)} onClose={onClose}>
      <View style={styles.venue}>
        <VenueLogo venue={opened} />
        <View style={styles.fill}>
          <Text variant="label" tone="highlight">
            {t(`business.kind.${opened.kind}`)}
          </Text>
          <Text>{addressText(opened)}</Text>
          {opened.precision === 'town' && (
            <Text variant="small" tone="inkSoft">
              {t('map.approximate')}
            </Text>
          )}
        </View>
      </View>
      <Button
        icon="storefront-outline"
        label={t('map.profile')}
        onPress={() => {
          onClose()
          router.push(`/v/${opened.id}`)
        }}
      />
      <NavigateButton filled to={opened} businessId={opened.id} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  venue: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  fill: { flex: 1 },
})
