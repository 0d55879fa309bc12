// The organisers' statistics. Nothing about the user, the device or the position is sent.
import type { StatInput } from '@nearby/domain/contracts/stat'
import { type Day, dayOf } from '@nearby/domain/day'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from './api'

const VIEWED_KEY = 'viewed-today'

/** Nobody waits for a count, and one that is lost is not worth a message. */
export const countAction = (action: StatInput): void =>
  void api.post('/stats', action).catch(() => {})

async function isFirstViewToday(eventId: string): Promise<boolean> {
  const day = dayOf(Date.now())
  const viewed: { day: Day; ids: string[] } | null = JSON.parse(
    (await AsyncStorage.getItem(VIEWED_KEY)) ?? 'null',
  )
  const ids = viewed?.day === day ? viewed.ids : []
  if (ids.includes(eventId)) return false
  await AsyncStorage.setItem(VIEWED_KEY, JSON.stringify({ day, ids: [...ids, eventId] }))
  return true
}

let lastView = Promise.resolve()

/** At most once for each event and Italian day. Views take turns, since they share one record. */
export function countView(businessId: string, eventId: string): void {
  lastView = lastView
    .then(async () => {
      if (await isFirstViewToday(eventId)) countAction({ kind: 'view', businessId, eventId })
    })
    .catch(() => {})
}
