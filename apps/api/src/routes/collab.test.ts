import { expect, test } from 'bun:test'
import { collabPosts } from '@nearby/db/schema'
import { joinChat } from '../testing/chat-client'
import { addActor, POST_BODY } from '../testing/community'
import { STAGE_NOW } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const board = async (reader, query = '') =>
  (await reader.get(`/collab?${query}`)).posts.map(({ text }) => text).sort()

async function aConversation() {
  const [anna, bruno] = [await addActor(stage, 'Anna'), await addActor(stage, 'Bruno')]
  const post = await anna.addPost()
  const { id } = await bruno.contact(post.id)
  const join = (member) => joinChat(stage.url, { conversationId: id }, member)
  return { anna, bruno, post, id, join }
}

test('the board filters by type, role, province and author, for members only', async () => {
  const [anna, bruno] = [await addActor(stage, 'Anna'), await addActor(stage, 'Bruno')]
  await anna.addPost({ text: 'a' })
  await anna.addPost({ text: 'b', role: 'staff', province: 'bs' })
  await bruno.addPost({ text: 'c', type: 'offering' })
  expect(await board(anna, 'type=wanted&role=')).toEqual(['a', 'b'])
  expect(await board(anna, 'role=dj')).toEqual(['a', 'c'])
  expect(await board(anna, 'province=BS')).toEqual(['b'])
  expect(await board(bruno, 'mine=true')).toEqual(['c'])
  expect((await stage.call('GET', '/collab')).status).toBe(401)
})

test('the board pages through posts of one instant', async () => {
  const anna = await addActor(stage, 'Anna')
  const row = { ...POST_BODY, authorId: anna.id, createdAt: stage.now() }
  await stage.db.insert(collabPosts).values(Array(70).fill(row))
  const first = await anna.get('/collab')
  const second = await anna.get(`/collab?cursor=${first.nextCursor}`)
  expect(new Set([...first.posts, ...second.posts].map(({ id }) => id)).size).toBe(70)
  expect([second.posts.length, second.nextCursor]).toEqual([20, null])
})

test('a bad post names each fault, and the 11th in a minute waits', async () => {
  const anna = await addActor(stage, 'Anna')
  const bad = { role: 'cook', province: 'XX', text: 'a'.repeat(1001), date: '2027-01-08' }
  expect((await anna.addPost(bad)).fields).toEqual({
    role: 'invalid',
    province: 'unknown_province',
    text: 'too_long',
    date: 'date_past',
  })
  for (let n = 0; n < 10; n++) await anna.addPost()
  expect(await anna.addPost()).toEqual({ error: 'rate' })
})

test('a post leaves the board when its author closes it, or when its Italian day ends', async () => {
  const [anna, bruno] = [await addActor(stage, 'Anna'), await addActor(stage, 'Bruno')]
  const dated = await anna.addPost({ text: 'dated', date: '2027-01-09' })
  const open = await anna.addPost({ text: 'open' })
  stage.setNow('2027-01-09T22:59:59Z')
  expect(await board(bruno)).toEqual(['dated', 'open'])
  stage.setNow('2027-01-09T23:00:00Z')
  expect((await bruno.call('POST', `/collab/${open.id}/close`)).status).toBe(403)
  expect(await board(bruno)).toEqual(['open'])
  await anna.call('POST', `/collab/${open.id}/close`)
  expect(await board(bruno)).toEqual([])
  for (const { id } of [dated, open]) {
    expect((await bruno.get(`/collab/${id}`)).status).toBe('closed')
    expect(await bruno.contact(id)).toEqual({ error: 'post_closed' })
  }
})

test('two members have one conversation, however they reach each other', async () => {
  const [anna, bruno] = [await addActor(stage, 'Anna'), await addActor(stage, 'Bruno')]
  const [hers, his] = [await anna.addPost(), await bruno.addPost()]
  const opened = await Promise.all([
    anna.contact(his.id),
    bruno.contact(hers.id),
    bruno.contact(hers.id),
  ])
  expect(opened.map(({ partnerName }) => partnerName)).toEqual(['Bruno', 'Anna', 'Anna'])
  expect(new Set(opened.map(({ id }) => id)).size).toBe(1)
  expect(await anna.contact(hers.id)).toEqual({ error: 'own_content' })
})

test('the inbox lists a conversation from its first message, and counts the unread', async () => {
  const { anna, bruno, post, id, join } = await aConversation()
  const inbox = async (member) => (await member.get('/conversations')).conversations
  expect(await inbox(anna)).toEqual([])
  const socket = await join(bruno)
  await socket.post('Ciao')
  await socket.post('Sono libero')
  expect(await inbox(anna)).toEqual([
    {
      id,
      partnerId: bruno.id,
      partnerName: 'Bruno',
      post: { id: post.id, type: 'wanted', role: 'dj', province: 'RN' },
      last: { authorId: bruno.id, text: 'Sono libero', sentAt: STAGE_NOW },
      unread: 2,
    },
  ])
  expect(await inbox(bruno)).toMatchObject([{ unread: 0 }])
  for (const [seq, unread] of [
    [1, 1],
    [0, 1],
    [99, 0],
  ]) {
    await anna.call('POST', `/conversations/${id}/read`, { seq })
    expect(await inbox(anna)).toMatchObject([{ unread }])
  }
  await socket.post('Allora?')
  expect(await inbox(anna)).toMatchObject([{ unread: 1 }])
})

test('nobody else can read a conversation, not even a moderator', async () => {
  const { bruno, id, join } = await aConversation()
  const message = await (await join(bruno)).post('Segreto')
  const moderator = await addActor(stage, 'Marta', true)
  for (const path of [
    `/conversations/${id}`,
    `/conversations/${id}/messages`,
    `/events/${id}/messages`,
  ])
    expect(await moderator.get(path)).toEqual({ error: 'not_found' })
  expect((await moderator.call('POST', `/conversations/${id}/read`, { seq: 1 })).status).toBe(404)
  expect((await moderator.report('message', message.id)).status).toBe(404)
  await expect(join(moderator)).rejects.toThrow('not_found')
  await expect(joinChat(stage.url, { eventId: id }, moderator)).rejects.toThrow('not_found')
})

test('a block hides posts both ways and stops the conversation, until it is lifted', async () => {
  const { anna, bruno, post, join } = await aConversation()
  await bruno.addPost({ text: 'his' })
  const socket = await join(bruno)
  await socket.post('Ciao')
  await anna.call('PUT', `/blocks/${bruno.id}`)
  expect(await anna.get('/blocks')).toEqual({ members: [{ id: bruno.id, displayName: 'Bruno' }] })
  expect([await board(anna), await board(bruno)]).toEqual([[post.text], ['his']])
  expect(await bruno.contact(post.id)).toEqual({ error: 'not_found' })
  expect(await socket.post('Ehi')).toEqual({ type: 'error', code: 'closed' })
  expect((await anna.get('/conversations')).conversations).toEqual([])

  await anna.call('DELETE', `/blocks/${bruno.id}`)
  expect(await socket.post('Scusa')).toMatchObject({ seq: 2 })
  expect((await anna.call('PUT', `/blocks/${anna.id}`)).status).toBe(409)
  expect((await anna.call('PUT', `/blocks/${crypto.randomUUID()}`)).status).toBe(404)
})
