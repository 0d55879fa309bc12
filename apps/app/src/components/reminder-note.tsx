import { useTranslation } from 'react-i18next'
import { askForReminders, useReminders } from '@/data/reminders'
import { notifications } from '@/device/notifications'
import { Banner } from './ui/banner'
import { Text } from './ui/text'

async function turnOn() {
  if (!(await askForReminders())) await notifications.openSettings()
}

/** Says when reminders will not come. Nothing where they will. */
export function ReminderNote() {
  const { t } = useTranslation()
  const access = useReminders((reminders) => reminders.access)
  if (access === null) return null
  if (access === 'on') {
    return notifications.outlastTheApp ? null : (
      <Text variant="small" tone="inkSoft">
        {t('favourites.whileOpen')}
      </Text>
    )
  }
  const askable = access === 'askable'
  return (
    <Banner
      icon="bell-off-outline"
      title={t('favourites.off')}
      text={t(askable ? 'favourites.offAskable' : 'favourites.offBlocked')}
      action={askable ? { label: t('favourites.turnOn'), onPress: turnOn } : undefined}
    />
  )
}
