import type { Reminder } from '@nearby/domain/reminders'

export type ReminderScheduler = {
  schedule(favouriteId: string, fireAt: number, title: string, body: string): Promise<void>
  cancel(id: string): Promise<void>
  pending(): Promise<Reminder[]>
}

/** `askable` is off, but a button can ask or open the settings; `blocked` leaves nothing to press. */
export type ReminderAccess = 'on' | 'askable' | 'blocked'

/** What device/notifications.ts and its web twin each provide. */
export type Notifications = ReminderScheduler & {
  /** False in a browser, where reminders show only while the page is open. */
  outlastTheApp: boolean
  access(): Promise<ReminderAccess>
  /** Shows the system's dialog, if the system still will. */
  ask(): Promise<void>
  openSettings(): Promise<void>
  /** Takes reminders that have already fired off the screen. */
  dismissShown(): Promise<void>
  /** Call it once, as the code loads: a tap may be what started the app. */
  onTap(handler: (favouriteId: string) => void): void
}
