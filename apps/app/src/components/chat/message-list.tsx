import type { ChatMessage } from '@nearby/domain/contracts/chat'
import type { Transcript } from '@nearby/domain/transcript'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, ScrollView, StyleSheet } from 'react-native'
import { useBarred } from '@/data/moderation'
import { useMember } from '@/data/session'
import { GUTTER, SPACE } from '@/styles/metrics'
import { ConcernSheet } from '../concern-sheet'
import { Button } from '../ui/button'
import { ErrorLine } from '../ui/field'
import { Notice } from '../ui/notice'
import { useAction } from '../use-action'
import { MessageRow } from './message-row'

type MessageListProps = {
  transcript: Transcript
  /** What to say under "No messages yet". */
  invitation: string | undefined
  loadOlder(): Promise<void>
}

export function MessageList({ transcript, invitation, loadOlder }: MessageListProps) {
  const { t } = useTranslation()
  const ownId = useMember()?.id
  const blocked = useBarred('block').data
  const older = useAction('chat', loadOlder)
  const [chosen, setChosen] = useState<ChatMessage | null>(null)
  const newestFirst = useMemo(
    () =>
      transcript.messages
        .filter(({ authorId }) => !blocked?.some(({ id }) => id === authorId))
        .reverse(),
    [transcript, blocked],
  )

  const olderButton = (
    <>
      <Button label={t('chat.older')} look="plain" busy={older.busy} onPress={() => older.run()} />
      {older.failure && <ErrorLine text={older.failure} />}
    </>
  )
  return (
    <>
      {newestFirst.length === 0 && !transcript.edge ? (
        // The keyboard leaves it little room, and a tap here puts the keyboard away.
        <ScrollView>
          <Notice icon="chat-outline" title={t('chat.empty')} text={invitation} />
        </ScrollView>
      ) : (
        <FlatList
          inverted
          role="log"
          aria-label={t('chat.messages')}
          tabIndex={0}
          data={newestFirst}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={STAY_PUT}
          contentContainerStyle={styles.content}
          ListFooterComponent={transcript.edge && olderButton}
          renderItem={({ item }) => (
            <MessageRow message={item} own={item.authorId === ownId} onOptions={setChosen} />
          )}
          onEndReached={() => transcript.edge && !older.disabled && !older.failure && older.run()}
        />
      )}
      {chosen && (
        <ConcernSheet
          target={{ targetType: 'message', targetId: chosen.id }}
          text={chosen.text}
          author={chosen.authorId ? { id: chosen.authorId, name: chosen.authorName } : null}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  )
}

/** New messages move the list only for someone who is at its end. */
const STAY_PUT = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 }

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACE.s },
})
