import { MINUTE_MS } from '@nearby/domain/day'
import { t } from 'i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { useOnline } from '@/data/connection'
import { useNow } from '@/device/clock'
import { Banner } from './ui/banner'

/** `Updated 5 min ago`. */
export function ageText(updatedAt: number, now: number): string {
  const minutes = Math.floor((now - updatedAt) / MINUTE_MS)
  if (minutes < 1) return t('common.updated.now')
  if (minutes < 60) return t('common.updated.minutes', { count: minutes })
  const hours = Math.floor(minutes / 60)
  return hours < 48
    ? t('common.updated.hours', { count: hours })
    : t('common.updated.days', { count: Math.floor(hours / 24) })
}

/** Nothing while online. `updatedAt` is when the content under it was last loaded. */
export function OfflineBanner({
  updatedAt,
  style,
}: {
  updatedAt?: number
  style?: StyleProp<ViewStyle>
}) {
  const now = useNow()
  if (useOnline()) return null
  return (
    <View style={style}>
      <Banner
        icon="cloud-off-outline"
        title={t('common.offline')}
        text={updatedAt ? ageText(updatedAt, now) : t('common.offlineHint')}
      />
    </View>
  )
}
