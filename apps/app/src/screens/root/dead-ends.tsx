import { type ErrorBoundaryProps, router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Page, Screen } from '@/components/screen'
import { useShownCategory } from '@/components/shown-theme'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { recoverScreen } from '@/device/app-shell'
import { CategoryTheme } from '@/styles/theme'

export function UnknownAddress() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Notice icon="map-marker-outline" title={t('common.pageMissing')}>
        <Button look="filled" label={t('common.toEvents')} onPress={() => router.replace('/')} />
      </Notice>
    </Screen>
  )
}

export function BrokenScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  return (
    <CategoryTheme category={useShownCategory()}>
      <Page>
        <Notice icon="alert-circle-outline" title={t('common.screenFailed')}>
          <Button look="filled" label={t('common.retry')} onPress={() => recoverScreen(retry)} />
        </Notice>
      </Page>
    </CategoryTheme>
  )
}
