import type { Room } from '@nearby/domain/chat'
import { onlineManager } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { onResume } from '@/device/foreground'
import { createLine } from './chat-line'
import { queryClient } from './query-client'
import { useSession } from './session'

/** A room's messages, kept current for as long as the caller is mounted. */
export function useChat({ kind, id }: Room) {
  const line = useMemo(() => createLine({ kind, id }), [kind, id])
  const token = useSession(({ session }) => session?.token)
  useEffect(() => (token ? line.start(token) : undefined), [line, token])
  useEffect(() => onResume(line.wake), [line])
  useEffect(() => onlineManager.subscribe((online) => online && line.wake()), [line])
  const state = useStore(line.store)
  const gone = state.link === 'gone'
  useEffect(() => {
    // The screens behind this one still show the event.
    if (gone) void queryClient.invalidateQueries()
  }, [gone])
  return { line, ...state }
}
