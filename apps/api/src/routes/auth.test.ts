import { expect, test } from 'bun:test'
import { sessions } from '@nearby/db/schema'
import { findSession } from '../accounts/members'
import { STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()

test('a member signs in with their address in any case, and gets a working token', async () => {
  const { user } = await stage.addMember()
  const body = { email: ` ${user.email.toUpperCase()} `, password: STAGE_PASSWORD }
  const { token } = (await stage.call('POST', '/auth/login', { body })).body
  expect((await findSession(stage.services, token)).member).toEqual(user)
})

test('a stored session holds no address or browser, and its token opens nothing', async () => {
  await stage.addMember()
  const [session] = await stage.db.select().from(sessions)
  expect(session).toMatchObject({ ipAddress: null, userAgent: null })
  expect(await findSession(stage.services, session.token)).toBeNull()
})
