import { afterAll, expect, spyOn, test } from 'bun:test'
import { verifications } from '@nearby/db/schema'
import { printResetLink } from '../accounts/print-reset-link'
import { resetMailer } from '../accounts/reset-mail'
import { readSettings } from '../settings'
import { openMailbox } from '../testing/mailbox'
import { STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'

const mailbox = await openMailbox()
afterAll(mailbox.close)
const stage = await stageForFile({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://events.example.com',
})

const NEW_PASSWORD = 'una password nuova'
const ask = (body, headers) => stage.call('POST', '/auth/forgot-password', { body, headers })
const reset = (token, password = NEW_PASSWORD) =>
  stage.call('POST', '/auth/reset-password', { body: { token, password } })
const logIn = async (email, password) =>
  (await stage.call('POST', '/auth/login', { body: { email, password } })).status
const tokenIn = (text) => text.match(/https:\/\/events\.example\.com\/reset-password#(\S+)/)[1]

async function printedToken(email) {
  const lines = []
  await printResetLink({ ...stage.services, print: (line) => lines.push(line) }, email)
  return tokenIn(lines.join('\n'))
}

test('the mailed link sets the password once and ends every session', async () => {
  const { user, token: session } = await stage.addMember()
  const ended = []
  stage.services.signals.on('sessionsEnded', (data) => ended.push(data))
  await ask({ email: ` ${user.email.toUpperCase()}`, language: 'en' })
  const letter = await mailbox.next()
  expect(letter).toMatchObject({
    recipients: [user.email],
    from: { address: 'no-reply@events.example.com' },
    subject: 'Your new Nearby password',
  })
  const token = tokenIn(letter.text)
  expect(JSON.stringify(await stage.db.select().from(verifications))).not.toContain(token)

  expect((await reset(token, 'short')).body.fields).toEqual({ password: 'password_too_short' })
  expect((await reset(token)).status).toBe(204)
  expect(ended).toEqual([{ userId: user.id }])
  expect((await stage.call('GET', '/account', { token: session })).status).toBe(401)
  expect(await logIn(user.email, STAGE_PASSWORD)).toBe(401)
  expect(await logIn(user.email, NEW_PASSWORD)).toBe(200)
  expect((await reset(token)).body).toEqual({ error: 'reset_link_invalid' })
})

test('the link is made from PUBLIC_URL, whatever host the request names', async () => {
  const { user } = await stage.addMember()
  await ask({ email: user.email }, { host: 'other.example', 'x-forwarded-host': 'other.example' })
  const { text, subject } = await mailbox.next()
  expect(text.match(/https?:\/\/[^/]+/g)).toEqual(['https://events.example.com'])
  expect(subject).toBe('La tua nuova password di Nearby')
})

test('an unknown address gets the same answers as a known one, and no letter', async () => {
  const { user } = await stage.addMember()
  for (const email of ['nobody@example.com', user.email]) {
    expect(await ask({ email })).toMatchObject({ status: 204, body: '' })
    expect(await ask({ email })).toMatchObject({ status: 429, body: { error: 'rate' } })
  }
  expect((await mailbox.next()).recipients).toEqual([user.email])
})

test('a refusal by the mail server is logged without the address', async () => {
  const { user } = await stage.addMember()
  const settings = { ...stage.services.settings, SMTP_URL: mailbox.url.replace('p%40ss', 'wrong') }
  const logged = spyOn(stage.services.log, 'error').mockImplementation(() => {})
  await resetMailer({ ...stage.services, settings })({ email: user.email, language: 'en' })
  expect(logged.mock.calls).toEqual([[{ code: 'EAUTH', responseCode: 535 }, expect.any(String)]])
  logged.mockRestore()
})

test('the operator’s link works, lifts the sign-in limit, and spends the member’s other links', async () => {
  const { user } = await stage.addMember()
  await Promise.all(Array.from({ length: 10 }, () => logIn(user.email, 'a wrong guess')))
  expect(await logIn(user.email, STAGE_PASSWORD)).toBe(429)
  const older = await printedToken(user.email)
  expect((await reset(await printedToken(user.email.toUpperCase()))).status).toBe(204)
  expect((await reset(older, 'yet another password')).status).toBe(400)
  expect(await logIn(user.email, NEW_PASSWORD)).toBe(200)
})

test('an expired link, or one of a deleted account, is refused', async () => {
  const member = await stage.addMember()
  const token = await printedToken(member.user.email)
  await stage.db.update(verifications).set({ expiresAt: new Date(Date.now() - 1000) })
  expect((await reset(token)).body.error).toBe('reset_link_invalid')

  const last = await printedToken(member.user.email)
  await stage.call('DELETE', '/account', member)
  expect(await stage.db.$count(verifications)).toBe(0)
  expect((await reset(last)).body.error).toBe('reset_link_invalid')
})

test('the operator is told of an unknown address and of a missing PUBLIC_URL', async () => {
  await expect(printedToken('nobody@example.com')).rejects.toThrow('No account has the e-mail')
  expect(() => readSettings({ SMTP_URL: mailbox.url })).toThrow('SMTP_URL needs PUBLIC_URL')
})
