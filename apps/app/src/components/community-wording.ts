import type { CollabPost } from '@nearby/domain/contracts/collab'
import { dayOf, timeOf } from '@nearby/domain/day'
import { t } from 'i18next'
import { dayAndMonth } from '@/locales/formats'

export const nameText = (id: string | null, name: string): string =>
  id ? name : t('chat.deletedUser')

/** `DJ wanted`. */
export const postTitle = ({ type, role }: Pick<CollabPost, 'type' | 'role'>): string =>
  t(`collab.headline.${type}`, { role: t(`collab.roles.${role}`) })

/** `18:05` today, and `8 Jan 18:05` before. */
export const momentText = (instant: string, now: number): string =>
  dayOf(instant) === dayOf(now)
    ? timeOf(instant)
    : `${dayAndMonth(dayOf(instant))} ${timeOf(instant)}`
