import { cards, expect, expectAccessible, IN_RIMINI, test } from './support/fixtures'
import { button } from './support/members'

test.use(IN_RIMINI)

const BRESCIA = { city: 'Brescia', province: 'BS', lat: 45.54, lng: 10.21 }
const costing = (min, max) => ({ priceMinCents: min * 100, priceMaxCents: max * 100 })
const at = (hour) => ({ startAt: `2027-01-12T${hour}:00:00Z` })

test('acceptance 8: a province and a price range of 0–15 leave only matching events', async ({
  page,
  stage,
}) => {
  await stage.addEvents([
    { title: 'Gratis a Brescia', ...BRESCIA, ...at(17), category: 'festival' },
    { title: 'Dieci-venti', ...BRESCIA, ...at(18), ...costing(10, 20) },
    { title: 'Troppo caro', ...BRESCIA, ...at(19), ...costing(16, 30) },
    { title: 'Altra provincia', ...at(20), ...costing(5, 5) },
  ])
  await page.goto('/')
  await button(page, 'Search').first().click()
  await expect(cards(page)).toHaveCount(4)
  await button(page, 'Province: All Italy').click()
  await page.getByLabel('Find a province').fill('bres')
  await button(page, 'Brescia (BS)').click()
  await page.getByLabel('Min price').fill('0')
  await page.getByLabel('Max price').fill('15')
  await expect(cards(page)).toHaveText([/Gratis a Brescia/, /Dieci-venti/])
  await expectAccessible(page)
  await button(page, 'Show results').click()
  await expect(page.getByText('Brescia (BS) · €0–15')).toBeVisible()

  await page.reload()
  await expect(page.getByLabel('Max price')).toHaveValue('15')
  await expect(cards(page)).toHaveCount(2)
  await button(page, 'Reset').click()
  await expect(cards(page)).toHaveCount(4)
  await expect(page.getByLabel('Max price')).toHaveValue('')
  await expect(page).toHaveURL('/search')
})

test('narrows by city, venue types and free only', async ({ page, stage }) => {
  await stage.addEvents([
    { title: 'Piazza', city: 'Forlì', venueType: 'square', ...at(17) },
    { title: 'Aperitivo', city: 'Forlì', venueType: 'bar', ...at(18), ...costing(8, 8) },
    { title: 'Disco', city: 'Forlì', ...at(19) },
    { title: 'Rimini', venueType: 'bar', ...at(20) },
  ])
  await page.goto('/search')
  await page.getByLabel('City').fill("FORLI'")
  await expect(cards(page)).toHaveText([/Piazza/, /Aperitivo/, /Disco/])
  await page.getByRole('checkbox', { name: 'Bar' }).click()
  await page.getByRole('checkbox', { name: 'Square' }).click()
  await expect(cards(page)).toHaveText([/Piazza/, /Aperitivo/])
  await page.getByRole('switch', { name: 'Free only' }).click()
  await expect(cards(page)).toHaveText([/Piazza/])
  await page.getByLabel('City').fill('Cesena')
  await expect(page.getByText('No events match')).toBeVisible()
})

test('names bad input beside its field, from the keyboard or the address', async ({
  page,
  stage,
}) => {
  await stage.addEvent()
  await page.goto('/search?province=XX&from=soon')
  await expect(page.getByRole('alert')).toHaveText([
    "This isn't a date.",
    'Choose a province from the list.',
  ])
  await button(page, 'Reset').click()
  await page.getByLabel('Min price').fill('20')
  await page.getByLabel('Max price').fill('7,50')
  await expect(page.getByRole('alert')).toHaveText(['This is below the minimum.'])
  await expect(page.getByLabel('Max price')).toHaveValue('7,50')
  await expect(cards(page)).toHaveCount(0)
})

test('opens filled in, retries a failure, and loads the next page at the end', async ({
  page,
  stage,
}) => {
  const nights = Array.from({ length: 55 }, (_, n) => ({
    title: `Notte ${n}`,
    startAt: Date.UTC(2027, 0, 12, n),
  }))
  await stage.addEvents([{ title: 'Too early' }, ...nights])
  await page.route('**/events/search*', (route) => route.fulfill({ status: 500 }))
  await page.goto('/search?from=2027-01-12&category=nightlife&province=RN')
  await expect(button(page, 'From: Tue 12 Jan 2027')).toBeVisible()
  await button(page, 'Show results').click()
  await expect(page.getByText("Couldn't load events")).toBeVisible()
  await page.unroute('**/events/search*')
  await button(page, 'Retry').click()
  await expect(cards(page).first()).toContainText('Notte 0')
  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded()
    await expect(page.getByText('Notte 54').last()).toBeVisible({ timeout: 300 })
  }).toPass()
})

test('the province list scrolls and puts names’ starts first, and the calendar reaches next year', async ({
  page,
}) => {
  await page.goto('/search')
  await button(page, 'Province: All Italy').click()
  await button(page, 'Ancona (AN)').hover()
  await page.mouse.wheel(0, 10_000)
  await expect(button(page, 'Viterbo (VT)')).toBeInViewport()
  await page.getByLabel('Find a province').fill('ri')
  const rows = page.getByRole('dialog').getByRole('button', { name: '(' })
  await expect(rows.nth(1)).toHaveText('Rimini (RN)')
  await rows.nth(1).click()

  await button(page, 'To: Any date').click()
  await expect(page.getByText('January 2027').filter({ visible: true })).toHaveCSS(
    'color',
    'rgb(240, 232, 218)',
  )
  await button(page, 'January 2027').click()
  await expect(page.getByRole('button', { name: /^\d{4}$/ })).toHaveText(['2026', '2027', '2028'])
  await button(page, '2028').click()
  await page.getByTestId('react-native-paper-dates-day-2028-0-5').click()
  await button(page, 'Save').click()
  await expect(page).toHaveURL('/search?to=2028-01-05&province=RN')
})
