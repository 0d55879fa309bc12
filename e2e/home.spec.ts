import {
  cards,
  expect,
  expectAccessible,
  IN_RIMINI,
  kmAway,
  RIMINI,
  test,
} from './support/fixtures'

const groundOf = (page) =>
  page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor)

test.describe('with location allowed', () => {
  test.use(IN_RIMINI)

  test('acceptance 1: the nearer event comes first, with distances, on the dark theme', async ({
    page,
    stage,
  }) => {
    await stage.addEvents([
      { title: 'Far', startAt: '2027-01-09T21:00+01:00', ...kmAway(8) },
      { title: 'Near', startAt: '2027-01-09T23:00+01:00', ...kmAway(2) },
    ])
    await page.goto('/')
    await expect(cards(page)).toHaveText([/Near.*2\.0 km/, /Far.*8\.0 km/])
    expect(await groundOf(page)).toBe('rgb(28, 10, 14)')
    await expectAccessible(page)
  })

  test('acceptance 3: equal prices read as one', async ({ page, stage }) => {
    await stage.addEvent({ priceMinCents: 1000, priceMaxCents: 1000 })
    await page.goto('/')
    await expect(cards(page).getByText('€10', { exact: true })).toBeVisible()
  })

  test('keeps to 50 km, and marks the distance to a town centre as approximate', async ({
    page,
    stage,
  }) => {
    await stage.addEvents([
      { title: 'Inside', ...kmAway(49.9), precision: 'town' },
      { title: 'Outside', ...kmAway(50.2) },
    ])
    await page.goto('/')
    await expect(cards(page)).toHaveText([/Inside.*~49\.9 km/])
  })

  test('a province picked by hand ignores the radius, keeps only its own events and is remembered', async ({
    page,
    stage,
  }) => {
    await stage.addEvents([
      { title: 'In Forlì', province: 'FC', lat: 44.22, lng: 11.8 },
      { title: 'In Rimini' },
    ])
    await page.goto('/')
    await page.getByRole('button', { name: 'Near Rimini' }).click()
    await expectAccessible(page)
    await page.getByLabel('Find a province').fill('FORLI')
    await page.getByRole('button', { name: 'Forlì-Cesena (FC)' }).click()
    await expect(cards(page)).toHaveText([/In Forlì.*63\.\d km/])
    await page.reload()
    await expect(cards(page)).toHaveText([/In Forlì/])
    await page.getByRole('button', { name: 'Change place' }).click()
    await page.getByRole('button', { name: 'Near me' }).click()
    await expect(cards(page)).toHaveText([/In Rimini/])
  })

  test('a wandering fix leaves the list alone, and a real move re-sorts it', async ({
    page,
    context,
    stage,
  }) => {
    await stage.addEvents([
      { title: 'North', ...kmAway(1) },
      { title: 'South', ...kmAway(5) },
    ])
    await page.goto('/')
    await expect(cards(page)).toHaveText([/North.*1\.0 km/, /South/])
    const moveTo = async (km) => {
      await context.setGeolocation({ latitude: kmAway(km).lat, longitude: kmAway(km).lng })
      await page.clock.fastForward('02:01')
      await page.evaluate(
        () => new Promise((located) => navigator.geolocation.getCurrentPosition(located)),
      )
    }
    await moveTo(0.2)
    await expect(cards(page)).toHaveText([/North.*1\.0 km/, /South/])
    await moveTo(4)
    await expect(cards(page)).toHaveText([/South.*1\.0 km/, /North.*3\.0 km/])
  })

  test('the list shows in time order until a slow fix arrives', async ({ page, stage }) => {
    await stage.addEvents([
      { title: 'Far', startAt: '2027-01-09T21:00+01:00', ...kmAway(8) },
      { title: 'Near', startAt: '2027-01-09T23:00+01:00', ...kmAway(2) },
    ])
    await page.addInitScript(() => {
      const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation)
      navigator.geolocation.getCurrentPosition = (...args) => setTimeout(locate, 60_000, ...args)
    })
    await page.goto('/')
    await expect(cards(page)).toHaveText([/Far.*Free$/, /Near.*Free$/])
    await page.clock.fastForward('01:00')
    await expect(cards(page)).toHaveText([/Near.*2\.0 km/, /Far.*8\.0 km/])
  })

  test('shows skeletons, gives up after 15 seconds, and loads on Retry', async ({
    page,
    stage,
  }) => {
    await stage.addEvent()
    await page.route('**/events?*', () => {})
    await page.goto('/')
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
    await expect(page.getByText("Couldn't load events")).toBeVisible({ timeout: 40_000 })
    await expectAccessible(page)
    await page.unrouteAll()
    await page.getByRole('button', { name: 'Retry' }).click()
    await expect(cards(page)).toHaveCount(1)
  })
})

test('acceptance 2: with location denied there is a banner, time order and no distance', async ({
  page,
  context,
  stage,
}) => {
  await stage.addEvents([
    { title: 'Later', startAt: '2027-01-09T23:00+01:00', ...kmAway(2) },
    { title: 'Sooner', startAt: '2027-01-09T21:00+01:00', ...kmAway(8) },
  ])
  await context.grantPermissions([])
  await page.goto('/')
  await expect(page.getByText('See how far each event is')).toBeVisible()
  await expect(cards(page)).toHaveText([/Sooner/, /Later/])
  await expect(page.getByText(/\d km/)).toHaveCount(0)
  await expectAccessible(page)

  await context.grantPermissions(['geolocation'])
  await context.setGeolocation(RIMINI)
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(cards(page)).toHaveText([/Later.*2\.0 km/, /Sooner.*8\.0 km/])
})

test('all Italy starts from now and loads page after page', async ({ page, stage }) => {
  const tonight = Array.from({ length: 120 }, (_, n) => ({
    title: `Night ${n}.`,
    startAt: Date.parse('2027-01-09T19:00Z') + n * 60_000,
  }))
  await stage.addEvents([{ title: 'Last night', startAt: '2027-01-08T23:00+01:00' }, ...tonight])
  await page.goto('/')
  await expect(cards(page).first()).toContainText('Night 0.')
  await expect(page.getByTestId('day-2027-01-09')).toHaveAccessibleName(/120 events/)
  await expect(async () => {
    await page.getByTestId('day-list').evaluate((list) => list.scrollBy(0, 1500))
    await expect(page.getByText('Night 119.')).toBeVisible({ timeout: 100 })
  }).toPass({ intervals: [50] })
})

test.describe('abroad', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 48.857, longitude: 2.352 } })

  test('the user is told so and offered the provinces', async ({ page, stage }) => {
    await stage.addEvent()
    await page.goto('/')
    await expect(page.getByText('You seem to be outside Italy')).toBeVisible()
    await page.getByRole('button', { name: 'Choose' }).click()
    await page.getByLabel('Find a province').fill('rn')
    await page.keyboard.press('Enter')
    await expect(page.getByRole('button', { name: 'Rimini (RN). Change place' })).toBeVisible()
    await expect(cards(page)).toHaveText([/Free$/])
  })
})
