import type { EventSummary } from '@nearby/domain/contracts/event'
import { isCancel } from 'axios'
import { t } from 'i18next'
import { failureOf } from '@/data/api'
import { setFavourite } from '@/data/favourites'
import { askForReminders } from '@/data/reminders'
import { asMember, useSession } from '@/data/session'
import { errorText } from '@/locales/error-text'
import { showToast } from './ui/toast'

let saidRemindersAreOff = false

/** Saves `event`, or with null removes the favourite. A guest signs in first. */
export const changeFavourite = (id: string, event: EventSummary | null): void =>
  asMember(async () => {
    // A browser asks for permission only during the tap.
    const allowed = event && !saidRemindersAreOff ? askForReminders() : true
    try {
      await setFavourite(id, event)
    } catch (error) {
      const code = failureOf(error).error
      if (code === 'signed_out') {
        if (useSession.getState().lapsed) changeFavourite(id, event)
      } else if (!isCancel(error)) showToast(errorText(code, 'favourites'))
      return
    }
    if ((await allowed) || saidRemindersAreOff) return
    saidRemindersAreOff = true
    showToast(t('favourites.savedWithoutReminder'))
  })
