import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from './ui/button'
import type { IconName } from './ui/icon'
import { Notice } from './ui/notice'

/** What a guest sees in place of a member's content. */
export function GuestNotice({ icon }: { icon: IconName }) {
  const { t } = useTranslation()
  return (
    <Notice icon={icon} title={t('common.signIn.title')} text={t('common.signIn.text')}>
      <Button
        label={t('common.signIn.action')}
        look="filled"
        onPress={() => router.push('/sign-in')}
      />
    </Notice>
  )
}
