import { once } from 'node:events'
import { createServer } from 'node:http'
import { devices } from '@playwright/test'
import { test as base, cards, expect } from './support/fixtures'

// A redirect cannot be intercepted, so the stores are a server of the test's own.
const test = base.extend({
  settings: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const stores = createServer((request, response) => response.end(`Store ${request.url}`))
      await once(stores.listen(0, '127.0.0.1'), 'listening')
      const url = `http://127.0.0.1:${stores.address().port}`
      await use({ APP_STORE_URL: `${url}/ios`, PLAY_STORE_URL: `${url}/android` })
      stores.close()
    },
    { scope: 'worker' },
  ],
})

const title = (page) => page.getByRole('heading', { level: 1, name: 'Notte al Molo' })

test('acceptance 7: without the app a share link opens the store, and with it the event', async ({
  stage,
  anotherDevice,
}) => {
  const link = `${stage.url}/e/${(await stage.addEvent()).id}`
  async function follow(device) {
    const page = await anotherDevice({ userAgent: devices[device].userAgent })
    await page.goto(link)
    return page
  }
  await expect((await follow('iPhone 15')).getByText('Store /ios')).toBeVisible()
  await expect((await follow('Pixel 7')).getByText('Store /android')).toBeVisible()
  // The web app stands for the installed one here. Jest follows the link on both phones.
  await expect(title(await follow('Desktop Chrome'))).toBeVisible()
})

test('someone using the web app on a phone can reload an event', async ({
  stage,
  anotherDevice,
}) => {
  await stage.addEvent()
  const page = await anotherDevice({ userAgent: devices['Pixel 7'].userAgent })
  await page.goto(stage.url)
  await cards(page).click()
  await expect(title(page)).toBeVisible()
  await expect.poll(() => page.context().cookies()).toHaveLength(1)
  await page.reload()
  await expect(title(page)).toBeVisible()

  await page.getByRole('button', { name: 'Back' }).click()
  await expect.poll(() => page.context().cookies()).toEqual([])
})
