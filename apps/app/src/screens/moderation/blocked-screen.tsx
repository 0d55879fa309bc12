import { useTranslation } from 'react-i18next'
import { ForMembers } from '@/components/for-members'
import { Screen } from '@/components/screen'
import { BarredList } from './barred-list'

export default function BlockedScreen() {
  const title = useTranslation().t('moderation.blocked.title')
  return (
    <ForMembers title={title} icon="account-cancel-outline">
      {() => (
        <Screen title={title}>
          <BarredList bar="block" />
        </Screen>
      )}
    </ForMembers>
  )
}
