// Who is signed in on this device, and the prompt that guests get instead of a member's action.
import type { Member, SignedIn } from '@nearby/domain/contracts/account'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { CanceledError, isAxiosError } from 'axios'
import { create } from 'zustand'
import { tokenStore } from '@/device/token-store'
import { api, failureOf } from './api'
import { queryClient } from './query-client'
import { restoreQueries } from './stored-queries'

const MEMBER_KEY = 'member'

/** Start the key of every query that holds a member's own data with it. Sign-out removes them. */
export const PRIVATE = 'private'

type SessionState = {
  session: SignedIn | null
  /**
   * The member whose token the server has just refused. Until they answer the prompt their screens
   * stay as they are, so that signing in again loses nothing that they typed.
   */
  lapsed: Member | null
  prompting: boolean
  /** What the guest was about to do, to be done once they have signed in. */
  pending: (() => void) | null
}

export const useSession = create<SessionState>(() => ({
  session: null,
  lapsed: null,
  prompting: false,
  pending: null,
}))

export const useMember = (): Member | null =>
  useSession(({ session, lapsed }) => session?.user ?? lapsed)

const promptSignIn = (pending: (() => void) | null = null): void =>
  useSession.setState({ prompting: true, pending })

/** Does it now for a member, and for a guest after the prompt and a sign-in. */
export const asMember = (action: () => void): void =>
  useSession.getState().session ? action() : promptSignIn(action)

/** The last member to be signed in since the app started. */
let lastMemberId: string | undefined

function dropPrivateData() {
  const cache = queryClient.getQueryCache()
  for (const query of cache.findAll({ queryKey: [PRIVATE] })) {
    // Removal alone would leave the data with the screens that show it.
    query.reset()
    cache.remove(query)
  }
  queryClient.getMutationCache().clear()
}

const storeMember = (member: Member) => AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(member))
const eraseStored = () => Promise.all([tokenStore.erase(), AsyncStorage.removeItem(MEMBER_KEY)])

/** `onward` runs before the pending action, and is told whether open screens are another member's. */
export async function beginSession(
  session: SignedIn,
  onward?: (afterAnother: boolean) => void,
): Promise<void> {
  const afterAnother = lastMemberId !== undefined && lastMemberId !== session.user.id
  const { lapsed, pending } = useSession.getState()
  if (afterAnother) await endSession()
  await Promise.all([tokenStore.write(session.token), storeMember(session.user)])
  lastMemberId = session.user.id
  useSession.setState({ session, lapsed: null, prompting: false, pending: null })
  void queryClient.invalidateQueries({ queryKey: [PRIVATE] })
  onward?.(afterAnother)
  if (!(afterAnother && lapsed)) pending?.()
}

/** Takes a changed profile of the member who is signed in. */
export async function keepMember(user: Member): Promise<void> {
  const { session } = useSession.getState()
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return
  useSession.setState({ session: { ...session, user } })
  await storeMember(user)
}

function forgetMember() {
  useSession.setState({ session: null, lapsed: null })
  dropPrivateData()
}

export async function endSession(): Promise<void> {
  forgetMember()
  await eraseStored()
}

/** The server has refused the token: clears it and prompts. */
function lapseSession(): void {
  const { session } = useSession.getState()
  if (!session) return
  useSession.setState({ session: null, lapsed: session.user })
  promptSignIn()
  // Another tab of the browser may have signed in since.
  void tokenStore
    .read()
    .catch(() => session.token)
    .then((stored) => (stored === session.token ? eraseStored() : null))
}

/** The prompt or the sign-in screen was left without signing in. */
export function declineSignIn(): void {
  useSession.setState({ prompting: false, pending: null })
  if (useSession.getState().lapsed) forgetMember()
}

export const bearer = (): string | null => {
  const { session } = useSession.getState()
  return session && `Bearer ${session.token}`
}

function watchRequests() {
  api.interceptors.request.use(
    (request) => {
      request.headers.Authorization = bearer()
      return request
    },
    null,
    // The token is that of the moment of the call.
    { synchronous: true },
  )
  api.interceptors.response.use(
    (response) => {
      // The server marks a member's own data `no-store`. It must not outlast their session.
      const sent = response.config.headers.Authorization
      if (sent && sent !== bearer() && response.headers['cache-control'] === 'no-store')
        throw new CanceledError()
      return response
    },
    (error) => {
      // A late refusal of an earlier token must not end the session that replaced it.
      const sent = isAxiosError(error) && error.config?.headers.Authorization
      if (failureOf(error).error === 'signed_out' && sent === bearer()) lapseSession()
      throw error
    },
  )
}

async function restore() {
  watchRequests()
  const [token, member] = await Promise.all([
    // A keychain that cannot be read, as after a restore to another phone, holds no session.
    tokenStore.read().catch(() => null),
    AsyncStorage.getItem(MEMBER_KEY),
    restoreQueries(),
  ])
  if (!token || !member) return dropPrivateData()
  const user: Member = JSON.parse(member)
  lastMemberId = user.id
  useSession.setState({ session: { token, user } })
}

let restored: Promise<void> | undefined

/** Reads the session and the stored queries, of which a guest keeps only the public ones. */
export function restoreSession(): Promise<void> {
  restored ??= restore()
  return restored
}
