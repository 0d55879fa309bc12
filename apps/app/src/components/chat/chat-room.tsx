import type { Room } from '@nearby/domain/chat'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useChat } from '@/data/chat'
import { useOnline } from '@/data/connection'
import { useUnsent } from '@/data/unsent-forms'
import { isInForeground, onResume } from '@/device/foreground'
import { GUTTER, SPACE } from '@/styles/metrics'
import { GoneNotice } from '../gone-notice'
import { Loaded } from '../loaded'
import { Screen } from '../screen'
import { Text } from '../ui/text'
import { Composer } from './composer'
import { MessageList } from './message-list'

type ChatRoomProps = {
  room: Room
  title: string
  /** Stays above the messages. */
  subject?: ReactNode
  actions?: ReactNode
  /** For a room that is known to have closed since it was loaded. */
  closed?: boolean
  /** Called with the newest message's `seq` whenever it is on the screen in front. */
  onSeen?(roomId: string, seq: number): void
}

/** The whole screen of an event's chat or a conversation. */
export function ChatRoom({ room, title, subject, actions, closed = false, onSeen }: ChatRoomProps) {
  const { t } = useTranslation()
  const { line, transcript, readOnly, link, error } = useChat(room)
  const unsent = useUnsent<string>(`chat:${room.id}`)
  const online = useOnline()
  const inFront = useIsFocused()
  const newest = transcript?.messages.at(-1)?.seq
  const open = !readOnly && !closed

  useEffect(() => {
    if (!newest || !inFront || !onSeen) return
    const seen = () => onSeen(room.id, newest)
    if (isInForeground()) seen()
    return onResume(seen)
  }, [room.id, newest, inFront, onSeen])

  if (link === 'gone')
    return (
      <Screen>
        <GoneNotice
          title={t(room.kind === 'event' ? 'common.eventGone' : 'chat.conversation.gone')}
        />
      </Screen>
    )

  const status = !open
    ? t(`chat.${room.kind}.readOnly`)
    : link === 'dropped' && online && t('chat.reconnecting')
  const footer = transcript && (
    <>
      {status && (
        <Text role="status" variant="small" tone="inkSoft">
          {status}
        </Text>
      )}
      {open && unsent && <Composer unsent={unsent} post={line.post} />}
    </>
  )
  return (
    <Screen title={title} actions={actions} scroll={false} footer={footer}>
      {subject ? <View style={styles.subject}>{subject}</View> : null}
      <Loaded fills query={{ data: transcript, error, refetch: line.wake }}>
        {(held) => (
          <MessageList
            transcript={held}
            invitation={open ? t(`chat.${room.kind}.invitation`) : undefined}
            loadOlder={line.loadOlder}
          />
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ subject: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s } })
