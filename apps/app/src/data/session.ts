// Who is signed in on this device, and the prompt that guests get instead of a member's action.
import type { Member, SignedIn } from '@nearby/domain/contracts/account'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { isAxiosError } from 'axios'
import { create } from 'zustand'
import { tokenStore } from '@/device/token-store'
import { api, failureOf } from './api'
import { queryClient } from './query-client'

const MEMBER_KEY = 'member'

/** Start the key of every query that holds a member's own data with it. Sign-out removes them. */
export const PRIVATE = 'private'

type SessionState = {
  session: SignedIn | null
  prompting: boolean
  /** What the guest was about to do, to be done once they have signed in. */
  pending: (() => void) | null
}

export const useSession = create<SessionState>(() => ({
  session: null,
  prompting: false,
  pending: null,
}))

export const useMember = (): Member | null => useSession(({ session }) => session?.user ?? null)

export const promptSignIn = (pending: (() => void) | null = null): void =>
  useSession.setState({ prompting: true, pending })

/** Does it now for a member, and for a guest after the prompt and a sign-in. */
export const asMember = (action: () => void): void =>
  useSession.getState().session ? action() : promptSignIn(action)

/** Also takes a changed profile for the current token. */
export async function beginSession(session: SignedIn): Promise<void> {
  await Promise.all([
    tokenStore.write(session.token),
    AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(session.user)),
  ])
  const { pending } = useSession.getState()
  useSession.setState({ session, prompting: false, pending: null })
  pending?.()
}

export async function endSession(): Promise<void> {
  useSession.setState({ session: null })
  queryClient.removeQueries({ queryKey: [PRIVATE] })
  await Promise.all([tokenStore.erase(), AsyncStorage.removeItem(MEMBER_KEY)])
}

const bearer = () => {
  const { session } = useSession.getState()
  return session && `Bearer ${session.token}`
}

export async function restoreSession(): Promise<void> {
  api.interceptors.request.use((request) => {
    request.headers.Authorization = bearer()
    return request
  })
  api.interceptors.response.use(null, (error) => {
    // A late refusal of an earlier token must not end the session that replaced it.
    const sent = isAxiosError(error) && error.config?.headers.Authorization
    if (failureOf(error).error === 'signed_out' && sent && sent === bearer()) {
      void endSession()
      promptSignIn()
    }
    throw error
  })
  const [token, member] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(MEMBER_KEY)])
  if (token && member) useSession.setState({ session: { token, user: JSON.parse(member) } })
}
