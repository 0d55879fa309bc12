// What a device holds of a room: an unbroken run of messages that ends at the newest it has heard of.
import type { ChatMessage, ChatPage, RoomFrame } from './contracts/chat'

export type Transcript = {
  /** Oldest first. */
  messages: ChatMessage[]
  hiddenIds: string[]
  /** Where the run begins, if the room has messages before it. */
  edge: Pick<ChatMessage, 'id' | 'seq'> | null
}

function joined(held: Transcript, arrivals: ChatMessage[]): Transcript {
  const hidden = new Set(held.hiddenIds)
  const byId = new Map([...held.messages, ...arrivals].map((message) => [message.id, message]))
  const messages = [...byId.values()]
    .filter(({ id, seq }) => !hidden.has(id) && seq >= (held.edge?.seq ?? 0))
    .sort((a, b) => a.seq - b.seq)
  return { ...held, messages }
}

const edgeOf = ({ messages, more }: ChatPage) => (more && messages[0]) || null

export const fromNewestPage = (page: ChatPage): Transcript => ({
  messages: page.messages,
  hiddenIds: page.hiddenIds,
  edge: edgeOf(page),
})

export const withOlderPage = (held: Transcript, page: ChatPage): Transcript =>
  joined({ ...held, edge: edgeOf(page) }, page.messages)

/** Null where a message was restored meanwhile: its place is unknown, so the run must start again. */
export function withNewerPage(held: Transcript, page: ChatPage): Transcript | null {
  const stillHidden = new Set(page.hiddenIds)
  if (!held.hiddenIds.every((id) => stillHidden.has(id))) return null
  return joined({ ...held, hiddenIds: page.hiddenIds }, page.messages)
}

export function withFrame(held: Transcript, frame: RoomFrame): Transcript {
  const hiddenIds = held.hiddenIds.filter((id) => id !== frame.id)
  if (frame.type === 'hidden') return joined({ ...held, hiddenIds: [...hiddenIds, frame.id] }, [])
  const { type, ...message } = frame
  return joined({ ...held, hiddenIds }, [message])
}
