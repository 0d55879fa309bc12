import { messages, openAs, say } from './support/community'
import { expect, expectAccessible, test } from './support/fixtures'
import { button } from './support/members'

const posts = (page) => page.getByTestId('post-card').filter({ visible: true })

async function pickProvince(page, typed) {
  await page.getByRole('button', { name: /^Province:/ }).click()
  await page.getByLabel('Find a province').fill(typed)
  await page.getByLabel('Find a province').press('Enter')
}

test('a post is published, found, answered and closed', async ({
  page: anna,
  stage,
  anotherDevice,
}) => {
  await openAs(anna, stage, 'Anna', '/board')
  await button(anna, 'New post').click()
  await anna.getByLabel('Text', { exact: true }).fill('<i>Vinyl</i> only')
  await button(anna, 'Publish').click()
  await expect(anna.getByRole('alert')).toHaveText([/Choose a role/, /Choose a province/])
  await anna.reload()
  await anna.getByRole('radio', { name: 'DJ' }).click()
  await pickProvince(anna, 'rimini')
  await expectAccessible(anna)
  await button(anna, 'Publish').click()
  await expect(anna.getByRole('heading', { name: 'DJ wanted' })).toBeVisible()

  const bruno = await anotherDevice()
  const { token } = await openAs(bruno, stage, 'Bruno', '/board')
  await expect(posts(bruno)).toHaveText([/Rimini.*DJ wanted<i>Vinyl<\/i> onlyAnna/])
  await expectAccessible(bruno)
  for (const narrow of [
    () => pickProvince(bruno, 'BS'),
    () => bruno.getByRole('checkbox', { name: 'Staff' }).click(),
  ]) {
    await narrow()
    await button(bruno, 'Clear the filters').click()
  }
  await posts(bruno).click()
  await button(bruno, 'Contact').click()
  await say(bruno, 'I have two crates')

  await anna.goto('/board')
  await button(anna, 'Inbox, 1 unread').click()
  await anna.getByRole('link', { name: /^Bruno, 1 unread, I have two crates/ }).click()
  await say(anna, 'Come on Saturday')
  await expect(messages(bruno)).toHaveText([/Come on Saturday/, /I have two crates/])
  await button(anna, 'Back').click()
  await button(anna, 'Back').click()
  await expect(button(anna, 'Inbox')).toBeVisible()

  await anna.getByRole('tab', { name: 'Mine' }).click()
  await posts(anna).click()
  await button(anna, 'Close post').click()
  await button(anna.getByRole('dialog'), 'Close post').click()
  await expect(anna.getByText('This post is closed.')).toBeVisible()
  await button(anna, 'Back').click()
  await expect(anna.getByText('No posts here yet')).toBeVisible()

  await stage.call('DELETE', '/account', { token })
  await button(anna, 'Inbox').click()
  await anna.getByRole('link', { name: /^Deleted user/ }).click()
  await expect(messages(anna)).toHaveText([/^You/, /^Deleted user.*two crates/])
  await expect(anna.getByText('This conversation is read-only.')).toBeVisible()
})
