import { afterAll, expect, test } from 'bun:test'
import { sql } from 'drizzle-orm'
import { startServer } from '../server'
import { joinChat } from '../testing/chat-client'
import { addActor } from '../testing/community'
import { eventually } from '../testing/over-http'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const { db, signals, settings, log, now } = stage.services
const second = await startServer({ database: { db, signals }, settings, log, now })
afterAll(second.stop)

test('posts racing through two servers arrive everywhere in one order, ten from each member', async () => {
  const { id: eventId } = await stage.addEvent()
  const members = await Promise.all(['A', 'B', 'C'].map((name) => addActor(stage, name)))
  const sockets = await Promise.all(
    members.flatMap((member) =>
      [stage, second].map(({ url }) => joinChat(url, { eventId }, member)),
    ),
  )
  for (const socket of sockets)
    for (let n = 0; n < 7; n++) socket.send({ type: 'post', text: `${n}` })

  const heard = await Promise.all(
    sockets.map(async ({ next }) => {
      const frames = []
      while (frames.length < 30) {
        const { type, ...message } = await next()
        if (type === 'message') frames.push(message)
        else expect(message).toEqual({ code: 'rate' })
      }
      return frames
    }),
  )
  const { messages } = await members[0].get(`/events/${eventId}/messages`)
  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 30 }, (_, n) => n + 1))
  for (const { id } of members)
    expect(messages.filter(({ authorId }) => authorId === id)).toHaveLength(10)
  for (const frames of heard) expect(frames).toEqual(messages)
})

test.if(Boolean(process.env.TEST_DATABASE_URL))(
  'a server that may have missed a signal makes its clients catch up',
  async () => {
    const { id: eventId } = await stage.addEvent()
    const anna = await addActor(stage, 'Anna')
    const socket = await joinChat(stage.url, { eventId }, anna)
    await db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query ilike 'listen%'`,
    )
    expect(await socket.next()).toEqual({ closed: 1012 })
    const again = await eventually(() => joinChat(stage.url, { eventId }, anna))
    expect(await again.post('Back')).toMatchObject({ text: 'Back' })
  },
)
