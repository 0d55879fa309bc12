import type { SignedIn } from '@nearby/domain/contracts/account'
import type { Stage } from './stage'

export const POST_BODY = { type: 'wanted', role: 'dj', province: 'RN', text: 'Cerco DJ per sabato' }

/** What one member can do, each answering with the status and the body. */
export const actingAs = ({ call }: Pick<Stage, 'call'>, { token, user }: SignedIn) => ({
  token,
  id: user.id,
  email: user.email,
  get: async (path: string) => (await call('GET', path, { token })).body,
  call: (method: string, path: string, body?: unknown) => call(method, path, { token, body }),
  addPost: async (changes = {}) =>
    (await call('POST', '/collab', { token, body: { ...POST_BODY, ...changes } })).body,
  contact: async (postId: string) =>
    (await call('POST', `/collab/${postId}/contact`, { token })).body,
  report: (targetType: string, targetId: string, reason = 'spam') =>
    call('POST', '/reports', { token, body: { targetType, targetId, reason } }),
  decide: (action: string, targetType: string, targetId: string) =>
    call('POST', '/moderation/decisions', { token, body: { targetType, targetId, action } }),
})

export const addActor = async (stage: Stage, displayName: string, moderator = false) =>
  actingAs(stage, await stage.addMember({ displayName, moderator }))
