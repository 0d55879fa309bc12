import { expect, signInAs } from './fixtures'
import { button } from './members'

/** Newest first. */
export const messages = (page) => page.getByTestId('message').filter({ visible: true })

/** Opens the path as a new member. */
export async function openAs(page, stage, displayName, path, options = {}) {
  const member = await stage.addMember({ displayName, ...options })
  await signInAs(page, member)
  await page.goto(path)
  return member
}

export async function say(page, text) {
  const box = page.getByRole('textbox', { name: 'Message' })
  await box.fill(text)
  await button(page, 'Send').click()
  await expect(box).toHaveValue('')
}

/** Completes an open report sheet. */
export async function report(page) {
  await page.getByRole('radio', { name: 'Spam or scam' }).click()
  await button(page, 'Send report').click()
  await expect(button(page, 'Send report')).toHaveCount(0)
}
