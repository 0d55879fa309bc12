import { cards, expect, expectAccessible, IN_RIMINI, kmAway, test } from './support/fixtures'
import { drag } from './support/touch'

test.use(IN_RIMINI)

const day = (page, date) => page.getByTestId(`day-2027-01-${date}`)
const nightOf = (date, changes = {}) => ({
  title: `Night ${date}`,
  startAt: `2027-01-${date}T19:00+01:00`,
  ...changes,
})
const many = (date) =>
  Array.from({ length: 40 }, (_, n) => nightOf(date, { title: `${date}/${n}.`, ...kmAway(n + 1) }))
const scrollTop = (page) => page.getByTestId('day-list').evaluate((list) => list.scrollTop)

test('counts each day, loads the chosen one first, and then switches with no request', async ({
  page,
  stage,
}) => {
  await stage.addEvents([
    nightOf('09'),
    nightOf('11'),
    nightOf('11'),
    nightOf('11', { category: 'festival', title: 'Sagra' }),
  ])
  const asked = []
  page.on(
    'requestfinished',
    (request) => request.url().includes('province=RN') && asked.push(request.url()),
  )
  await page.goto('/')
  await expect.poll(() => asked.length).toBe(14)
  expect(asked[0]).toContain('day=2027-01-09&category=nightlife')
  await expect(day(page, '09')).toHaveAccessibleName('Today, Saturday 9 January, 1 event')
  await expect(day(page, '10')).toHaveAccessibleName('Sunday 10 January, 0 events')

  const later = []
  page.on('request', (request) => request.url().includes('/events') && later.push(request.url()))
  await page.clock.fastForward('05:00')
  await day(page, '11').tap()
  await expect(cards(page)).toHaveText([/Night 11/, /Night 11/])
  await expect(day(page, '11')).toHaveAttribute('aria-selected', 'true')
  await page.getByTestId('category-festival').tap()
  await expect(cards(page)).toHaveText([/Sagra/])
  await expectAccessible(page)
  expect(later).toEqual([])
})

test('a sideways swipe changes day without opening the card under it', async ({ page, stage }) => {
  await stage.addEvents([nightOf('09'), nightOf('10')])
  await page.goto('/')
  await expect(cards(page)).toHaveText([/Night 09.*km/])
  await drag(page, [320, 320], [90, 326])
  await expect(cards(page)).toHaveText([/Night 10/])
  await drag(page, [90, 320], [320, 326])
  await expect(cards(page)).toHaveText([/Night 09/])
  await drag(page, [90, 320], [320, 326])
  await expect(day(page, '09')).toHaveAttribute('aria-selected', 'true')
  await expect(page).toHaveURL('/')
})

test('pulling the list down refreshes it', async ({ page, stage }) => {
  await stage.addEvent(nightOf('09'))
  await page.goto('/')
  await expect(cards(page)).toHaveText([/km/])
  await stage.addEvent(nightOf('09'))
  await drag(page, [200, 300], [200, 500])
  await expect(cards(page)).toHaveCount(2)
})

test('the week rolls over at midnight', async ({ page, stage }) => {
  await stage.addEvents([nightOf('09'), nightOf('10'), nightOf('16')])
  await page.goto('/')
  await day(page, '09').tap()
  await expect(cards(page)).toHaveText([/Night 09/])
  await page.clock.fastForward('06:00:30')
  await expect(day(page, '10')).toHaveAccessibleName(/^Today/)
  await expect(cards(page)).toHaveText([/Night 10/])
  await expect(day(page, '16')).toHaveAccessibleName(/1 event/)
  await expect(day(page, '09')).toHaveCount(0)
})

test('an empty day leads to the next day with events, and to Search', async ({ page, stage }) => {
  await stage.addEvent(nightOf('12'))
  await page.goto('/')
  await expect(
    page.getByText('No events this day — try another day or widen search.'),
  ).toBeVisible()
  await page.getByRole('button', { name: 'See Tue 12 Jan' }).tap()
  await expect(cards(page)).toHaveText([/Night 12.*km/])
  await day(page, '13').tap()
  await page.getByRole('button', { name: 'Widen search' }).tap()
  await expect(page).toHaveURL(/\/search\?.*from=2027-01-13.*province=RN/)
})

test('a night ends with a link to what starts after midnight', async ({ page, stage }) => {
  const starts = ['00:30', '01:00', '05:59', '06:00'].map((time) => ({
    title: time,
    startAt: `2027-01-10T${time}+01:00`,
  }))
  await stage.addEvents([nightOf('09'), ...starts])
  await page.goto('/')
  await page.getByRole('button', { name: '3 more start after midnight' }).tap()
  await expect(cards(page)).toHaveCount(4)
})

test('each day opens at its top, and Back from an event restores the day and the scroll', async ({
  page,
  stage,
}) => {
  await stage.addEvents([...many('09'), ...many('10')])
  await page.goto('/')
  await expect(cards(page).first()).toContainText('1.0 km')
  await page.getByTestId('day-list').evaluate((list) => list.scroll(0, 400))
  await day(page, '10').tap()
  await expect(cards(page).first()).toContainText('10/0.')
  expect(await scrollTop(page)).toBe(0)

  const card = page.getByRole('button', { name: /^10\/20\./ })
  await expect(async () => {
    await page.getByTestId('day-list').evaluate((list) => list.scroll(0, 2700))
    await expect(card).toBeInViewport({ ratio: 1, timeout: 200 })
  }).toPass()
  const before = await scrollTop(page)
  await card.tap()
  await expect(page.getByRole('heading', { name: '10/20.' })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).tap()
  await expect(card).toBeInViewport()
  expect(await scrollTop(page)).toBe(before)
  await expect(day(page, '10')).toHaveAttribute('aria-selected', 'true')
})

for (const path of ['/', '/search']) {
  test(`an event opened from ${path} in mid-scroll leaves the list as it was`, async ({
    page,
    stage,
  }) => {
    await stage.addEvents(
      many('09').map((event, n) => ({ ...event, startAt: `2027-01-09T19:${10 + n}+01:00` })),
    )
    await page.goto(path)
    const card = page.getByRole('button', { name: /^09\/25\./ })
    await expect(async () => {
      // The card itself once it is mounted, so that a slow turn cannot carry the list past it.
      await card.or(cards(page).last()).first().scrollIntoViewIfNeeded()
      await expect(card).toBeInViewport({ timeout: 200 })
    }).toPass()
    // The second time, the event's screen has its code and opens before the scroll has settled.
    for (const _ of ['first', 'second']) {
      const before = await card.evaluate(async (button) => {
        let list = button
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement
        list.scrollBy(0, 1)
        await new Promise((scrolled) => list.addEventListener('scroll', scrolled))
        const { y } = button.getBoundingClientRect()
        button.click()
        return y
      })
      await expect(page.getByRole('heading', { name: '09/25.' })).toBeVisible()
      await page.clock.runFor(1000)
      await page.getByRole('button', { name: 'Back' }).tap()
      await expect(card).toBeInViewport()
      expect((await card.boundingBox()).y).toBe(before)
    }
  })
}

test('the first frame after a switch shows no card of the day before', async ({ page, stage }) => {
  const ended = many('09').map((event, n) => ({
    ...event,
    ...(n < 3 && { startAt: '2027-01-09T01:00+01:00', endAt: '2027-01-09T03:00+01:00' }),
  }))
  await stage.addEvents([...ended, ...many('10'), ...many('11').slice(0, 2)])
  await page.goto('/')
  await expect(day(page, '11')).toHaveAccessibleName(/2 events/)
  await expect(day(page, '10')).toHaveAccessibleName(/40 events/)

  for (const date of ['10', '09', '11', '10']) {
    const inSight = await day(page, date).evaluate(async (tab) => {
      tab.click()
      await Promise.resolve()
      const fold = document.querySelector('[data-testid=day-list]').getBoundingClientRect().bottom
      return [...document.querySelectorAll('[data-testid=event-card]')]
        .filter((card) => card.getBoundingClientRect().top < fold)
        .map((card) => card.textContent.match(/(\d\d)\/\d/)[1])
    })
    expect(new Set(inSight)).toEqual(new Set([date]))
    expect(inSight.length).toBeGreaterThan(date === '11' ? 1 : 2)
    if (date !== '11') await expect(page.getByText(`${date}/7.`)).toBeAttached()
  }
})

test('a pressed card is dimmed', async ({ page, stage }) => {
  await stage.addEvents([nightOf('09')])
  await page.goto('/')
  const card = page.getByRole('button', { name: /^Night 09/ })
  await card.hover()
  await expect(card).toHaveCSS('opacity', '1')
  await page.mouse.down()
  await expect(card).toHaveCSS('opacity', '0.65')
})

test('the keyboard reaches every day and card in order', async ({ page, stage }) => {
  await stage.addEvents(many('10'))
  await page.goto('/')
  await expect(page.getByRole('button', { name: 'Near Rimini' })).toBeVisible()
  await day(page, '09').focus()
  await page.keyboard.press('Tab')
  await page.keyboard.press('Enter')
  await page.getByRole('button', { name: /^10\/0\./ }).focus()
  for (let n = 1; n <= 25; n++) {
    const card = page.getByRole('button', { name: new RegExp(`^10/${n}\\.`) })
    await expect(card).toBeAttached()
    await page.keyboard.press('Tab')
    await page.keyboard.press('Tab')
    await expect(card).toBeFocused()
  }
  await page.keyboard.press('Enter')
  await expect(page.getByRole('heading', { name: '10/25.' })).toBeVisible()
})
