import { cards, expect, expectAccessible, IN_RIMINI, kmAway, test } from './support/fixtures'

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
})
