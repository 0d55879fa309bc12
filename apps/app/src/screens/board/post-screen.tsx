import type { CollabPost } from '@nearby/domain/contracts/collab'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { momentText, postTitle } from '@/components/community-wording'
import { ConcernSheet } from '@/components/concern-sheet'
import { ForMembers } from '@/components/for-members'
import { Loaded } from '@/components/loaded'
import { provinceText } from '@/components/province-picker'
import { Screen } from '@/components/screen'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Confirm } from '@/components/ui/confirm'
import { ErrorLine } from '@/components/ui/field'
import { Notice } from '@/components/ui/notice'
import { FactRow } from '@/components/ui/row'
import { Heading, Text } from '@/components/ui/text'
import { useAction } from '@/components/use-action'
import { failureOf } from '@/data/api'
import { closePost, contactAuthor, usePost } from '@/data/collab'
import { useNow } from '@/device/clock'
import { dateText } from '@/locales/formats'

function Contact({ post }: { post: CollabPost }) {
  const { t } = useTranslation()
  const contact = useAction('collab', async () =>
    router.push(`/inbox/${(await contactAuthor(post.id)).id}`),
  )
  return (
    <>
      {contact.failure && <ErrorLine text={contact.failure} />}
      <Button
        label={t('collab.contact')}
        icon="chat-outline"
        look="filled"
        busy={contact.busy}
        disabled={contact.disabled}
        onPress={() => contact.run()}
      />
    </>
  )
}

function Close({ post }: { post: CollabPost }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const close = useAction('collab', () => closePost(post.id))
  return (
    <>
      <Button
        label={t('collab.close.action')}
        disabled={close.disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('collab.close.title')}
          text={t('collab.close.text')}
          action={t('collab.close.action')}
          busy={close.busy}
          error={close.failure}
          onConfirm={() => close.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

function Details({ post, own }: { post: CollabPost; own: boolean }) {
  const { t } = useTranslation()
  const now = useNow()
  const [concerned, setConcerned] = useState(false)
  return (
    <>
      {post.status === 'closed' && <Banner title={t('collab.errors.post_closed')} />}
      <Heading level={1}>{postTitle(post)}</Heading>
      <Text selectable>{post.text}</Text>
      <View>
        <FactRow label={t('collab.by')} value={post.authorName} />
        <FactRow label={t('common.province.label')} value={provinceText(post.province)} />
        {post.date && <FactRow label={t('collab.date')} value={dateText(post.date, 'wide')} />}
        <FactRow label={t('collab.posted')} value={momentText(post.createdAt, now)} />
      </View>
      {!own && (
        <Button
          label={t('moderation.reportOrBlock')}
          icon="flag-outline"
          look="plain"
          onPress={() => setConcerned(true)}
        />
      )}
      {concerned && (
        <ConcernSheet
          target={{ targetType: 'post', targetId: post.id }}
          text={post.text}
          author={{ id: post.authorId, name: post.authorName }}
          onClose={() => setConcerned(false)}
          onBlocked={() => router.dismissTo('/board')}
        />
      )}
    </>
  )
}

function Post({ id, memberId }: { id: string; memberId: string }) {
  const { t } = useTranslation()
  const query = usePost(id)
  if (failureOf(query.error).error === 'not_found')
    return (
      <Screen>
        <Notice icon="handshake-outline" title={t('collab.gone')}>
          <Button label={t('collab.toBoard')} onPress={() => router.dismissTo('/board')} />
        </Notice>
      </Screen>
    )
  const own = query.data?.authorId === memberId
  const Action = own ? Close : Contact
  return (
    <Screen footer={query.data?.status === 'open' && <Action post={query.data} />}>
      <Loaded query={query}>{(post) => <Details post={post} own={own} />}</Loaded>
    </Screen>
  )
}

export default function PostScreen() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <ForMembers title={t('common.tabs.board')} icon="handshake-outline">
      {(member) => <Post id={id} memberId={member.id} />}
    </ForMembers>
  )
}
