import { expect, signInAs, test } from './support/fixtures'
import { button } from './support/members'

test.use({ viewport: { width: 320, height: 480 } })

test.beforeEach(async ({ page, context, stage }) => {
  const devtools = await context.newCDPSession(page)
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await signInAs(page, await stage.addMember())
})

/** As a person would: a script can also scroll what is merely clipped. */
async function scrollTo(page, name) {
  await button(page, name).waitFor()
  await page.mouse.move(160, 250)
  await page.mouse.wheel(0, 2000)
  await expect(button(page, name)).toBeInViewport({ ratio: 1 })
}

test('at twice the text size, a notice scrolls to its button', async ({ page }) => {
  await page.goto('/map')
  await scrollTo(page, 'Choose a province')
  await page.route('/favourites', (route) => route.fulfill({ status: 500, json: {} }))
  await page.evaluate(() => localStorage.removeItem('query:1:["private","favourites"]'))
  await page.goto('/saved')
  await scrollTo(page, 'Retry')
})

test('at twice the text size, a title keeps its room beside a button', async ({ page }) => {
  await page.goto('/board')
  const title = page.getByRole('heading', { name: 'Collabs' })
  await expect(button(page, 'New post')).toBeVisible()
  await page.evaluate(() => document.fonts.ready)
  expect(await title.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0)
})

test('the message box grows for a short message of several lines', async ({ page, stage }) => {
  const { id } = await stage.addEvent()
  await page.goto(`/e/${id}/chat`)
  const box = page.getByRole('textbox', { name: 'Message' })
  await box.fill('a\nb')
  await expect(box).toHaveAttribute('rows', '3')
})
