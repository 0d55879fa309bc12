import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Confirm } from '@/components/ui/confirm'
import { showToast } from '@/components/ui/toast'
import { deleteAccount } from '@/data/account'
import { failureOf } from '@/data/api'
import { errorText } from '@/locales/error-text'

export function DeleteAccount() {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('account.deleted')),
  })
  const close = () => {
    setAsking(false)
    deletion.reset()
  }
  return (
    <>
      <Button label={t('account.delete')} look="danger" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          danger
          title={t('account.delete')}
          text={t('account.deleteText')}
          action={t('account.deleteForGood')}
          busy={deletion.isPending}
          error={deletion.error ? errorText(failureOf(deletion.error).error) : undefined}
          onConfirm={() => deletion.mutate()}
          onClose={close}
        />
      )}
    </>
  )
}
