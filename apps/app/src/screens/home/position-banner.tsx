import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { ALL_ITALY, usePreferences } from '@/data/preferences'
import { askForPosition, CAN_OPEN_SETTINGS, usePosition } from '@/device/position'

/** Says why there are no distances, and offers the way to get them. */
export function PositionBanner({ abroad, onPickPlace }: { abroad: boolean; onPickPlace(): void }) {
  const { t } = useTranslation()
  const access = usePosition((position) => position.access)
  const wantsDistances = usePreferences(({ place }) => place !== ALL_ITALY)
  const cause = abroad
    ? 'abroad'
    : access === 'blocked' && !CAN_OPEN_SETTINGS
      ? 'blockedInBrowser'
      : access
  if (cause === 'granted' || !wantsDistances) return null
  return (
    <Banner
      title={t(`home.${cause}.title`)}
      text={t(`home.${cause}.text`)}
      action={{ label: t(`home.${cause}.action`), onPress: abroad ? onPickPlace : askForPosition }}
    />
  )
}
