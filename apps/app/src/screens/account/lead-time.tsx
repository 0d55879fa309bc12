import { REMINDER_LEADS_MIN, type ReminderLeadMin } from '@nearby/domain/vocabulary'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Choices } from '@/components/ui/choices'
import { changeProfile } from '@/data/account'
import { failureOf } from '@/data/api'
import { errorText } from '@/locales/error-text'

export function LeadTime({ chosen }: { chosen: ReminderLeadMin }) {
  const { t } = useTranslation()
  const change = useMutation({
    mutationFn: (reminderLeadMin: ReminderLeadMin) => changeProfile({ reminderLeadMin }),
    // One at a time, so that the last tap wins.
    scope: { id: 'lead-time' },
  })
  return (
    <Choices
      label={t('account.lead')}
      options={REMINDER_LEADS_MIN.map((count) => ({
        value: count,
        label: t('account.minutes', { count }),
      }))}
      chosen={change.isPending ? change.variables : chosen}
      error={change.error ? errorText(failureOf(change.error).error) : undefined}
      onPress={(lead) => change.mutate(lead)}
    />
  )
}
