import type { Conversation } from '@nearby/domain/contracts/collab'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { momentText, nameText } from '@/components/community-wording'
import { ForMembers } from '@/components/for-members'
import { PagedList } from '@/components/paged-list'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { CountBadge } from '@/components/ui/count-badge'
import { Notice } from '@/components/ui/notice'
import { usePanelStyles } from '@/components/ui/panel'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useInbox } from '@/data/collab'
import { useMember } from '@/data/session'
import { useNow } from '@/device/clock'

function ConversationCard({ id, partnerId, partnerName, last, unread }: Conversation) {
  const { t } = useTranslation()
  const styles = usePanelStyles()
  const now = useNow()
  const own = useMember()?.id === last?.authorId
  const name = nameText(partnerId, partnerName)
  const said = own ? `${t('chat.you')}: ${last?.text}` : last?.text
  const when = last && momentText(last.sentAt, now)
  const sentence = [name, unread && t('collab.inbox.unread', { count: unread }), said, when]
  return (
    <Touchable
      role="link"
      aria-label={sentence.filter(Boolean).join(', ')}
      style={styles.panel}
      onPress={() => router.push(`/inbox/${id}`)}
    >
      <View style={styles.line}>
        <Text variant="title" numberOfLines={1} style={styles.rest}>
          {name}
        </Text>
        <Text variant="fact" tone="inkSoft">
          {when}
        </Text>
      </View>
      <View style={styles.line}>
        <Text tone={unread ? 'ink' : 'inkSoft'} numberOfLines={1} style={styles.rest}>
          {said}
        </Text>
        <CountBadge count={unread} />
      </View>
    </Touchable>
  )
}

function Inbox() {
  const { t } = useTranslation()
  const empty = (
    <Notice icon="email-outline" title={t('chat.empty')} text={t('collab.inbox.emptyHint')}>
      <Button label={t('collab.toBoard')} onPress={() => router.dismissTo('/board')} />
    </Notice>
  )
  return (
    <Screen title={t('collab.inbox.title')} scroll={false}>
      <PagedList
        query={useInbox()}
        empty={empty}
        renderItem={(conversation) => <ConversationCard {...conversation} />}
      />
    </Screen>
  )
}

export default function InboxScreen() {
  const { t } = useTranslation()
  return (
    <ForMembers title={t('collab.inbox.title')} icon="email-outline">
      {() => <Inbox />}
    </ForMembers>
  )
}
