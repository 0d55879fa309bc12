import { expect, test } from 'bun:test'
import { DAY_MS, HOUR_MS } from '@nearby/domain/day'
import { joinChat, openSocket } from '../testing/chat-client'
import { addActor } from '../testing/community'
import { STAGE_NOW, STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const NOW = Date.parse(STAGE_NOW)
const error = (code) => ({ type: 'error', code })
const texts = ({ messages }) => messages.map(({ text }) => text)
const numbered = (count) => Array.from({ length: count }, (_, n) => `${n}`)

async function aChat(seed = {}) {
  const { id: eventId } = await stage.addEvent(seed)
  const anna = await addActor(stage, 'Anna')
  const join = (member = anna) => joinChat(stage.url, { eventId }, member)
  const history = (query = '') => anna.get(`/events/${eventId}/messages${query}`)
  return { eventId, anna, join, history, socket: await join() }
}

test('a post reaches everyone in its room, as typed, and no other room', async () => {
  const { anna, join, socket, history } = await aChat()
  const other = await join(await addActor(stage, 'Bruno'))
  const elsewhere = (await aChat()).socket
  const text = `<img src=x onerror=alert(1)> '); drop table messages; -- 🎉`
  const message = {
    id: expect.any(String),
    seq: 1,
    authorId: anna.id,
    authorName: 'Anna',
    text,
    sentAt: STAGE_NOW,
  }
  expect(await socket.post(` ${text}\n`)).toEqual({ type: 'message', ...message })
  expect(await other.next()).toEqual({ type: 'message', ...message })
  expect(await elsewhere.ask({ type: 'ping' })).toEqual({ type: 'pong' })
  expect(await history()).toEqual({
    messages: [message],
    hiddenIds: [],
    more: false,
    readOnly: false,
  })
})

test('a message has 1 to 500 characters, of whatever kind', async () => {
  const { socket } = await aChat()
  for (const text of ['a'.repeat(500), '\u0001'.repeat(500), '語'.repeat(500)])
    expect(await socket.post(text)).toMatchObject({ text })
  expect(await socket.post('a'.repeat(501))).toEqual(error('too_long'))
  expect(await socket.post(' \n')).toEqual(error('required'))
  expect(await socket.post('a\0')).toEqual(error('invalid'))
})

test('the 11th message in any minute is refused, across rooms and sockets', async () => {
  const { anna, socket } = await aChat()
  const second = await joinChat(stage.url, { eventId: (await stage.addEvent()).id }, anna)
  await socket.post('first')
  stage.setNow(NOW + 59_000)
  for (const text of numbered(9)) expect(await second.post(text)).toMatchObject({ text })
  expect(await socket.post('11th')).toEqual(error('rate'))
  stage.setNow(NOW + 60_000)
  expect(await socket.post('one has aged out')).toMatchObject({ type: 'message' })
  expect(await socket.post('but only one')).toEqual(error('rate'))
})

test('the chat is read-only from 24 hours after the end', async () => {
  const { socket, history } = await aChat({ startAt: NOW - HOUR_MS, endAt: NOW })
  stage.setNow(NOW + DAY_MS - 1)
  await socket.post('just in time')
  stage.setNow(NOW + DAY_MS)
  expect(await socket.post('too late')).toEqual(error('closed'))
  expect(await history()).toMatchObject({ messages: [{ text: 'just in time' }], readOnly: true })
})

test('a post sent again with its nonce is stored once', async () => {
  const { socket, join, history } = await aChat()
  const post = { type: 'post', text: 'once', nonce: 'n-1' }
  expect([await socket.ask(post), await socket.next()]).toContainEqual({
    type: 'posted',
    nonce: 'n-1',
  })
  expect(await (await join()).ask(post)).toEqual({ type: 'posted', nonce: 'n-1' })
  expect(texts(await history())).toEqual(['once'])
})

test('history pages both ways through messages of one instant', async () => {
  const { eventId, anna, history } = await aChat()
  const all = numbered(120)
  const ids = await stage.addMessages(eventId, anna.id, all)
  const page = async (query) => {
    const answer = await history(query)
    return [texts(answer), answer.more]
  }
  expect(await page('?after=')).toEqual([all.slice(70), true])
  expect(await page(`?before=${ids[70]}`)).toEqual([all.slice(20, 70), true])
  expect(await page(`?before=${ids[20]}`)).toEqual([all.slice(0, 20), false])
  expect(await page('?after=start')).toEqual([all.slice(0, 50), true])
  expect(await page(`?after=${ids[69]}`)).toEqual([all.slice(70), false])
  expect(await page('?after=2027-01-09T16:59:59Z')).toEqual([all.slice(0, 50), true])
  expect(await page(`?after=${STAGE_NOW}`)).toEqual([[], false])
  for (const mark of [crypto.randomUUID(), 'soon', '0000-01-01T00:00:00Z'])
    expect(await history(`?after=${mark}`)).toEqual({
      error: 'invalid',
      fields: { after: 'invalid_cursor' },
    })
})

test('guests, drafts and hidden events have no chat', async () => {
  const { eventId, anna } = await aChat()
  expect((await stage.call('GET', `/events/${eventId}/messages`)).status).toBe(401)
  for (const first of [{ type: 'post', text: 'hi' }, { type: 'auth', token: 'wrong' }, 7]) {
    const guest = await openSocket(stage.url, { eventId })
    expect([await guest.ask(first), await guest.next()]).toEqual([
      error('signed_out'),
      { closed: 4401 },
    ])
  }
  for (const { id } of await stage.addEvents([{ status: 'draft' }, { status: 'hidden' }])) {
    expect(await anna.get(`/events/${id}/messages`)).toEqual({ error: 'not_found' })
    await expect(joinChat(stage.url, { eventId: id }, anna)).rejects.toThrow('not_found')
  }
  expect((await stage.call('GET', '/chat')).body.fields).toEqual({ eventId: 'required' })
  expect((await stage.call('GET', `/chat?eventId=${eventId}`)).status).toBe(426)
})

test('bad frames cost their sender an error or the socket, and nobody else anything', async () => {
  const { socket, join } = await aChat()
  const rude = await join()
  for (const frame of [
    '{',
    'null',
    '[]',
    '{"type":"hidden"}',
    '{"type":"post","text":{}}',
    new Uint8Array(9),
  ]) {
    rude.socket.send(frame)
    expect(await rude.next()).toEqual(error('invalid'))
  }
  expect(await rude.post('a'.repeat(9000))).toHaveProperty('closed')

  const flood = await join()
  for (const _ of numbered(200)) flood.send({ type: 'ping' })
  let frame = await flood.next()
  while (frame.type === 'pong') frame = await flood.next()
  expect(frame).toHaveProperty('closed')
  expect(await socket.post('still here')).toMatchObject({ seq: 1 })
})

test("signing out closes that session's sockets, and deletion closes all", async () => {
  const { anna, socket, join } = await aChat()
  const body = { email: anna.email, password: STAGE_PASSWORD }
  const tablet = (await stage.call('POST', '/auth/login', { body })).body
  const onTablet = await join(tablet)
  await anna.call('POST', '/auth/logout')
  expect([await socket.next(), await socket.next()]).toEqual([
    error('signed_out'),
    { closed: 4401 },
  ])
  expect(await onTablet.ask({ type: 'ping' })).toEqual({ type: 'pong' })
  await stage.call('DELETE', '/account', tablet)
  expect(await onTablet.next()).toEqual(error('signed_out'))
})

test('a server that stops asks its clients to come back', async () => {
  const { socket, join } = await aChat()
  await stage.stopServing()
  expect(await socket.next()).toEqual({ closed: 1012 })
  await stage.serveAgain()
  expect(await (await join()).post('back')).toMatchObject({ text: 'back' })
})
