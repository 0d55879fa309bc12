import type { EventSummary } from './contracts/event'
import { MINUTE_MS, toMs } from './day'

/** Android refuses more timed notifications than this, and iOS keeps 64. */
export const MAX_REMINDERS = 50

/** `id` is the favourite's, which is its event's. */
export type Reminder = { id: string; fireAt: number; title: string; body: string }

/** When an event's reminder is or was due. Null once it has begun or been cancelled. */
export function reminderTime(
  { status, startAt }: Pick<EventSummary, 'status' | 'startAt'>,
  leadMin: number,
  now: number,
): number | null {
  return status === 'published' && toMs(startAt) > now ? toMs(startAt) - leadMin * MINUTE_MS : null
}

type Situation = {
  wanted: Reminder[]
  pending: Reminder[]
  now: number
  /** Sets again even those that look right. */
  renew?: boolean
}

/** What turns the pending reminders into the soonest of the wanted ones. Cancel first. */
export function reminderChanges({ wanted, pending, now, renew = false }: Situation) {
  const before = new Map(pending.map((reminder) => [reminder.id, reminder]))
  const kept = wanted
    // An inexact alarm may still be waiting after its time. Cancelled now, it would never fire.
    .filter(({ id, fireAt }) => fireAt > now || before.get(id)?.fireAt === fireAt)
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1))
    .slice(0, MAX_REMINDERS)
  const schedule = kept.filter(({ id, fireAt, title, body }) => {
    const old = before.get(id)
    return (
      fireAt > now && (renew || old?.fireAt !== fireAt || old.title !== title || old.body !== body)
    )
  })
  const untouched = new Set(kept.filter((one) => !schedule.includes(one)).map(({ id }) => id))
  return { cancel: [...before.keys()].filter((id) => !untouched.has(id)), schedule }
}
