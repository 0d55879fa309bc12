import { COLLAB_ROLES, COLLAB_TYPES } from '@nearby/domain/vocabulary'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ForMembers } from '@/components/for-members'
import { PagedList } from '@/components/paged-list'
import { ProvinceField } from '@/components/province-picker'
import { Screen } from '@/components/screen'
import { Button, IconButton } from '@/components/ui/button'
import { Choices } from '@/components/ui/choices'
import { CountBadge } from '@/components/ui/count-badge'
import { Notice } from '@/components/ui/notice'
import { Segmented } from '@/components/ui/segmented'
import { type BoardFilter, useBoard, useInbox } from '@/data/collab'
import { SPACE } from '@/styles/metrics'
import { PostCard } from './post-card'

const VIEWS = [...COLLAB_TYPES, 'mine'] as const

function InboxButton() {
  const { t } = useTranslation()
  const count = useInbox().data?.reduce((sum, { unread }) => sum + unread, 0) ?? 0
  const label = [t('collab.inbox.title'), count && t('collab.inbox.unread', { count })]
  return (
    <View>
      <IconButton
        icon="email-outline"
        label={label.filter(Boolean).join(', ')}
        onPress={() => router.push('/inbox')}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  )
}

function Board() {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<BoardFilter>({ view: 'wanted', role: null, province: null })
  const query = useBoard(filter)
  const change = (part: Partial<BoardFilter>) => setFilter({ ...filter, ...part })
  const mine = filter.view === 'mine'
  const narrowed = !mine && Boolean(filter.role ?? filter.province)

  const header = (
    <View style={styles.filters}>
      <Segmented
        label={t('collab.type')}
        segments={VIEWS.map((value) => ({ value, label: t(`collab.views.${value}`) }))}
        value={filter.view}
        onChange={(view) => change({ view })}
      />
      {!mine && (
        <>
          <Choices
            label={t('collab.role')}
            options={COLLAB_ROLES.map((value) => ({ value, label: t(`collab.roles.${value}`) }))}
            chosen={filter.role ? [filter.role] : []}
            onPress={(role) => change({ role: role === filter.role ? null : role })}
          />
          <ProvinceField
            optional
            value={filter.province}
            onChange={(province) => change({ province })}
          />
        </>
      )}
    </View>
  )
  const empty = (
    <Notice icon="handshake-outline" title={t('collab.empty')} text={t('collab.emptyHint')}>
      {narrowed && (
        <Button
          label={t('collab.clearFilters')}
          onPress={() => change({ role: null, province: null })}
        />
      )}
    </Notice>
  )
  const actions = (
    <>
      <InboxButton />
      <Button
        compact
        icon="plus"
        look="filled"
        label={t('collab.newPost')}
        style={styles.onTheGutter}
        onPress={() =>
          router.push({ pathname: '/post/new', params: mine ? {} : { type: filter.view } })
        }
      />
    </>
  )
  return (
    <Screen tab title={t('common.tabs.board')} scroll={false} actions={actions}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={(post) => <PostCard post={post} />}
      />
    </Screen>
  )
}

export default function BoardScreen() {
  const { t } = useTranslation()
  return (
    <ForMembers tab title={t('common.tabs.board')} icon="handshake-outline">
      {() => <Board />}
    </ForMembers>
  )
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.m },
  onTheGutter: { marginRight: SPACE.s },
  badge: { position: 'absolute', top: 0, right: 0 },
})
