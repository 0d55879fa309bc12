import { expect, test } from 'bun:test'
import { MINUTE_MS } from '@nearby/domain/day'
import fc from 'fast-check'
import { joinChat, openSocket } from '../testing/chat-client'
import { stageForFile } from '../testing/stage-for-file'
import { fuzzing, junkText, junkValue } from './junk'

const stage = await stageForFile()

const junkFrame = fc.oneof(
  fc.uint8Array(),
  junkText,
  junkValue.map((value) => JSON.stringify(value ?? null)),
  ...[
    fc.record({ type: fc.constant('post'), text: junkValue }),
    fc.record({ type: fc.constant('post'), text: fc.constant('Ciao'), nonce: junkValue }),
    fc.record({ type: fc.constant('auth'), token: junkValue }),
    fc.record({ type: junkValue }),
  ].map((frame) => frame.map((fields) => JSON.stringify(fields))),
)

test("a member's junk frames are answered, and the socket stays usable", async () => {
  const member = await stage.addMember()
  await fc.assert(
    fc.asyncProperty(fc.array(junkFrame, { minLength: 5, maxLength: 9 }), async (frames) => {
      stage.setNow(stage.now().getTime() + 2 * MINUTE_MS)
      const client = await joinChat(stage.url, { eventId: (await stage.addEvent()).id }, member)
      for (const frame of frames) client.socket.send(frame)
      let answer = await client.ask({ type: 'ping' })
      for (; answer.type !== 'pong'; answer = await client.next()) {
        expect(answer).not.toHaveProperty('closed')
        expect(answer.code).not.toBe('server_error')
      }
      client.socket.close()
    }),
    fuzzing(30),
  )
})

test('a junk first frame never signs in', async () => {
  const { id: eventId } = await stage.addEvent()
  await fc.assert(
    fc.asyncProperty(junkFrame, async (frame) => {
      const client = await openSocket(stage.url, { eventId })
      client.socket.send(frame)
      expect(await client.next()).toEqual({ type: 'error', code: 'signed_out' })
      expect(await client.next()).toHaveProperty('closed')
    }),
    fuzzing(100),
  )
})
