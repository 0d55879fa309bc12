import { expect, test } from 'bun:test'
import { appoint } from '../moderation/appoint'
import { joinChat } from '../testing/chat-client'
import { addActor } from '../testing/community'
import { STAGE_NOW, STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const several = (count) =>
  Promise.all(Array.from({ length: count }, () => addActor(stage, 'Reporter')))

async function aMessage() {
  const { id: eventId } = await stage.addEvent()
  const [author, marta] = [await addActor(stage, 'Anna'), await addActor(stage, 'Marta', true)]
  const socket = await joinChat(stage.url, { eventId }, author)
  const history = (reader = marta) => reader.get(`/events/${eventId}/messages`)
  const queue = async () => (await marta.get('/moderation/queue')).items
  return { eventId, author, marta, socket, history, queue, message: await socket.post('Buy now') }
}

test('three different reporters hide a message, and Dismiss brings it back', async () => {
  const { author, marta, socket, message, history, queue } = await aMessage()
  const [first, ...others] = await several(3)
  for (const _ of [1, 2, 3])
    expect((await first.report('message', message.id, 'rude')).status).toBe(201)
  expect((await author.report('message', message.id)).body).toEqual({ error: 'own_content' })
  expect((await history()).hiddenIds).toEqual([])

  await Promise.all(others.map((member) => member.report('message', message.id)))
  expect(await socket.next()).toEqual({ type: 'hidden', id: message.id })
  expect(await history()).toMatchObject({ messages: [], hiddenIds: [message.id] })
  expect(await queue()).toEqual([
    {
      targetType: 'message',
      targetId: message.id,
      title: 'Notte al Molo',
      text: 'Buy now',
      authorId: author.id,
      authorName: 'Anna',
      authorSuspended: false,
      hidden: true,
      reports: 3,
      reasons: ['rude', 'spam'],
      firstReportedAt: STAGE_NOW,
    },
  ])

  await marta.decide('dismiss', 'message', message.id)
  expect(await socket.next()).toEqual(message)
  for (const member of [first, ...others]) await member.report('message', message.id)
  expect([await queue(), (await history()).hiddenIds]).toEqual([[], []])
})

test("a moderator's Hide stands against later reports and decisions", async () => {
  const { marta, socket, message, history } = await aMessage()
  const [first, second] = await several(2)
  await first.report('message', message.id)
  await marta.decide('hide', 'message', message.id)
  expect(await socket.next()).toEqual({ type: 'hidden', id: message.id })
  await second.report('message', message.id)
  await first.call('DELETE', '/account')
  expect((await marta.decide('dismiss', 'message', message.id)).body).toEqual({
    error: 'already_reviewed',
  })
  expect((await history()).hiddenIds).toEqual([message.id])
})

test('a message comes back when all who reported it have deleted their accounts', async () => {
  const { message, history } = await aMessage()
  const reporters = await several(3)
  for (const member of reporters) await member.report('message', message.id)
  const hidden = []
  for (const member of reporters) {
    await member.call('DELETE', '/account')
    hidden.push((await history()).hiddenIds.length)
  }
  expect(hidden).toEqual([1, 1, 0])
})

test('posts and events are hidden only by a moderator', async () => {
  const { eventId, author, marta, socket, queue } = await aMessage()
  const post = await author.addPost()
  const reporters = await several(3)
  for (const member of reporters) await member.report('post', post.id)
  for (const member of [...reporters, marta]) await member.report('event', eventId)
  expect(await queue()).toMatchObject([
    {
      targetType: 'event',
      title: 'Notte al Molo',
      authorId: null,
      authorName: 'Club Molo',
      reports: 4,
    },
    { targetType: 'post', title: null, text: post.text, authorName: 'Anna', reports: 3 },
  ])
  const dayList = '/events?day=2027-01-09&category=nightlife&province=RN'
  const shown = async () => [
    (await marta.get(dayList)).events.length,
    (await marta.get('/collab')).posts.length,
  ]
  expect(await shown()).toEqual([1, 1])

  expect((await author.decide('hide', 'post', post.id)).status).toBe(403)
  await marta.decide('hide', 'post', post.id)
  await marta.decide('hide', 'event', eventId)
  expect(await shown()).toEqual([0, 0])
  expect([await socket.next(), await socket.next()]).toEqual([
    { type: 'error', code: 'not_found' },
    { closed: 4404 },
  ])
  expect((await author.call('POST', `/collab/${post.id}/close`)).status).toBe(404)
})

test('a report needs something that its sender could have seen', async () => {
  const [member] = await several(1)
  const draft = await stage.addEvent({ status: 'draft' })
  for (const type of ['message', 'post', 'event'])
    expect((await member.report(type, draft.id)).status).toBe(404)
})

test("a blocked member's messages vanish for the blocker alone", async () => {
  const { eventId, author, socket, history } = await aMessage()
  const [blocker] = await several(1)
  const before = await joinChat(stage.url, { eventId }, blocker)
  await blocker.call('PUT', `/blocks/${author.id}`)
  expect(await before.next()).toEqual({ closed: 1012 })
  const after = await joinChat(stage.url, { eventId }, blocker)
  await socket.post('Buy again')
  expect(await after.post('Quiet here')).toMatchObject({ text: 'Quiet here' })
  expect([(await history(blocker)).messages.length, (await history()).messages.length]).toEqual([
    1, 3,
  ])
})

test('a suspension closes sockets, ends sessions and clears the board, until it is lifted', async () => {
  const { author, marta, socket } = await aMessage()
  await author.addPost()
  const path = `/moderation/suspensions/${author.id}`
  const body = { email: author.email, password: STAGE_PASSWORD }
  const state = async () => [
    (await stage.call('POST', '/auth/login', { body })).status,
    (await marta.get('/collab')).posts.length,
    (await marta.get('/moderation/suspensions')).members.length,
  ]
  await marta.call('PUT', path)
  expect(await socket.next()).toEqual({ type: 'error', code: 'signed_out' })
  expect(await state()).toEqual([403, 0, 1])
  await marta.call('DELETE', path)
  expect(await state()).toEqual([200, 1, 0])
  expect((await marta.call('PUT', `/moderation/suspensions/${marta.id}`)).body).toEqual({
    error: 'is_moderator',
  })
  expect(await state()).toEqual([200, 1, 0])
})

test('the operator makes and unmakes a moderator', async () => {
  const [member] = await several(1)
  const lines = []
  const run = async (moderator, email = ` ${member.email.toUpperCase()}`) => {
    await appoint(
      { db: stage.db, print: (line) => lines.push(line.split(' is ')[1]) },
      { email, moderator },
    )
    return (await member.call('GET', '/moderation/queue')).status
  }
  expect([await run(true), await run(true), await run(false)]).toEqual([200, 200, 403])
  expect(lines).toEqual(['now a moderator.', 'already a moderator.', 'no longer a moderator.'])
  await expect(run(true, 'nobody@example.com')).rejects.toThrow('No account has the e-mail')
})
