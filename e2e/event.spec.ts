import { addCountedBusiness, stubOutsideWorld } from './support/discovery'
import { cards, expect, expectAccessible, IN_RIMINI, kmAway, test } from './support/fixtures'
import { button } from './support/members'

test.use({ ...IN_RIMINI, permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] })

const title = (page, name) => page.getByRole('heading', { level: 1, name })

test('the detail opens from the card’s data, before the server answers', async ({
  page,
  stage,
}) => {
  const { id } = await stage.addEvent({
    description: 'Vinili fino all’alba.',
    priceMinCents: 1000,
    priceMaxCents: 2500,
    ...kmAway(2),
  })
  let release = () => {}
  const released = new Promise((resolve) => {
    release = resolve
  })
  await page.route(`**/events/${id}`, (route) => released.then(() => route.continue()))
  await page.goto('/')
  await cards(page).click()
  await expect(title(page, 'Notte al Molo')).toBeVisible()
  for (const fact of [
    'Saturday 9 January',
    '21:00–01:00',
    '€10–25',
    'Piazza Cavour 1, Rimini (RN)',
    '2.0 km',
  ])
    await expect(page.getByText(fact, { exact: true }).filter({ visible: true })).toBeVisible()
  release()
  await expect(page.getByText('Vinili fino all’alba.')).toBeVisible()
  await expect(page.getByTestId('place-pin')).toBeAttached()
  await expectAccessible(page)
})

test('a view counts once a day; Tickets, Navigate and the venue count each time', async ({
  page,
  context,
  stage,
}) => {
  const outside = await stubOutsideWorld(context)
  const { businessId, expectCounts } = await addCountedBusiness(stage)
  const ticketUrl = 'https://tickets.example/molo?night=9'
  const { id } = await stage.addEvent({ businessId, ticketUrl, precision: 'town' })
  await page.goto(`/e/${id}`)
  await expectCounts({ view: 1 })

  await page.reload()
  await button(page, 'Tickets').click()
  await expect.poll(() => outside).toEqual([ticketUrl])
  await button(page, 'Navigate').click()
  await expect
    .poll(() => outside[1])
    .toBe('https://www.google.com/maps/dir//Piazza%20Cavour%201%2C%20Rimini%20RN/@44.06,12.566,14z')
  await page.getByRole('button', { name: /^Club Molo/ }).click()
  await expectCounts({ view: 1, ticket_click: 1, map_click: 1, profile_open: 1 })

  await context.clock.setSystemTime('2027-01-09T23:01:00Z')
  await page.goto(`/e/${id}`)
  await expectCounts({ view: 2, ticket_click: 1, map_click: 1, profile_open: 1 })
})

test('Share copies the link in a browser with no share sheet', async ({ page, stage }) => {
  const { id } = await stage.addEvent()
  await page.goto(`/e/${id}`)
  await button(page, 'Share').click()
  await expect(page.getByText('Link copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${stage.url}/e/${id}`)
})

test('a cancelled example says both, and sells no tickets', async ({ page, stage }) => {
  const { id: businessId } = await stage.addBusiness({ example: true })
  const { id } = await stage.addEvent({
    businessId,
    status: 'cancelled',
    ticketUrl: 'https://tickets.example',
  })
  await page.goto(`/e/${id}`)
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible()
  await expect(page.getByText('Example event')).toBeVisible()
  await expect(button(page, 'Tickets')).toHaveCount(0)
})

test('a cold link opens the detail, Back leads Home, and a hidden event is gone', async ({
  page,
  stage,
}) => {
  const [fair, hidden] = await stage.addEvents([
    {
      title: 'Sagra',
      category: 'festival',
      startAt: '2027-01-14T23:00:00Z',
      endAt: '2027-01-17T23:00:00Z',
    },
    { status: 'hidden' },
  ])
  await page.goto(`/e/${fair.id}`)
  await expect(title(page, 'Sagra')).toBeVisible()
  await expect(page.getByText('Sunday 17 January', { exact: true })).toBeVisible()
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light')
  await button(page, 'Back').click()
  await expect(page.getByTestId('day-2027-01-09')).toBeVisible()

  await page.goto(`/e/${hidden.id}`)
  await expect(page.getByRole('status')).toHaveText('This event is no longer available')
  await button(page, 'See events').click()
  await expect(page.getByTestId('day-2027-01-09')).toBeVisible()
})

test('a venue shows its contacts and coming events, and its logo opens its website', async ({
  page,
  context,
  stage,
}) => {
  const outside = await stubOutsideWorld(context)
  const { id: businessId } = await stage.addBusiness({
    description: 'Sul porto dal 1998.',
    phone: '0541 000000',
    email: 'info@molo.example',
    website: 'https://molo.example/',
    social: 'https://social.example/molo',
  })
  await stage.addEvents([{ businessId }, { businessId, status: 'draft' }])
  await page.goto(`/v/${businessId}`)
  await expect(cards(page)).toHaveCount(1)
  for (const text of ['Sul porto dal 1998.', '0541 000000', 'info@molo.example'])
    await expect(page.getByText(text)).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('link', { name: 'Open the website of Club Molo' }).click()
  await page.getByText('social.example/molo').click()
  await expect
    .poll(() => outside.toSorted())
    .toEqual(['https://molo.example/', 'https://social.example/molo'])

  await page.goto(`/v/${crypto.randomUUID()}`)
  await expect(page.getByText('This venue is no longer available')).toBeVisible()
})
