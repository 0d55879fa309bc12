import type { ServerFrame } from '@nearby/domain/contracts/chat'

type RoomQuery = { eventId: string } | { conversationId: string }

/** A real socket whose frames are read one at a time. Its last frame is `{closed: code}`. */
export async function openSocket(url: string, room: RoomQuery) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/chat?${new URLSearchParams(room)}`)
  const frames = new ReadableStream<ServerFrame | { closed: number }>({
    start(stream) {
      socket.onmessage = ({ data }) => stream.enqueue(JSON.parse(data))
      socket.onclose = ({ code }) => stream.enqueue({ closed: code })
    },
  }).getReader()
  await new Promise((onopen, onerror) => Object.assign(socket, { onopen, onerror }))

  const next = async () => (await frames.read()).value
  const send = (frame: unknown) => socket.send(JSON.stringify(frame))
  const ask = (frame: unknown) => {
    send(frame)
    return next()
  }
  return { socket, next, send, ask, post: (text: string) => ask({ type: 'post', text }) }
}

export async function joinChat(url: string, room: RoomQuery, { token }: { token: string }) {
  const client = await openSocket(url, room)
  const answer = JSON.stringify(await client.ask({ type: 'auth', token }))
  if (answer !== '{"type":"ready"}') throw new Error(`Joining the chat failed: ${answer}`)
  return client
}
