import { expect, test } from 'bun:test'
import { once } from 'node:events'
import { connect } from 'node:net'
import { createApp } from '../app'
import { joinChat, openSocket } from '../testing/chat-client'
import { stageForFile } from '../testing/stage-for-file'
import { chatSockets } from './sockets'

const stage = await stageForFile()

/** A server with less patience, and a member who is in a chat on it. */
async function chatWith(patience) {
  const server = Bun.serve({
    hostname: '127.0.0.1',
    port: 0,
    fetch: createApp(stage.services).fetch,
    websocket: chatSockets(stage.services, patience).handler,
  })
  const room = { eventId: (await stage.addEvent()).id }
  const member = await joinChat(server.url.origin, room, await stage.addMember())
  return { url: server.url, room, member, [Symbol.dispose]: () => void server.stop(true) }
}

test('a socket that does not sign in is closed, and an older one that did stays', async () => {
  using chat = await chatWith({ signInMs: 1000, silenceS: 60 })
  const guest = await openSocket(chat.url.origin, chat.room)
  expect(await guest.next()).toEqual({ closed: 1008 })
  expect(await chat.member.ask({ type: 'ping' })).toEqual({ type: 'pong' })
})

test('a socket that answers no ping is dropped, and an older idle one that does stays', async () => {
  // Bun takes no shorter silence.
  using chat = await chatWith({ signInMs: 600_000, silenceS: 8 })
  // A WebSocket answers pings by itself, so the phone that has gone is a bare connection.
  const gone = connect(Number(chat.url.port), chat.url.hostname)
  const handshake = [
    `GET /chat?eventId=${chat.room.eventId} HTTP/1.1`,
    `host: ${chat.url.host}`,
    'connection: upgrade',
    'upgrade: websocket',
    'sec-websocket-version: 13',
    `sec-websocket-key: ${btoa('sixteen bytes ok')}`,
  ]
  gone.write(`${handshake.join('\r\n')}\r\n\r\n`)
  expect(String(await once(gone, 'data'))).toStartWith('HTTP/1.1 101')
  const PING = [0x89, 0]
  expect([...(await once(gone, 'data'))[0]]).toEqual(PING)
  await once(gone.resume(), 'close')
  expect(await chat.member.ask({ type: 'ping' })).toEqual({ type: 'pong' })
})
