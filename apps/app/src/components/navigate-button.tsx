import type { Place } from '@nearby/domain/contracts/place'
import { useTranslation } from 'react-i18next'
import { countAction } from '@/data/counts'
import { directionsUrl } from '@/device/directions'
import { openInOtherApp } from '@/device/outside'
import { orSayUnopened } from './leave-app'
import { Button } from './ui/button'

type NavigateButtonProps = { to: Place; businessId: string; eventId?: string; filled?: boolean }

export function NavigateButton({ to, businessId, eventId, filled }: NavigateButtonProps) {
  const { t } = useTranslation()
  return (
    <Button
      icon="directions"
      label={t('map.navigate')}
      look={filled ? 'filled' : 'outlined'}
      onPress={() => {
        countAction({ kind: 'map_click', businessId, eventId: eventId ?? null })
        orSayUnopened(openInOtherApp(directionsUrl(to)))
      }}
    />
  )
}
