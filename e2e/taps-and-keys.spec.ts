import { cards, expect, signInAs, test } from './support/fixtures'
import { button, field, openTab, PASSWORD } from './support/members'

test.describe('a double tap', () => {
  test('opens an event once, and goes back one screen', async ({ page, stage }) => {
    const { id } = await stage.addEvent()
    await page.goto('/')
    await cards(page).dblclick()
    await button(page, 'Chat').dblclick()
    await expect(page).toHaveURL(`/e/${id}/chat`)
    await button(page, 'Back').dblclick()
    await expect(button(page, 'Share')).toBeVisible()
    await expect(page).toHaveURL(`/e/${id}`)
    await button(page, 'Back').click()
    await expect(page).toHaveURL('/')
  })

  test('neither closes nor answers the sheet that it opens', async ({ page, stage }) => {
    const member = await stage.addMember()
    await signInAs(page, member)
    await page.setViewportSize({ width: 320, height: 560 })
    await page.goto('/me')
    await page.getByRole('button', { name: 'Giulia' }).dblclick()
    await expect(page.getByRole('dialog', { name: 'Display name' })).toBeVisible()
    await page.mouse.click(160, 20)
    await expect(page.getByRole('dialog')).toHaveCount(0)

    await button(page, 'Delete account').dblclick()
    await button(page, 'Cancel').click()
    expect((await stage.call('GET', '/account', member)).status).toBe(200)
  })
})

test('someone registers with the keyboard alone', async ({ page }) => {
  await page.goto('/sign-in')
  await page.getByRole('tab', { name: 'Register' }).press('Space')
  await field(page, 'Display name').focus()
  await page.keyboard.type('Marta\n')
  await expect(field(page, 'E-mail')).toBeFocused()
  await page.keyboard.type('marta@example.com\n')
  await expect(field(page, 'Password')).toBeFocused()
  await page.keyboard.type(PASSWORD)
  for (const key of ['Tab', 'Tab', 'Space', 'Tab', 'Enter']) await page.keyboard.press(key)
  await page.getByRole('tab', { name: 'Account' }).press('Space')
  await page.getByRole('radio', { name: '30 min' }).press('Space')
  await expect(page.getByRole('radio', { name: '30 min' })).toBeChecked()
})

test('the keyboard does not reach a tab that is behind another', async ({ page, stage }) => {
  await stage.addEvent()
  await page.goto('/')
  await cards(page).waitFor()
  await openTab(page, 'Account')
  await button(page, 'Sign in').press('Shift+Tab')
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)
  await openTab(page, 'Events')
  await button(page, 'Search').first().press('Enter')
  await expect(page).toHaveURL(/search/)
})

test('the browser’s Back leaves no sheet over the screen before', async ({ page, stage }) => {
  await signInAs(page, await stage.addMember())
  await page.goto('/')
  await openTab(page, 'Account')
  await button(page, 'Delete account').click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.goBack()
  await expect(page).toHaveURL('/')
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a toast replaces the one before', async ({ page, context, stage }) => {
  await context.grantPermissions(['clipboard-write'])
  const { id } = await stage.addEvent()
  await page.goto(`/e/${id}`)
  const toasts = page.getByText('Link copied')
  await button(page, 'Share').click()
  const first = await toasts.elementHandle()
  await button(page, 'Share').click()
  const isNew = (toast, old) => toast !== old
  await expect.poll(() => toasts.last().evaluate(isNew, first)).toBe(true)
  expect(await toasts.count()).toBe(1)
})
