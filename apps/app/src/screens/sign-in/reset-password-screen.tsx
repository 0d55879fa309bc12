import { zodResolver } from '@hookform/resolvers/zod'
import { newPassword } from '@nearby/domain/contracts/account'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Submit, submitter } from '@/components/account-form'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { showToast } from '@/components/ui/toast'
import { logOut, resetPassword } from '@/data/account'
import { PasswordField } from './fields'
import { ForgotSheet } from './forgot-sheet'

export default function ResetPasswordScreen() {
  const { t } = useTranslation()
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>()
  const [forgot, setForgot] = useState(false)
  const form = useForm({ resolver: zodResolver(newPassword), defaultValues: { password: '' } })
  const submit = submitter(form, async ({ password }) => {
    await resetPassword({ token, password })
    await logOut()
    showToast(t('account.passwordChanged'))
    router.replace('/sign-in')
  })
  const spent = !token || form.formState.errors.root?.message === 'reset_link_invalid'
  return (
    <Screen title={t('account.newPassword')}>
      {spent ? (
        <Notice icon="alert-circle-outline" title={t('account.errors.reset_link_invalid')}>
          <Button label={t('account.sendLink')} onPress={() => setForgot(true)} />
        </Notice>
      ) : (
        <>
          <PasswordField isNew control={form.control} name="password" onSubmitEditing={submit} />
          <Submit label={t('account.save')} state={form.formState} onPress={submit} />
        </>
      )}
      {forgot && <ForgotSheet email="" onClose={() => setForgot(false)} />}
    </Screen>
  )
}
