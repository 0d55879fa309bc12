// What the system may start the app for without opening a screen. The entry file imports it,
// since route files are not loaded then.
import { defineBackgroundTask } from '@/device/background-task'
import { notifications } from '@/device/notifications'
import { startTranslations } from '@/locales'
import { profileQuery } from './account'
import { favouritesQuery } from './favourites'
import { queryClient } from './query-client'
import { reconcileReminders, useReminders } from './reminders'
import { restoreSession, useSession } from './session'
import { storeAll } from './stored-queries'

notifications.onTap((tapped) => useReminders.setState({ tapped }))

defineBackgroundTask(async () => {
  startTranslations()
  await restoreSession()
  // Offline, the stored favourites still bring the next reminders within the soonest fifty.
  if (useSession.getState().session)
    await Promise.all([
      queryClient.prefetchQuery(favouritesQuery),
      queryClient.prefetchQuery(profileQuery),
    ])
  await Promise.all([reconcileReminders(), storeAll()])
})
