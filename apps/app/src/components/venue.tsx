// How a business shows, on its page and on the map.
import type { Place } from '@nearby/domain/contracts/place'
import type { VenuePin } from '@nearby/domain/contracts/venue'
import { readableAddress } from '@nearby/domain/readable'
import type { BusinessKind } from '@nearby/domain/vocabulary'
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { imageAddress } from '@/data/api'
import { RADIUS } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { Icon, type IconName } from './ui/icon'

export const KIND_ICONS: Record<BusinessKind, IconName> = {
  club: 'music',
  bar: 'glass-cocktail',
  organiser: 'calendar-star',
  festival_committee: 'tent',
}

/** `Piazza Cavour 1, Rimini (RN)`. */
export const addressText = ({ address, city, province }: Place): string =>
  [readableAddress(address), `${city} (${province})`].filter(Boolean).join(', ')

/** The whole logo, or without one the icon of the business's kind. */
export function VenueLogo({ venue: { logoUrl, kind } }: { venue: VenuePin }) {
  const styles = useStyles()
  const [failed, setFailed] = useState<string | null>(null)
  return (
    <View aria-hidden testID="venue-logo" style={styles.frame}>
      {logoUrl && logoUrl !== failed ? (
        <Image
          accessibilityLabel=""
          source={imageAddress(logoUrl, 'row')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setFailed(logoUrl)}
        />
      ) : (
        <Icon name={KIND_ICONS[kind]} size={32} tone="highlight" />
      )}
    </View>
  )
}

const useStyles = themedStyles(({ well, rule }) => ({
  frame: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: well,
  },
}))
