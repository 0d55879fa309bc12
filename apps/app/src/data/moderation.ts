import type { Decision, MemberList, ReviewQueue, Target } from '@nearby/domain/contracts/moderation'
import { useQuery } from '@tanstack/react-query'
import { api } from './api'
import { refreshCollab, useKeptFresh } from './collab'
import { queryClient } from './query-client'
import { PRIVATE } from './session'

const QUEUE = [PRIVATE, 'review-queue']

/** The lists that keep a member out: one's own blocks, and the moderators' suspensions. */
const BARS = { block: '/blocks', suspension: '/moderation/suspensions' }
export type Bar = keyof typeof BARS

const refresh = (queryKey: string[]) => queryClient.invalidateQueries({ queryKey })

export const sendReport = (target: Target, reason: string) =>
  api.post('/reports', { ...target, reason })

export const useBarred = (bar: Bar) =>
  useQuery({
    queryKey: [PRIVATE, bar],
    queryFn: async () => (await api.get<MemberList>(BARS[bar])).data.members,
    staleTime: 0,
  })

export async function setBarred(bar: Bar, userId: string, barred: boolean): Promise<void> {
  await api.request({ method: barred ? 'put' : 'delete', url: `${BARS[bar]}/${userId}` })
  await Promise.all([refresh([PRIVATE, bar]), refresh(QUEUE), refreshCollab()])
}

export const useReviewQueue = () =>
  useQuery({
    queryKey: QUEUE,
    queryFn: async () => (await api.get<ReviewQueue>('/moderation/queue')).data,
    ...useKeptFresh(),
  })

export async function decide(decision: Decision): Promise<void> {
  // A refusal usually means that another moderator came first, which the queue then shows.
  await api.post('/moderation/decisions', decision).finally(() => refresh(QUEUE))
  if (decision.targetType === 'event') void queryClient.invalidateQueries()
}
