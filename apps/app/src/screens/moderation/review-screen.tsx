import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ForMembers } from '@/components/for-members'
import { Loaded } from '@/components/loaded'
import { Screen } from '@/components/screen'
import { Notice } from '@/components/ui/notice'
import { Segmented } from '@/components/ui/segmented'
import { Text } from '@/components/ui/text'
import { failureOf } from '@/data/api'
import { useReviewQueue } from '@/data/moderation'
import { BarredList } from './barred-list'
import { ReviewCard } from './review-card'

const VIEWS = ['queue', 'suspended'] as const

function Review() {
  const { t } = useTranslation()
  const [view, setView] = useState<(typeof VIEWS)[number]>('queue')
  const query = useReviewQueue()
  if (failureOf(query.error).error === 'forbidden')
    return <Notice icon="flag-outline" title={t('moderation.queue.staffOnly')} />
  return (
    <>
      <Segmented
        label={t('moderation.queue.title')}
        segments={VIEWS.map((value) => ({ value, label: t(`moderation.${value}.tab`) }))}
        value={view}
        onChange={(value) => setView(value)}
      />
      {view === 'suspended' ? (
        <BarredList bar="suspension" />
      ) : (
        <Loaded query={query}>
          {({ items, total }) => (
            <>
              {total === 0 && (
                <Notice
                  icon="check"
                  title={t('moderation.queue.empty')}
                  text={t('moderation.queue.emptyHint')}
                />
              )}
              {items.map((item) => (
                <ReviewCard key={item.targetId} item={item} />
              ))}
              {total > items.length && (
                <Text tone="inkSoft">
                  {t('moderation.queue.more', { count: total - items.length })}
                </Text>
              )}
            </>
          )}
        </Loaded>
      )}
    </>
  )
}

export default function ReviewScreen() {
  const title = useTranslation().t('moderation.queue.title')
  return (
    <ForMembers title={title} icon="flag-outline">
      {() => (
        <Screen title={title}>
          <Review />
        </Screen>
      )}
    </ForMembers>
  )
}
