import type { Member } from '@nearby/domain/contracts/account'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GuestNotice } from '@/components/guest-notice'
import { LegalRows } from '@/components/legal-rows'
import { ReminderNote } from '@/components/reminder-note'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { logOut } from '@/data/account'
import { useMember } from '@/data/session'
import { DeleteAccount } from './delete-account'
import { LeadTime } from './lead-time'
import { NameSheet } from './name-sheet'

function MemberRows({ member }: { member: Member }) {
  const { t } = useTranslation()
  const [naming, setNaming] = useState(false)
  return (
    <>
      <Row
        icon="pencil"
        title={member.displayName}
        detail={member.email}
        onPress={() => setNaming(true)}
      />
      {naming && <NameSheet name={member.displayName} onClose={() => setNaming(false)} />}
      <LeadTime chosen={member.reminderLeadMin} />
      <ReminderNote />
      <View>
        <Row
          icon="calendar-star"
          title={t('business.title')}
          detail={t('business.rowDetail')}
          onPress={() => router.push('/business')}
        />
        <Row
          icon="account-cancel-outline"
          title={t('moderation.blocked.title')}
          onPress={() => router.push('/blocked')}
        />
        {member.role === 'moderator' && (
          <Row
            icon="flag-outline"
            title={t('moderation.queue.title')}
            onPress={() => router.push('/review')}
          />
        )}
        <LegalRows />
      </View>
      <Button label={t('account.signOut')} onPress={logOut} />
      <DeleteAccount />
    </>
  )
}

export default function AccountScreen() {
  const { t } = useTranslation()
  const member = useMember()
  return (
    <Screen tab title={t('common.tabs.me')}>
      {member ? (
        <MemberRows key={member.id} member={member} />
      ) : (
        <View>
          <GuestNotice icon="account-outline" />
          <LegalRows />
        </View>
      )}
    </Screen>
  )
}
