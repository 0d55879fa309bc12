import type { EventSummary } from '@nearby/domain/contracts/event'
import { readable } from '@nearby/domain/readable'
import { t } from 'i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { useOnline } from '@/data/connection'
import { useIsSaved } from '@/data/favourites'
import { hapticTick } from '@/device/haptics'
import { changeFavourite } from './change-favourite'
import { IconButton } from './ui/button'

/** The heart. */
export function SaveButton({
  event,
  style,
}: {
  event: EventSummary
  style?: StyleProp<ViewStyle>
}) {
  const saved = useIsSaved(event.id)
  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      tone={saved ? 'highlight' : 'inkSoft'}
      label={t(saved ? 'favourites.remove' : 'card.save', { title: readable(event.title) })}
      disabled={!useOnline()}
      style={style}
      onPress={() => {
        hapticTick()
        changeFavourite(event.id, saved ? null : event)
      }}
    />
  )
}
