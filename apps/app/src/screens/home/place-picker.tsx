import { RADIUS_KM } from '@nearby/domain/distance'
import { useTranslation } from 'react-i18next'
import { ProvincePicker } from '@/components/province-picker'
import { Row } from '@/components/ui/row'
import { ALL_ITALY, choosePlace, NEAR_ME, usePreferences } from '@/data/preferences'

export function PlacePicker({ onClose }: { onClose(): void }) {
  const { t } = useTranslation()
  const place = usePreferences((preferences) => preferences.place)
  function pick(picked: string) {
    choosePlace(picked)
    onClose()
  }
  return (
    <ProvincePicker
      title={t('home.place.title')}
      value={place}
      onPick={pick}
      onClose={onClose}
      leading={
        <>
          <Row
            icon="crosshairs-gps"
            title={t('home.place.nearMe')}
            detail={t('home.place.nearMeHint', { radius: RADIUS_KM })}
            selected={place === NEAR_ME}
            onPress={() => pick(NEAR_ME)}
          />
          <Row
            icon="map-outline"
            title={t('common.province.any')}
            selected={place === ALL_ITALY}
            onPress={() => pick(ALL_ITALY)}
          />
        </>
      }
    />
  )
}
