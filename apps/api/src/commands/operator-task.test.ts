import { expect, test } from 'bun:test'
import { callerOf, registrationOf } from '../testing/over-http'
import { runNearby, scratchStorage, startNearby } from '../testing/processes'

test('import, assign, moderator and reset-link show at once on a running server', async () => {
  await using storage = await scratchStorage(process.env.TEST_DATABASE_URL)
  await using server = await startNearby(storage.variables)
  const call = callerOf(server.url)
  const nearby = (...args) => runNearby(args, storage.variables)
  const email = 'marta@example.com'
  const { token } = (await call('POST', '/auth/register', { body: registrationOf(email) })).body
  async function roleAfter(...args) {
    expect(await nearby(...args)).toMatchObject({ status: 0, stderr: '' })
    return (await call('GET', '/account', { token })).body.role
  }

  const day = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10)
  const listed = async () =>
    (await call('GET', `/events?day=${day}&category=festival&province=BS`)).body.events
  const sheet = `${storage.folder}/events.csv`
  await Bun.write(sheet, `title,category,start,end,city\nSagra,festival,${day},${day},Iseo`)
  expect(await listed()).toEqual([])
  expect(await roleAfter('import', sheet)).toBe('member')
  const [{ businessId }] = await listed()

  expect(await roleAfter('assign', businessId, email)).toBe('organiser')
  expect(await roleAfter('moderator', 'add', 'Marta@Example.com')).toBe('moderator')
  expect(await roleAfter('moderator', 'remove', email)).toBe('organiser')
  for (const [args, cause] of [
    [['add', 'nobody@example.com'], 'nearby: No account has the e-mail nobody@example.com.'],
    [['promote', email], 'Allowed choices are add, remove.'],
  ])
    expect(await nearby('moderator', ...args)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(cause),
    })

  const { stdout, stderr } = await nearby('reset-link', email)
  expect(stderr).toContain('PUBLIC_URL is not set')
  const body = { token: new URL(stdout).hash.slice(1), password: 'another long password' }
  expect((await call('POST', '/auth/reset-password', { body })).status).toBe(204)
  expect((await call('GET', '/account', { token })).status).toBe(401)
})
