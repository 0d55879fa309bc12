import { expect, test } from 'bun:test'
import * as schema from '@nearby/db/schema'
import { getTableName, is } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'
import { joinChat } from '../testing/chat-client'
import { actingAs, addActor } from '../testing/community'
import { addOrganiser } from '../testing/organiser'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

// These hold the server's secret, and keyed hashes that last a minute.
const NOBODYS = [schema.secrets, schema.rateLimits]
const TABLES = Object.values(schema).filter(
  (table) => is(table, PgTable) && !NOBODYS.includes(table),
)

async function everyRow() {
  const tables = TABLES.map(async (table) => [
    getTableName(table),
    await stage.db.select().from(table),
  ])
  return Object.fromEntries(await Promise.all(tables))
}

/** A member who has left something in every table, and has talked with `other` under `eventId`. */
async function busyMember(other, eventId, postId) {
  const organiser = await addOrganiser(stage)
  const member = actingAs(stage, organiser)
  const { db, now } = stage
  const businessId = organiser.business.id
  await member.call('PATCH', `/businesses/${businessId}`, {
    logoUrl: await organiser.upload('logo'),
  })
  const { body: event } = await organiser.post({ posterUrl: await organiser.upload('poster') })
  await stage.call('POST', '/stats', { body: { kind: 'view', businessId, eventId: event.id } })
  await db.insert(schema.favourites).values([
    { userId: member.id, eventId, savedAt: now() },
    { userId: other.id, eventId: event.id, savedAt: now() },
  ])
  const stamps = { expiresAt: now(), createdAt: now(), updatedAt: now() }
  await db.insert(schema.verifications).values({ identifier: 'reset', value: member.id, ...stamps })

  const { id: conversationId } = await member.contact(postId)
  for (const room of [{ eventId }, { conversationId }, { eventId: event.id }])
    await (await joinChat(stage.url, room, member)).post('Ciao')
  await other.report('post', (await member.addPost()).id)
  await other.report('event', event.id)
  await member.report('post', postId)
  await member.call('PUT', `/blocks/${other.id}`)
  await other.call('PUT', `/blocks/${member.id}`)
  return { member, conversationId }
}

test('a deleted account leaves nothing but its messages, by "Deleted user"', async () => {
  const other = await addActor(stage, 'Bruno')
  const [{ id: eventId }, { id: postId }] = [await stage.addEvent(), await other.addPost()]
  const before = await everyRow()
  const { member, conversationId } = await busyMember(other, eventId, postId)
  const filled = await everyRow()
  // A new table fails here until `busyMember` puts a row in it.
  expect(Object.keys(filled).filter((name) => filled[name].length === before[name].length)).toEqual(
    [],
  )

  expect((await member.call('DELETE', '/account')).status).toBe(204)
  const message = expect.objectContaining({ authorId: null, text: 'Ciao' })
  expect(await everyRow()).toEqual({
    ...before,
    messages: [message, message],
    // The other member's own row, which tells them that the event is no longer available.
    favourites: [expect.objectContaining({ userId: other.id })],
    conversations: [{ id: conversationId, postId }],
    participants: [{ conversationId, userId: other.id, partnerId: null, readSeq: 0 }],
  })
  const left = [{ authorId: null, authorName: 'Deleted user' }]
  expect(await other.get(`/events/${eventId}/messages`)).toMatchObject({ messages: left })
  expect(await other.get(`/conversations/${conversationId}/messages`)).toMatchObject({
    messages: left,
    readOnly: true,
  })

  await other.call('DELETE', '/account')
  expect(await everyRow()).toMatchObject({ conversations: [], messages: [{ eventId }] })
})
