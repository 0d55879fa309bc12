import { zodResolver } from '@hookform/resolvers/zod'
import { credentials, type Registration, registration } from '@nearby/domain/contracts/account'
import { Redirect, router } from 'expo-router'
import { useEffect, useState } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Submit, submitter } from '@/components/account-form'
import { FormText } from '@/components/form'
import { LegalRows } from '@/components/legal-rows'
import { goBack, Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { ErrorLine } from '@/components/ui/field'
import { Segmented } from '@/components/ui/segmented'
import { logIn, register } from '@/data/account'
import { beginSession, declineSignIn, useSession } from '@/data/session'
import { errorText } from '@/locales/error-text'
import { EmailField, PasswordField, Tick } from './fields'
import { ForgotSheet } from './forgot-sheet'

// One form serves both modes, so that switching keeps what was typed.
const CONTRACTS = {
  register: registration,
  signIn: credentials.extend({
    displayName: registration.shape.displayName.catch(''),
    acceptedTerms: registration.shape.acceptedTerms.catch(false),
  }),
}

/** The screens underneath may hold what the member before was typing. */
const leave = (afterAnother: boolean) =>
  afterAnother && router.canDismiss() ? router.dismissAll() : goBack()

export default function SignInScreen() {
  const { t } = useTranslation()
  const [{ session, lapsed }] = useState(useSession.getState)
  const [mode, setMode] = useState<keyof typeof CONTRACTS>('signIn')
  const [forgot, setForgot] = useState(false)
  const form = useForm<Registration>({
    resolver: zodResolver(CONTRACTS[mode] as typeof registration),
    defaultValues: {
      email: lapsed?.email ?? '',
      password: '',
      displayName: '',
      acceptedTerms: false,
    },
  })
  useEffect(() => declineSignIn, [])
  // A refusal focuses the first faulty field in order of registration, and this one shows last.
  form.register('displayName')

  const { control } = form
  const isNew = mode === 'register'
  const submit = submitter(form, async (values) => {
    const { email, password } = values
    await beginSession(await (isNew ? register(values) : logIn({ email, password })), leave)
  })
  // Return would otherwise close the keyboard on its way to the next field.
  const leadsTo = (name: 'email' | 'password') =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const
  const labels = { signIn: t('common.signIn.action'), register: t('account.register') }

  if (session) return <Redirect href="/me" />
  return (
    <Screen title={labels[mode]}>
      <Segmented
        label={t('common.tabs.me')}
        segments={[
          { value: 'signIn', label: labels.signIn },
          { value: 'register', label: labels.register },
        ]}
        value={mode}
        onChange={(next) => {
          form.reset(undefined, { keepValues: true })
          setMode(next)
        }}
      />
      {isNew && (
        <FormText
          control={control}
          name="displayName"
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="nickname"
          {...leadsTo('email')}
        />
      )}
      <EmailField control={control} name="email" {...leadsTo('password')} />
      <PasswordField control={control} name="password" isNew={isNew} onSubmitEditing={submit} />
      {isNew && (
        <Controller
          control={control}
          name="acceptedTerms"
          render={({ field, fieldState: { error } }) => (
            <View>
              <Tick label={t('account.accept')} checked={field.value} onChange={field.onChange} />
              {error?.message ? <ErrorLine text={errorText(error.message, 'account')} /> : null}
            </View>
          )}
        />
      )}
      <Submit
        label={isNew ? t('account.create') : labels.signIn}
        state={form.formState}
        onPress={submit}
      />
      {isNew ? (
        <View>
          <LegalRows />
        </View>
      ) : (
        <Button label={t('account.forgot')} look="plain" onPress={() => setForgot(true)} />
      )}
      {forgot && <ForgotSheet email={form.getValues('email')} onClose={() => setForgot(false)} />}
    </Screen>
  )
}
