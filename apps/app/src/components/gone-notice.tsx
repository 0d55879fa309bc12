import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from './ui/button'
import { Notice } from './ui/notice'

/** In place of something that a link named, and that is not there. */
export function GoneNotice({ title }: { title: string }) {
  const { t } = useTranslation()
  return (
    <Notice icon="calendar-blank-outline" title={title}>
      <Button look="filled" label={t('common.toEvents')} onPress={() => router.dismissTo('/')} />
    </Notice>
  )
}
