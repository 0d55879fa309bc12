import type {
  BoardPage,
  CollabPost,
  Conversation,
  InboxPage,
  PostInput,
} from '@nearby/domain/contracts/collab'
import type { CollabRole, CollabType } from '@nearby/domain/vocabulary'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { api } from './api'
import { queryClient } from './query-client'
import { PRIVATE } from './session'

const COLLAB = [PRIVATE, 'collab'] as const
const INBOX = [...COLLAB, 'inbox'] as const
const postKey = (id: string) => [...COLLAB, 'post', id]
const conversationKey = (id: string) => [...COLLAB, 'conversation', id]

/** For a query that other members change: it loads again on each return to its screen, and then at intervals. */
export const useKeptFresh = () => ({
  staleTime: 0,
  refetchInterval: 20_000,
  subscribed: useIsFocused(),
})

export const refreshCollab = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: COLLAB })

function usePages<Page extends { nextCursor: string | null }, Item>(
  queryKey: readonly unknown[],
  { path, params, itemsOf }: { path: string; params?: object; itemsOf(page: Page): Item[] },
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (await api.get<Page>(path, { params: { ...params, cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(itemsOf),
    ...useKeptFresh(),
  })
}

export type BoardFilter = {
  view: CollabType | 'mine'
  role: CollabRole | null
  province: string | null
}

export function useBoard({ view, ...filter }: BoardFilter) {
  const params = view === 'mine' ? { mine: true } : { ...filter, type: view }
  return usePages([...COLLAB, 'board', params], {
    path: '/collab',
    params,
    itemsOf: (page: BoardPage) => page.posts,
  })
}

export const usePost = (id: string) =>
  useQuery({
    queryKey: postKey(id),
    queryFn: async () => (await api.get<CollabPost>(`/collab/${encodeURIComponent(id)}`)).data,
    ...useKeptFresh(),
  })

/** Lets a post's screen open at once. */
export const rememberPost = (post: CollabPost): CollabPost => {
  queryClient.setQueryData(postKey(post.id), post)
  return post
}

export const addPost = async (input: PostInput): Promise<CollabPost> =>
  rememberPost((await api.post<CollabPost>('/collab', input)).data)

export const closePost = async (id: string): Promise<CollabPost> =>
  rememberPost((await api.post<CollabPost>(`/collab/${id}/close`)).data)

export async function contactAuthor(postId: string): Promise<Conversation> {
  const { data } = await api.post<Conversation>(`/collab/${postId}/contact`)
  queryClient.setQueryData(conversationKey(data.id), data)
  return data
}

export const useInbox = () =>
  usePages(INBOX, { path: '/conversations', itemsOf: (page: InboxPage) => page.conversations })

export const useConversation = (id: string) =>
  useQuery({
    queryKey: conversationKey(id),
    queryFn: async () =>
      (await api.get<Conversation>(`/conversations/${encodeURIComponent(id)}`)).data,
    staleTime: 0,
  })

/** A mark that fails only leaves the messages counted as unread. */
export const markRead = (id: string, seq: number): void =>
  void api.post(`/conversations/${id}/read`, { seq }).then(
    () => queryClient.invalidateQueries({ queryKey: INBOX }),
    () => {},
  )
