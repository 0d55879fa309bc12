// Reminders are never set by hand: `reconcileReminders` derives them from the favourites.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { timeOf } from '@nearby/domain/day'
import { readable, venueName } from '@nearby/domain/readable'
import { type Reminder, reminderChanges, reminderTime } from '@nearby/domain/reminders'
import { t } from 'i18next'
import { create } from 'zustand'
import { wantBackgroundRuns } from '@/device/background-task'
import { onResume } from '@/device/foreground'
import { notifications } from '@/device/notifications'
import type { ReminderAccess } from '@/device/reminder-scheduler'
import { useFavourites } from './favourites'
import { useSession } from './session'

type RemindersState = {
  access: ReminderAccess | null
  /** When each reminder that the device holds is due, by its event's id. */
  times: Record<string, number>
  /** The event whose reminder was tapped, until it is opened. */
  tapped: string | null
}

export const useReminders = create<RemindersState>(() => ({
  access: null,
  times: {},
  tapped: null,
}))

function remindersFor(events: EventSummary[], leadMin: number, now: number): Reminder[] {
  return events.flatMap((event) => {
    const fireAt = reminderTime(event, leadMin, now)
    if (fireAt === null) return []
    const place = [venueName(event), event.city].filter(Boolean).join(', ')
    const body = t('favourites.reminderBody', { time: timeOf(event.startAt), place })
    return { id: event.id, fireAt, title: readable(event.title), body }
  })
}

// Android drops a stopped app's alarms, yet still lists them. So each launch sets them all again.
let renew = true

async function reconcile() {
  const [pending, access] = await Promise.all([notifications.pending(), notifications.access()])
  useReminders.setState({ access })
  const member = useSession.getState().session?.user
  const events = useFavourites.getState().confirmed?.events
  if (member && !events) return

  const now = Date.now()
  const wanted = member && events ? remindersFor(events, member.reminderLeadMin, now) : []
  const { cancel, schedule } = reminderChanges({ wanted, pending, now, renew })
  renew = false
  // One that the system refuses does not hold up the rest, and is tried again next time.
  await Promise.allSettled(cancel.map((id) => notifications.cancel(id)))
  await Promise.allSettled(
    schedule.map(({ id, fireAt, title, body }) => notifications.schedule(id, fireAt, title, body)),
  )
  const held = await notifications.pending()
  useReminders.setState({ times: Object.fromEntries(held.map(({ id, fireAt }) => [id, fireAt])) })
  if (!member) await notifications.dismissShown()
  await wantBackgroundRuns(member !== undefined)
}

let lastRun = Promise.resolve()

/** Runs never overlap, and each reads the favourites as they are when its turn comes. */
export function reconcileReminders(): Promise<void> {
  lastRun = lastRun
    .then(reconcile)
    .catch((error) => console.warn('Reminders were not updated', error))
  return lastRun
}

/** Returns the function that stops it. */
export function keepRemindersCurrent(): () => void {
  void reconcileReminders()
  const stops = [
    onResume(reconcileReminders),
    useSession.subscribe(
      ({ session }, before) => session !== before.session && reconcileReminders(),
    ),
    useFavourites.subscribe(
      ({ confirmed }, before) => confirmed !== before.confirmed && reconcileReminders(),
    ),
  ]
  return () => {
    for (const stop of stops) stop()
  }
}

/** Asks the system for permission, and says whether reminders are now on. */
export async function askForReminders(): Promise<boolean> {
  await notifications.ask().catch(() => {})
  await reconcileReminders()
  return useReminders.getState().access === 'on'
}
