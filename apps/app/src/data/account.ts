import type {
  Credentials,
  Member,
  PasswordReset,
  ProfileChange,
  Registration,
  ResetRequest,
  SignedIn,
} from '@nearby/domain/contracts/account'
import { api } from './api'
import { queryClient } from './query-client'
import { endSession, keepMember, PRIVATE } from './session'
import { forgetUnsentForms } from './unsent-forms'

export const profileQuery = {
  queryKey: [PRIVATE, 'profile'],
  async queryFn({ signal }: { signal: AbortSignal }) {
    const { data } = await api.get<Member>('/account', { signal })
    await keepMember(data)
    return data
  },
}

export async function changeProfile(change: ProfileChange): Promise<void> {
  const { data } = await api.patch<Member>('/account', change)
  await queryClient.cancelQueries({ queryKey: profileQuery.queryKey })
  await keepMember(data)
}

export const register = async (form: Registration): Promise<SignedIn> =>
  (await api.post<SignedIn>('/auth/register', form)).data

export const logIn = async (form: Credentials): Promise<SignedIn> =>
  (await api.post<SignedIn>('/auth/login', form)).data

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function logOut(): Promise<void> {
  api.post('/auth/logout').catch(() => {})
  void forgetUnsentForms()
  return endSession()
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/account')
  await Promise.all([endSession(), forgetUnsentForms()])
}

export async function askForResetLink(form: ResetRequest): Promise<void> {
  await api.post('/auth/forgot-password', form)
}

export async function resetPassword(form: PasswordReset): Promise<void> {
  await api.post('/auth/reset-password', form)
}
