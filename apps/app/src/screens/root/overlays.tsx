import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useShownCategory } from '@/components/shown-theme'
import { Confirm } from '@/components/ui/confirm'
import { declineSignIn, useSession } from '@/data/session'
import { CategoryTheme } from '@/styles/theme'
import { ThemeFade } from './theme-fade'

function SignInPrompt() {
  const { t } = useTranslation()
  const lapsed = useSession((state) => state.lapsed !== null)
  if (!useSession(({ prompting }) => prompting)) return null
  return (
    <Confirm
      forSigningIn
      title={t('common.signIn.title')}
      text={t(lapsed ? 'account.lapsed' : 'common.signIn.text')}
      action={t('common.signIn.action')}
      decline={t('common.signIn.later')}
      onConfirm={() => {
        useSession.setState({ prompting: false })
        router.push('/sign-in')
      }}
      onClose={declineSignIn}
    />
  )
}

/** What may appear over any screen, in that screen's theme. */
export const Overlays = () => (
  <CategoryTheme category={useShownCategory()}>
    <SignInPrompt />
    <ThemeFade />
  </CategoryTheme>
)
