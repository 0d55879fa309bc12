import type { ChatMessage } from '@nearby/domain/contracts/chat'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useNow } from '@/device/clock'
import { RADIUS, SPACE } from '@/styles/metrics'
import { themedStyles } from '@/styles/theme'
import { momentText, nameText } from '../community-wording'
import { IconButton } from '../ui/button'
import { Text } from '../ui/text'

type MessageRowProps = { message: ChatMessage; own: boolean; onOptions(message: ChatMessage): void }

export const MessageRow = memo(function MessageRow({ message, own, onOptions }: MessageRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const now = useNow()
  const name = own ? t('chat.you') : nameText(message.authorId, message.authorName)
  const open = () => onOptions(message)
  return (
    <View testID="message" style={[styles.row, own && styles.ownRow]}>
      {/* The long press is a shortcut for fingers. Everyone else has the button beside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={({ pressed }) => [
          styles.bubble,
          own && styles.own,
          pressed && !own && styles.pressed,
        ]}
        onLongPress={own ? undefined : open}
      >
        <View style={styles.head}>
          <Text
            variant="smallStrong"
            tone={message.authorId ? 'highlight' : 'inkSoft'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="fact" tone="inkSoft">
            {momentText(message.sentAt, now)}
          </Text>
        </View>
        <Text>{message.text}</Text>
      </Pressable>
      {!own && (
        <IconButton
          icon="dots-horizontal"
          tone="inkSoft"
          label={t('chat.options', { name })}
          onPress={open}
        />
      )}
    </View>
  )
})

const useStyles = themedStyles(({ card, well, rule, highlight }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  ownRow: { justifyContent: 'flex-end', paddingLeft: SPACE.xxl },
  bubble: {
    flexShrink: 1,
    cursor: 'auto',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderBottomLeftRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: rule,
    backgroundColor: card,
  },
  own: {
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: SPACE.xs,
    borderColor: highlight,
  },
  pressed: { backgroundColor: well },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  name: { flexShrink: 1 },
}))
