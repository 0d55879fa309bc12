import type { EventSummary } from '@nearby/domain/contracts/event'
import { router } from 'expo-router'
import { rememberSummary } from '@/data/events'

export function openEvent(event: EventSummary): void {
  rememberSummary(event)
  router.push(`/e/${event.id}`)
}
