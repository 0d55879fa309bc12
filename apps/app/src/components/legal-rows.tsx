import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Row } from './ui/row'

export function LegalRows() {
  const { t } = useTranslation()
  return (
    <>
      <Row
        icon="file-document-outline"
        title={t('account.terms')}
        onPress={() => router.push('/terms')}
      />
      <Row
        icon="shield-lock-outline"
        title={t('account.privacy')}
        onPress={() => router.push('/privacy')}
      />
    </>
  )
}
