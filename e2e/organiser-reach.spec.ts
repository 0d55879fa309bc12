// What passes between an organiser and the public.
import { cards, expect, expectAccessible, IN_RIMINI, signInAs, test } from './support/fixtures'
import { button } from './support/members'
import { ownEvents, signInAsOwner } from './support/organiser'
import { pendingReminders } from './support/reminders'

const chart = (page, kind) => page.getByTestId(`chart-${kind}`).filter({ visible: true })

test('statistics are charts that a screen reader can read, for the business and for one event', async ({
  page,
  stage,
}) => {
  const { id: businessId } = (await signInAsOwner(page, stage)).business
  const [first, second] = await stage.addEvents([
    { businessId },
    { businessId, startAt: '2027-01-16T21:00Z' },
  ])
  const view = ({ id: eventId }) =>
    stage.call('POST', '/stats', { body: { kind: 'view', businessId, eventId } })
  await stage.setNow('2026-12-20T12:00Z')
  await view(first)
  await stage.setNow('2027-01-09T17:00Z')
  for (const event of [first, second, second]) await view(event)

  await page.goto('/business')
  await button(page, 'Statistics').click()
  await expect(chart(page, 'view')).toHaveAccessibleName('Views: 3 in all. 9 January: 3')
  await expect(chart(page, 'view').locator('rect')).toHaveCount(7)
  await page.getByRole('tab', { name: '30 days' }).click()
  await expect(chart(page, 'view')).toHaveAccessibleName(
    'Views: 4 in all. 20 December: 1. 9 January: 3',
  )
  await expect(chart(page, 'ticket_click').locator('rect')).toHaveCount(30)
  await expectAccessible(page)

  await button(page, 'Back').click()
  await ownEvents(page).last().click()
  await page.getByRole('dialog').getByRole('button', { name: 'Statistics' }).click()
  await expect(chart(page, 'view')).toHaveAccessibleName('Views: 2 in all. 9 January: 2')
})

test.describe('with location allowed', () => {
  test.use(IN_RIMINI)

  test("acceptance 9: Navigate opens the maps app, and the organiser's map clicks rise by one", async ({
    page,
    stage,
  }) => {
    const { read } = await signInAsOwner(page, stage)
    const mapClicks = async () => (await read('stats')).totals.map_click
    // The maps app is on another host, so the hand-over is recorded instead of followed.
    await page.addInitScript(() => {
      window.open = (url) => Object.assign(window, { handedOver: url })
    })
    await page.goto('/map')
    await button(page, 'Club Molo').click()
    await expect.poll(mapClicks).toBe(1)

    await button(page, 'Navigate').click()
    await expect.poll(mapClicks).toBe(2)
    expect(await page.evaluate('handedOver')).toMatch(/maps\/dir.*destination=44\.06,12\.566/)
    await page.goto('/business')
    await button(page, 'Statistics').click()
    await expect(chart(page, 'map_click')).toHaveAccessibleName(/^Map clicks: 2 in all/)
  })
})

test('acceptance 12: those who saved a cancelled event see the badge and lose the reminder', async ({
  page,
  stage,
  anotherDevice,
}) => {
  const { business } = await signInAsOwner(page, stage)
  const event = await stage.addEvent({ businessId: business.id })
  const member = await stage.addMember()
  await stage.call('PUT', `/favourites/${event.id}`, member)
  const phone = await anotherDevice({ baseURL: stage.url, permissions: ['notifications'] })
  await signInAs(phone, member)
  await phone.goto('/saved')
  await expect.poll(() => pendingReminders(phone)).toHaveLength(1)

  await page.goto('/business')
  await ownEvents(page).click()
  await button(page, 'Cancel event').click()
  await expect(page.getByRole('dialog', { name: 'Cancel this event?' })).toBeVisible()
  await button(page, 'Cancel event').click()
  await expect(ownEvents(page)).toHaveText([/Cancelled/])

  await phone.reload()
  await expect(cards(phone)).toHaveText([/Cancelled.*Notte al Molo/])
  await expect.poll(() => pendingReminders(phone)).toEqual([])
})
