import { openMailbox } from '../apps/api/src/testing/mailbox'
import { expect, expectAccessible, signInAs, test } from './support/fixtures'
import { button, field, openTab, typeCredentials } from './support/members'
import { openRemoteStage } from './support/remote-stage'

const storedToken = (page) => page.evaluate(() => localStorage.getItem('session-token'))

test('each refusal names its cause, and what was typed stays', async ({ page, stage }) => {
  const { user } = await stage.addMember()
  await page.goto('/sign-in')
  await typeCredentials(page, user.email, 'wrong')
  await expect(page.getByRole('alert')).toHaveText('The e-mail or the password is wrong.')

  await openTab(page, 'Register')
  await expect(page.getByRole('alert')).toHaveCount(0)
  await button(page, 'Create account').click()
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Use at least 8 characters.',
    'Accept the terms to register.',
  ])
  await expect(field(page, 'Display name')).toBeFocused()
  await field(page, 'E-mail').clear()
  await button(page, 'Create account').click()
  await expect(field(page, 'Display name')).toBeFocused()
  await field(page, 'E-mail').fill(user.email)
  await expectAccessible(page)

  await field(page, 'Display name').fill('Marta')
  await button(page, 'Terms of use').click()
  await expect(page.getByRole('heading', { name: 'What is not allowed' })).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Back').click()
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click()
  await field(page, 'Password').fill('another long password')
  await button(page, 'Create account').click()
  await expect(page.getByRole('alert')).toHaveText(/already has an account/)
  await expect(field(page, 'Display name')).toHaveValue('Marta')
  await expect(field(page, 'E-mail')).toHaveValue(user.email)
})

test.describe('a session that the server has ended', () => {
  async function typeANameAndLapse(page, stage) {
    const member = await stage.addMember()
    await signInAs(page, member)
    const profile = page.waitForResponse('/account')
    await page.goto('/me')
    await profile
    await page.getByRole('button', { name: 'Giulia' }).click()
    await page.getByRole('textbox').fill('Giulia <b>B.</b>')
    await stage.call('POST', '/auth/logout', member)
    await button(page, 'Save').click()
    await expect(page.getByText('You were signed out')).toBeVisible()
    await expect.poll(() => storedToken(page)).toBeNull()
    return member
  }

  test('prompts, and signing in again keeps what was being typed', async ({ page, stage }) => {
    const { user } = await typeANameAndLapse(page, stage)
    await button(page, 'Sign in').click()
    await expect(field(page, 'E-mail')).toHaveValue(user.email)
    await typeCredentials(page, user.email)
    await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue(
      'Giulia <b>B.</b>',
    )
    await button(page, 'Save').click()
    await expect(page.getByRole('dialog')).toBeHidden()
    await page.reload()
    await expect(page.getByText('Giulia <b>B.</b>')).toBeVisible()
    await expectAccessible(page)
  })

  test('puts an open question aside until the member is back', async ({ page, stage }) => {
    const member = await stage.addMember()
    await signInAs(page, member)
    const profile = page.waitForResponse('/account')
    await page.goto('/me')
    await profile
    await button(page, 'Delete account').click()
    await stage.call('POST', '/auth/logout', member)
    await button(page, 'Delete for good').click()
    await button(page, 'Sign in').click()
    await field(page, 'Password').click()
    await typeCredentials(page, member.user.email)
    await expect(button(page, 'Delete for good')).toBeVisible()
  })

  test('in one tab leaves the newer session of another', async ({ page, context, stage }) => {
    const member = await stage.addMember()
    await signInAs(page, member)
    const older = await context.newPage()
    const profile = older.waitForResponse('/account')
    await older.goto('/me')
    await profile
    await page.goto('/me')
    await button(page, 'Sign out').click()
    await button(page, 'Sign in').click()
    await typeCredentials(page, member.user.email)
    await expect(button(page, 'Sign out')).toBeVisible()
    await older.getByRole('radio', { name: '30 min' }).click()
    await button(older, 'Not now').click()
    await page.reload()
    await expect(button(page, 'Sign out')).toBeVisible()
  })

  test('shows nothing of it to someone else who signs in', async ({ page, stage }) => {
    await typeANameAndLapse(page, stage)
    const next = await stage.addMember({ displayName: 'Luca' })
    await button(page, 'Sign in').click()
    await typeCredentials(page, next.user.email)
    await expect(page.getByText('Luca')).toBeVisible()
    await expect(page.getByRole('textbox')).toHaveCount(0)
    await expect(page.getByText('Giulia')).toHaveCount(0)
  })

  test('leaves a guest when the prompt is declined', async ({ page, stage }) => {
    await typeANameAndLapse(page, stage)
    await button(page, 'Not now').click()
    await expect(page.getByText('Giulia')).toHaveCount(0)
    await expect(button(page, 'Sign in')).toBeVisible()
  })
})

test('a member deletes their account, after a question', async ({ page, stage }) => {
  const member = await stage.addMember()
  await signInAs(page, member)
  await page.goto('/me')
  await button(page, 'Delete account').click()
  await button(page, 'Delete for good').click()
  await expect(page.getByText('Your account is deleted.')).toBeVisible()
  expect(await storedToken(page)).toBeNull()
  await button(page, 'Sign in').click()
  await typeCredentials(page, member.user.email)
  await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible()
})

test('a forgotten password is replaced through the link in an e-mail', async ({ page }) => {
  const mailbox = await openMailbox()
  const stage = await openRemoteStage({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://example.com' })
  try {
    const { user } = await stage.addMember()
    await page.goto(`${stage.url}/sign-in`)
    await field(page, 'E-mail').fill(user.email)
    await button(page, 'Forgot your password?').click()
    await button(page, 'Send me a link').click()
    await expect(page.getByText('a link is on its way')).toBeVisible()
    const link = stage.url + (await mailbox.next()).text.match(/https:\/\/example\.com(\S+)/)[1]

    const choose = async () => {
      await page.goto(link)
      await field(page, 'Password').fill('a brand new password')
      await button(page, 'Save').click()
    }
    await choose()
    await typeCredentials(page, user.email, 'a brand new password')
    await expect.poll(() => storedToken(page)).not.toBeNull()
    await choose()
    await expect(page.getByText('This link has expired or was already used')).toBeVisible()
  } finally {
    await stage.close()
    await mailbox.close()
  }
})

test('without a mail server, the form says whom to ask', async ({ page }) => {
  await page.goto('/sign-in')
  await field(page, 'E-mail').fill('marta@example.com')
  await button(page, 'Forgot your password?').click()
  await button(page, 'Send me a link').click()
  await expect(page.getByRole('alert')).toHaveText(/Ask whoever runs it/)
})

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' })

  test('a guest reads the privacy page', async ({ page }) => {
    await page.goto('/me')
    await button(page, 'Privacy').click()
    await expect(page.getByText('La tua posizione non viene mai inviata né salvata')).toBeVisible()
    await expectAccessible(page)
  })
})
