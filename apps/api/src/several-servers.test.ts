import { expect, test } from 'bun:test'
import { LIMITS } from '@nearby/domain/limits'
import { findPostgres, startPrivatePostgres } from '../../../scripts/private-postgres.js'
import { joinChat } from './testing/chat-client'
import { callerOf, eventually, openForBusiness } from './testing/over-http'
import { startNearby } from './testing/processes'

const programs = findPostgres()

// It restarts PostgreSQL, so it needs one of its own.
test.if(programs !== undefined)(
  'two servers on one PostgreSQL agree, also after it restarts',
  async () => {
    const postgres = await startPrivatePostgres(programs)
    using _ = { [Symbol.dispose]: postgres.remove }
    const variables = { DATABASE_URL: postgres.url }
    // Together, so that their migrations meet.
    const starting = [startNearby(variables), startNearby(variables)]
    await using first = await starting[0]
    await using second = await starting[1]
    const calls = [callerOf(first.url), callerOf(second.url)]
    const { publish, dayList, token } = await openForBusiness(first.url)
    const expectListed = (count) =>
      eventually(async () => {
        for (const call of calls)
          expect((await call('GET', dayList)).body.events).toHaveLength(count)
      })

    await expectListed(0)
    const eventId = (await publish({}, second.url)).body.id
    await expectListed(1)

    // The sockets stay open, so the servers must also close them when they stop.
    async function expectChatToCross(text) {
      const listener = await joinChat(second.url, { eventId }, { token })
      await (await joinChat(first.url, { eventId }, { token })).post(text)
      expect(await listener.next()).toMatchObject({ type: 'message', text })
    }
    await expectChatToCross('prima')

    const guess = { body: { email: 'nobody@example.com', password: 'not the password' } }
    const guesses = Array.from({ length: LIMITS.failedSignInsPerMinute + 2 }, (_, n) =>
      calls[n % 2]('POST', '/auth/login', guess),
    )
    expect((await Promise.all(guesses)).filter(({ status }) => status === 429)).toHaveLength(2)

    postgres.stop()
    for (const answer of [
      await publish(),
      await calls[0]('GET', '/health'),
      await calls[1]('GET', dayList),
    ])
      expect([answer.status, answer.body]).toEqual([503, { error: 'database_unavailable' }])
    const link = await calls[0]('GET', `/e/${eventId}`)
    expect([link.status, link.body]).toEqual([503, expect.stringContaining('<title>')])
    expect(link.headers.get('content-type')).toStartWith('text/html')

    postgres.start()
    for (const server of [first, second])
      await eventually(() => expect(server.output()).toContain('database connected'))
    await expectListed(1)
    expect((await publish()).status).toBe(201)
    await expectListed(2)
    await expectChatToCross('dopo')
    expect([await first.stop(), await second.stop()]).toEqual([0, 0])
  },
)
