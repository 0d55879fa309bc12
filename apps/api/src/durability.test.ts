import { expect, test } from 'bun:test'
import { execFileSync } from 'node:child_process'
import { callerOf, eventually, openForBusiness } from './testing/over-http'
import { runNearby, scratchStorage, startNearby } from './testing/processes'

const { TEST_DATABASE_URL } = process.env

test('twenty kills during mixed writes lose nothing that was acknowledged', async () => {
  await using storage = await scratchStorage(TEST_DATABASE_URL)
  const acknowledged = new Map()
  let organiser = null

  for (let run = 0; run < 20; run++) {
    await using server = await startNearby(storage.variables)
    organiser ??= await openForBusiness(server.url)
    const { token, publish } = organiser
    const call = callerOf(server.url)
    // Each run dies at another point, with the other writers' requests under way.
    let writesLeft = 5 + run
    function note({ status, body }, fact) {
      if (status >= 300) throw new RangeError(`A write was refused: ${JSON.stringify(body)}`)
      acknowledged.set(body.id, { ...acknowledged.get(body.id), ...fact })
      if (--writesLeft === 0) server.stop('SIGKILL')
      return `/events/${body.id}`
    }
    async function keepWriting() {
      for (;;) {
        const title = crypto.randomUUID()
        const path = note(await publish({ title }, server.url), { title })
        note(await call('PATCH', path, { token, body: { description: title } }), {
          description: title,
        })
        note(await call('POST', `${path}/cancel`, { token }), { status: 'cancelled' })
      }
    }
    for (const { reason } of await Promise.allSettled([1, 2, 3].map(keepWriting)))
      expect(reason).not.toBeInstanceOf(RangeError)
    expect(writesLeft).toBeLessThanOrEqual(0)
  }

  await using server = await startNearby(storage.variables)
  for (const [id, facts] of acknowledged)
    expect((await callerOf(server.url)('GET', `/events/${id}`)).body).toMatchObject(facts)
}, 600_000)

// A file size limit of zero fails every write as a full disk does, and Linux can lift it again.
test.if(process.platform === 'linux')(
  'a disk that takes no writes gives 503, and then recovery',
  async () => {
    await using storage = await scratchStorage()
    await using server = await startNearby(storage.variables)
    const limitFiles = (size) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`])
    const { publish, dayList } = await openForBusiness(server.url)
    const titles = async () =>
      (await callerOf(server.url)('GET', dayList)).body.events.map(({ title }) => title).sort()
    await publish({ title: 'A' })
    expect(await titles()).toEqual(['A'])

    limitFiles(0)
    for (const title of ['lost', 'lost again']) {
      const { status, body } = await publish({ title })
      expect([status, body]).toEqual([503, { error: 'database_unavailable' }])
    }
    limitFiles('unlimited')
    await eventually(async () => expect((await publish({ title: 'B' })).status).toBe(201))
    expect(await titles()).toEqual(['A', 'B'])
    expect((await runNearby(['backup', `${storage.folder}/after`], storage.variables)).status).toBe(
      0,
    )
    expect(await server.stop()).toBe(0)
  },
)
