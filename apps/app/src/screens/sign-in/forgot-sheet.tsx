import { zodResolver } from '@hookform/resolvers/zod'
import { resetRequest } from '@nearby/domain/contracts/account'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Submit, submitter } from '@/components/account-form'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { askForResetLink } from '@/data/account'
import { LANGUAGE } from '@/locales'
import { EmailField } from './fields'

export function ForgotSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation()
  const [sentTo, setSentTo] = useState<string | null>(null)
  const form = useForm({
    resolver: zodResolver(resetRequest),
    defaultValues: { email, language: LANGUAGE },
  })
  const submit = submitter(form, async (request) => {
    await askForResetLink(request)
    setSentTo(request.email)
  })
  return (
    <Sheet forSigningIn title={t('account.forgot')} onClose={onClose}>
      {sentTo ? (
        <Text role="status">{t('account.linkSent', { email: sentTo })}</Text>
      ) : (
        <>
          <EmailField control={form.control} name="email" onSubmitEditing={submit} />
          <Submit label={t('account.sendLink')} state={form.formState} onPress={submit} />
        </>
      )}
    </Sheet>
  )
}
