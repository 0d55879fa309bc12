import { zodResolver } from '@hookform/resolvers/zod'
import { naming } from '@nearby/domain/contracts/account'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Submit, submitter } from '@/components/account-form'
import { FormText } from '@/components/form'
import { Sheet } from '@/components/ui/sheet'
import { changeProfile } from '@/data/account'

export function NameSheet({ name, onClose }: { name: string; onClose(): void }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(naming), defaultValues: { displayName: name } })
  const submit = submitter(form, (change) => changeProfile(change).then(onClose))
  return (
    <Sheet title={t('account.name')} onClose={onClose}>
      <FormText
        autoFocus
        control={form.control}
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="nickname"
        onSubmitEditing={submit}
      />
      <Submit label={t('account.save')} state={form.formState} onPress={submit} />
    </Sheet>
  )
}
