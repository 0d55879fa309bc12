import type { Place } from '@nearby/domain/contracts/place'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { countAction } from '@/data/counts'
import { directionsUrl } from '@/device/directions'
import { openInOtherApp } from '@/device/outside'
import { orSayUnopened } from './leave-app'
import { Button } from './ui/button'

type NavigateButtonProps = {
  to: Place
  businessId: string
  eventId?: string
  filled?: boolean
  style?: StyleProp<ViewStyle>
}

export function NavigateButton({ to, businessId, eventId, filled, style }: NavigateButtonProps) {
  const { t } = useTranslation()
  return (
    <Button
      icon="directions"
      label={t('map.navigate')}
      look={filled ? 'filled' : 'outlined'}
      style={style}
      onPress={() => {
        countAction({ kind: 'map_click', businessId, eventId: eventId ?? null })
        orSayUnopened(openInOtherApp(directionsUrl(to)))
      }}
    />
  )
}
