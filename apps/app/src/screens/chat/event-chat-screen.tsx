import { isChatClosed } from '@nearby/domain/chat'
import { readable } from '@nearby/domain/readable'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ChatRoom } from '@/components/chat/chat-room'
import { ForMembers } from '@/components/for-members'
import { EventTheme } from '@/components/shown-theme'
import { Text } from '@/components/ui/text'
import { useEvent } from '@/data/events'
import { useNow } from '@/device/clock'

export default function EventChatScreen() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { known } = useEvent(id)
  const now = useNow()
  const subject = known && (
    <Text variant="smallStrong" tone="inkSoft" numberOfLines={1}>
      {readable(known.title)}
    </Text>
  )
  return (
    <EventTheme category={known?.category}>
      <ForMembers title={t('chat.title')} icon="chat-outline">
        {() => (
          <ChatRoom
            key={id}
            room={{ kind: 'event', id }}
            title={t('chat.title')}
            subject={subject}
            closed={known && isChatClosed(known, now)}
          />
        )}
      </ForMembers>
    </EventTheme>
  )
}
