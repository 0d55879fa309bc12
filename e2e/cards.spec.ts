import { cards, expect, expectAccessible, IN_RIMINI, kmAway, test } from './support/fixtures'
import { readPixels } from './support/pixels'

test.use(IN_RIMINI)

const heightOf = async (locator) => (await locator.boundingBox()).height

test.describe('at 00:40 on Sunday', () => {
  test.use({ now: '2027-01-09T23:40:00Z' })
  const lastNight = { startAt: '2027-01-09T21:00+01:00', endAt: '2027-01-10T00:30+01:00' }

  test('ended events shrink, begun ones stay, and the wording follows the clock', async ({
    page,
    stage,
  }) => {
    await stage.addEvents([
      {
        title: 'Party A',
        startAt: '2027-01-09T23:00+01:00',
        endAt: '2027-01-10T05:00+01:00',
        ...kmAway(3),
      },
      { title: 'Party B', ...lastNight, ...kmAway(1) },
      {
        title: 'Party C',
        startAt: '2027-01-10T22:00+01:00',
        endAt: '2027-01-11T03:00+01:00',
        ...kmAway(2),
      },
    ])
    await page.goto('/')
    await expect(cards(page)).toHaveText([
      /^EndedParty B1\.0 km$/,
      /Party C.*22:00–03:00/,
      /On now · until 05:00Party A.*From Sat 23:00/,
    ])
    const [line, large, row] = await Promise.all((await cards(page).all()).map(heightOf))
    expect([line < 50, large > 250, row > 100 && row < 150]).toEqual([true, true, true])
    await expect(page.getByTestId('day-2027-01-10')).toHaveAccessibleName(/2 events/)
    await expectAccessible(page)
    await page.clock.fastForward('04:21:00')
    await expect(cards(page).last()).toHaveText(/^EndedParty A/)
  })

  test('a long run of ended events folds into one line', async ({ page, stage }) => {
    await stage.addEvents([
      ...Array.from({ length: 5 }, () => lastNight),
      { title: 'Tonight', ...kmAway(9) },
    ])
    await page.goto('/')
    await expect(cards(page)).toHaveText([/Tonight.*km/])
    await page.getByRole('button', { name: '5 ended earlier' }).tap()
    await expect(cards(page)).toHaveCount(6)
  })
})

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })
    test('days and times stay Italian, and Home says so', async ({ page, stage }) => {
      await stage.addEvent({ startAt: '2027-01-09T22:30Z' })
      await page.goto('/')
      await expect(cards(page)).toHaveText([/23:30–03:30/])
      await expect(
        page.getByRole('tab', { name: 'Today, Saturday 9 January', selected: true }),
      ).toBeVisible()
      await expect(page.getByText('Italian time')).toBeVisible()
    })
  })
}

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' })
  test('words, dates and numbers are local', async ({ page, stage }) => {
    await stage.addEvent({
      startAt: '2027-01-09T18:40+01:00',
      priceMinCents: 750,
      priceMaxCents: 750,
      ...kmAway(2.1),
    })
    await page.goto('/')
    await expect(cards(page)).toHaveText([/Inizia tra 40 min.*€7,50.*2,1 km/])
    await expect(page.getByRole('heading', { name: 'Stasera · sab 9 gen' })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'it')
  })
})

/** Which of the four corner marks of a test poster are on screen. */
async function marksIn(poster) {
  const { width, height, at } = readPixels(await poster.screenshot())
  const seen = new Set()
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const channels = at(x, y).map((value) => (value > 215 ? 1 : value < 40 ? 0 : '?'))
      seen.add(channels.join(''))
    }
  }
  return ['100', '010', '001', '110'].filter((mark) => seen.has(mark)).length
}

for (const [width, height] of [
  [1080, 1920],
  [1080, 1080],
  [1920, 1080],
]) {
  test(`a ${width} × ${height} poster shows all four corners in both card sizes`, async ({
    page,
    stage,
  }) => {
    const posterId = await stage.addPoster({ width, height })
    await stage.addEvents([{ posterId }, { posterId }])
    await page.goto('/')
    await expect(cards(page)).toHaveText([/km/, /km/])
    for (const poster of await page.getByTestId('poster').all())
      await expect.poll(() => marksIn(poster)).toBe(4)
  })
}

test('a poster that answers 404 gives way to drawn art of the same size', async ({
  page,
  stage,
}) => {
  const [good, broken] = [await stage.addPoster(), await stage.addPoster()]
  await stage.addEvents([{}, { posterId: good, ...kmAway(1) }, { posterId: broken, ...kmAway(2) }])
  await page.route(`**/images/${broken}/*`, (route) => route.fulfill({ status: 404 }))
  await page.goto('/')
  await expect(cards(page).last()).toContainText('2.0 km')
  const posters = page.getByTestId('poster')
  await expect(posters.nth(2).locator('svg')).toBeVisible()
  const [shown, drawn] = [await posters.nth(1).boundingBox(), await posters.nth(2).boundingBox()]
  expect([drawn.width, drawn.height]).toEqual([shown.width, shown.height])
})

test('a long list loads small images and mounts only nearby rows', async ({ page, stage }) => {
  const posterId = await stage.addPoster({ width: 4000, height: 3000 })
  await stage.addEvents(
    Array.from({ length: 300 }, (_, n) => ({ posterId, title: `No. ${n}.`, ...kmAway(n / 10) })),
  )
  const sizes = new Set()
  page.on(
    'request',
    (request) => request.url().includes('/images/') && sizes.add(request.url().split('/').pop()),
  )
  await page.goto('/')
  await expect(cards(page).first()).toContainText('0.0 km')
  const mounted = []
  await expect(async () => {
    await page.getByTestId('day-list').evaluate((list) => list.scrollBy(0, 1500))
    mounted.push(await cards(page).count())
    await expect(page.getByText('No. 299.')).toBeVisible({ timeout: 100 })
  }).toPass({ intervals: [50] })
  expect(Math.max(...mounted)).toBeLessThanOrEqual(30)
  expect([...sizes].sort()).toEqual(['card', 'row'])
})

test.describe('at 320 px with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 } })
  test('the week fits, and cards grow to hold their text', async ({ page, stage }) => {
    const title = 'FESTA DI S.ANTONIO ABATE - I CANUNSEI DE S.ANTONE'
    const long = {
      title,
      startAt: '2027-01-08T19:00+01:00',
      endAt: '2027-01-12T23:00+01:00',
      priceMinCents: 1250,
      priceMaxCents: 2500,
    }
    await stage.addEvents([long, { ...long, ...kmAway(23) }])
    const devtools = await page.context().newCDPSession(page)
    await devtools.send('Page.enable')
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
    await page.goto('/')
    await expect(cards(page).last().getByText('€12.50–25')).toHaveCSS('font-size', '24px')
    await expect(page.getByTestId('day-2027-01-15')).toBeInViewport({ ratio: 1 })
    const spilled = await cards(page).evaluateAll((all) =>
      all.flatMap((card) =>
        [...card.querySelectorAll('div[dir]')]
          .filter((text) => text.getBoundingClientRect().right > card.getBoundingClientRect().right)
          .map((text) => text.textContent),
      ),
    )
    expect(spilled).toEqual([])
  })
})

test('no line of a card is too low for the tails of its letters', async ({ page, stage }) => {
  await stage.addEvents([1, 2].map((km) => ({ title: 'Fiera del Formaggio', ...kmAway(km) })))
  await page.goto('/')
  await expect(cards(page)).toHaveCount(2)
  const cutOff = await cards(page).evaluateAll(async (all) => {
    await document.fonts.ready
    const pen = document.createElement('canvas').getContext('2d')
    return all
      .flatMap((card) => [...card.querySelectorAll('[dir=auto]')])
      .filter((line) => {
        const { fontSize, fontFamily, lineHeight } = getComputedStyle(line)
        pen.font = `${fontSize} ${fontFamily}`
        const ink = pen.measureText('gjpqy')
        const spare =
          Number.parseFloat(lineHeight) - ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent
        return ink.actualBoundingBoxDescent > ink.fontBoundingBoxDescent + Math.ceil(spare / 2)
      })
      .map((line) => line.textContent)
  })
  expect(cutOff).toEqual([])
})
