import type { EventSummary } from '@nearby/domain/contracts/event'
import { readable } from '@nearby/domain/readable'
import { t } from 'i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { promptSignIn } from '@/data/session'
import { IconButton } from './ui/button'

/** The heart. */
export function SaveButton({
  event,
  style,
}: {
  event: EventSummary
  style?: StyleProp<ViewStyle>
}) {
  return (
    <IconButton
      icon="heart-outline"
      tone="inkSoft"
      label={t('card.save', { title: readable(event.title) })}
      style={style}
      onPress={() => promptSignIn()}
    />
  )
}
