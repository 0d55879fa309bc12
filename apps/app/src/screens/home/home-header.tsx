import { provinceOf } from '@nearby/domain/provinces'
import type { Viewpoint } from '@nearby/domain/reach'
import { router } from 'expo-router'
import { t } from 'i18next'
import { memo } from 'react'
import { useWindowDimensions } from 'react-native'
import { provinceText } from '@/components/province-picker'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Heading, Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { Box } from '@/device/elements'
import { PILL_RADIUS, SPACE, TOUCH } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'

function placeText({ province, withinRadius }: Viewpoint): string {
  if (province === null) return t('common.province.any')
  return withinRadius
    ? t('home.place.near', { name: provinceOf(province).capital.name })
    : provinceText(province)
}

export const HomeHeader = memo(function HomeHeader({
  viewpoint,
  onPickPlace,
}: {
  viewpoint: Viewpoint
  onPickPlace(): void
}) {
  const styles = useStyles()
  const roomy = useWindowDimensions().width >= 360
  const place = placeText(viewpoint)
  return (
    <Box style={styles.header}>
      <Heading level={1} compact variant="display" style={styles.brand}>
        nearby
      </Heading>
      {/* A new pill for a new name: one that changed its width would shift under the finger. */}
      <Touchable
        key={place}
        aria-label={t('home.place.change', { place })}
        style={styles.place}
        onPress={onPickPlace}
      >
        {roomy && <Icon name="map-marker-outline" size={15} tone="highlight" />}
        <Text compact variant="fact" tone="highlight" numberOfLines={1} style={styles.name}>
          {place}
        </Text>
        <Icon name="chevron-down" size={16} tone="highlight" />
      </Touchable>
      <IconButton
        outlined
        icon="magnify"
        label={t('home.search')}
        onPress={() => router.push('/search')}
      />
    </Box>
  )
})

const useStyles = themedStyles(({ rule }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  brand: { flexGrow: 1, flexShrink: 0 },
  place: {
    flexShrink: 1,
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: rule,
  },
  name: { flexShrink: 1 },
}))
