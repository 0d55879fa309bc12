// A browser has no timed notifications, so the open page watches the clock. The list is in local
// storage, where several tabs share it.
import type { Reminder } from '@nearby/domain/reminders'
import { keepShellOffline } from './app-shell'
import type { Notifications } from './reminder-scheduler'

const KEY = 'reminders'
const CHECK_EVERY_MS = 10_000

const read = (): Reminder[] => JSON.parse(localStorage.getItem(KEY) ?? '[]')
const without = (id: string) => read().filter((reminder) => reminder.id !== id)
const write = (reminders: Reminder[]) => localStorage.setItem(KEY, JSON.stringify(reminders))

/** iOS has the API only in pages added to the home screen, and no browser has it without HTTPS. */
const permission = () =>
  'Notification' in window && navigator.serviceWorker ? Notification.permission : 'denied'

async function showDue() {
  for (const { id, title, body } of read().filter(({ fireAt }) => fireAt <= Date.now())) {
    write(without(id))
    if (permission() !== 'granted') continue
    // Phones' browsers show notifications only through the service worker.
    keepShellOffline()
    await (await navigator.serviceWorker.ready).showNotification(title, { body, tag: id })
  }
}

let watching = false

export const notifications: Notifications = {
  outlastTheApp: false,

  schedule: async (id, fireAt, title, body) => write([...without(id), { id, fireAt, title, body }]),

  cancel: async (id) => write(without(id)),

  async pending() {
    // Begun only by the first reconciling, which drops what went stale while the page was closed.
    if (!watching) setInterval(showDue, CHECK_EVERY_MS)
    watching = true
    return read()
  },

  access: async () =>
    (({ granted: 'on', default: 'askable', denied: 'blocked' }) as const)[permission()],

  async ask() {
    if (permission() === 'default') await Notification.requestPermission()
  },

  /** A page cannot open the browser's settings. */
  async openSettings() {},

  async dismissShown() {
    if (permission() !== 'granted') return
    const worker = await navigator.serviceWorker.getRegistration()
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close()
  },

  onTap(handler) {
    navigator.serviceWorker?.addEventListener('message', ({ data }) => handler(data.tapped))
  },
}
