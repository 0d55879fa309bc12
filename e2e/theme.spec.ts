import { cards, expect, IN_RIMINI, test } from './support/fixtures'
import { readPixels } from './support/pixels'

test.use(IN_RIMINI)

const DARK = { themeColor: '#1c0a0e', colorScheme: 'dark' }
const LIGHT = { themeColor: '#f6f0e5', colorScheme: 'light' }

const browserTheme = (page) =>
  page.evaluate(() => ({
    themeColor: document.querySelector('meta[name=theme-color]').content,
    colorScheme: getComputedStyle(document.documentElement).colorScheme,
  }))

const corners = ({ at, height }) => [at(1, 1), at(1, height - 2)]

/** The share of light pixels in every frame that the browser paints during `visit`. */
async function lightnessDuring(page, visit) {
  // The blank tab before the app is the browser's own, and would otherwise count as white.
  await page.goto('data:text/html,<body style="background:black">')
  await page.screenshot()
  const devtools = await page.context().newCDPSession(page)
  const frames = []
  devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(readPixels(Buffer.from(data, 'base64')))
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => {})
  })
  await devtools.send('Page.startScreencast', { format: 'png', maxWidth: 130, maxHeight: 280 })
  // Frames arrive late, and fewer of them on a busy machine.
  const recordingCatchesUp = () =>
    expect(async () => {
      const onScreen = readPixels(await page.screenshot())
      expect(corners(frames.at(-1))).toEqual(corners(onScreen))
    }).toPass({ timeout: 15_000 })
  await recordingCatchesUp()
  // Code that arrives late keeps each moment before it on screen long enough to be seen.
  await page.route('**/*.js', (route) => setTimeout(() => route.continue().catch(() => {}), 300))
  await visit()
  await recordingCatchesUp()
  await devtools.send('Page.stopScreencast')
  return Math.max(...frames.map(({ lightShare }) => lightShare))
}

async function chooseFestivals(page) {
  await page.goto('/')
  await page.getByTestId('category-festival').tap()
  await expect.poll(() => browserTheme(page)).toEqual(LIGHT)
}

test('no frame is light through a cold start, a reload, an event and back', async ({
  page,
  stage,
}) => {
  await stage.addEvent()
  const lightest = await lightnessDuring(page, async () => {
    await page.goto('/')
    await expect(cards(page)).toHaveCount(1)
    await page.reload()
    await cards(page).tap()
    await expect(page.getByRole('heading', { name: 'Notte al Molo' })).toBeVisible()
    await page.goBack()
    await expect(cards(page)).toHaveCount(1)
  })
  expect(lightest).toBeLessThan(0.2)
  expect(await browserTheme(page)).toEqual(DARK)
})

test('Festivals is remembered, and its frames are light', async ({ page, stage }) => {
  await stage.addEvent({ category: 'festival' })
  await chooseFestivals(page)
  const lightest = await lightnessDuring(page, async () => {
    await page.goto('/')
    await expect(cards(page)).toHaveCount(1)
  })
  expect(lightest).toBeGreaterThan(0.9)
  expect(await browserTheme(page)).toEqual(LIGHT)
})

test('a link to a club night is dark from its first frame, even with Festivals chosen', async ({
  page,
  stage,
}) => {
  const { id } = await stage.addEvent()
  await chooseFestivals(page)
  const lightest = await lightnessDuring(page, async () => {
    await page.goto(`/e/${id}`)
    await expect(page.getByRole('heading', { name: 'Notte al Molo' })).toBeVisible()
  })
  expect(lightest).toBeLessThan(0.2)
  await page.getByRole('button', { name: 'Back' }).tap()
  await expect.poll(() => browserTheme(page)).toEqual(LIGHT)
})

test('a festival is light even with Nightlife chosen', async ({ page, stage }) => {
  const { id } = await stage.addEvent({ category: 'festival' })
  await page.goto(`/e/${id}`)
  await expect.poll(() => browserTheme(page)).toEqual(LIGHT)
  await page.getByRole('button', { name: 'Back' }).tap()
  await expect.poll(() => browserTheme(page)).toEqual(DARK)
})

for (const [reducedMotion, animates] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a switch of theme and day ${animates ? 'animates' : 'is instant under reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await page.goto('/')
    const moved = []
    for (const control of ['category-festival', 'day-2027-01-12']) {
      moved.push(
        await page.getByTestId(control).evaluate(async (tab) => {
          await Promise.all(document.getAnimations().map(({ finished }) => finished))
          tab.click()
          await Promise.resolve()
          return document.getAnimations().length > 0
        }),
      )
    }
    expect(moved).toEqual([animates, animates])
  })
}
