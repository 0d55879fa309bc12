import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChatRoom } from '@/components/chat/chat-room'
import { nameText, postTitle } from '@/components/community-wording'
import { BlockConfirm } from '@/components/concern-sheet'
import { ForMembers } from '@/components/for-members'
import { provinceText } from '@/components/province-picker'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { markRead, useConversation } from '@/data/collab'

function Conversation({ id }: { id: string }) {
  const { t } = useTranslation()
  const { data } = useConversation(id)
  const [blocking, setBlocking] = useState(false)
  const partner = data?.partnerId ? { id: data.partnerId, name: data.partnerName } : null
  const post = data?.post
  return (
    <>
      <ChatRoom
        room={{ kind: 'conversation', id }}
        title={data ? nameText(data.partnerId, data.partnerName) : t('collab.inbox.title')}
        subject={
          post && (
            <Row
              icon="handshake-outline"
              title={`${postTitle(post)} · ${provinceText(post.province)}`}
              onPress={() => router.push(`/post/${post.id}`)}
            />
          )
        }
        actions={
          partner && (
            <IconButton
              icon="account-cancel-outline"
              tone="inkSoft"
              label={t('moderation.block.named', { name: partner.name })}
              onPress={() => setBlocking(true)}
            />
          )
        }
        onSeen={markRead}
      />
      {blocking && partner && (
        <BlockConfirm
          author={partner}
          onClose={() => setBlocking(false)}
          onBlocked={() => router.dismissTo('/board')}
        />
      )}
    </>
  )
}

export default function ConversationScreen() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <ForMembers title={t('collab.inbox.title')} icon="email-outline">
      {() => <Conversation key={id} id={id} />}
    </ForMembers>
  )
}
