import { memberWith, SAVE, storedFavourites } from './support/favourites'
import { cards, expect, expectAccessible, signInAs, test } from './support/fixtures'
import { button, openTab } from './support/members'
import { pendingReminders, reminderTimes } from './support/reminders'

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] })

  test('acceptance 5: a saved event is in Favourites, with a reminder two hours from now', async ({
    page,
    stage,
  }) => {
    await stage.addEvent()
    await signInAs(page, await stage.addMember())
    await page.goto('/')
    await button(page, SAVE).click()
    await openTab(page, 'Favourites')
    await expect(page.getByText('Reminder Sat 9 Jan · 20:00')).toBeVisible()
    await expect(cards(page)).toHaveText([/Notte al Molo/])
    expect(await pendingReminders(page)).toMatchObject([
      {
        fireAt: '2027-01-09T19:00:00.000Z',
        title: 'Notte al Molo',
        body: 'Starts at 21:00 · Club Molo, Rimini',
      },
    ])
    await expectAccessible(page)

    await openTab(page, 'Account')
    await page.getByRole('radio', { name: '30 min' }).click()
    await expect.poll(() => reminderTimes(page)).toEqual(['2027-01-09T19:30:00.000Z'])
  })

  test.describe('and the service worker', () => {
    test.use({ serviceWorkers: 'allow' })

    test('a reminder shows when it is due, and a tap opens its event', async ({
      page,
      context,
      stage,
    }) => {
      const { events } = await memberWith(page, stage, [{}])
      await page.goto('/saved')
      await expect.poll(() => reminderTimes(page)).toHaveLength(1)
      // Asking Chromium for its notifications while one is still being shown can drop that one.
      await page.evaluate(async () => {
        const worker = await navigator.serviceWorker.ready
        const show = worker.showNotification.bind(worker)
        worker.showNotification = async (...args) => {
          await show(...args)
          window.shown = (await worker.getNotifications()).map(({ title }) => title)
        }
      })
      await context.clock.fastForward('02:00:30')
      await expect.poll(() => page.evaluate(() => window.shown)).toEqual(['Notte al Molo'])
      expect(await reminderTimes(page)).toEqual([])

      await context.serviceWorkers()[0].evaluate(async () => {
        const [notification] = await self.registration.getNotifications()
        // Only a real tap may prolong the worker or focus a window.
        const tap = new NotificationEvent('notificationclick', { notification })
        self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }))
      })
      await expect(page).toHaveURL(`/e/${events[0].id}`)
    })
  })
})

test('with notifications denied, saving works and a note says so', async ({ page, stage }) => {
  await stage.addEvent()
  await signInAs(page, await stage.addMember())
  await page.goto('/')
  await button(page, SAVE).click()
  await expect(page.getByText('Saved. Reminders are off')).toBeVisible()
  await openTab(page, 'Favourites')
  await expect(page.getByText('Reminders are off', { exact: true })).toBeVisible()
  await expect(cards(page)).toHaveText([/Notte al Molo/])
  await expect(page.getByText('Reminder Sat')).toBeHidden()
})

test('an event deleted with its organiser is no longer available, and loses its reminder', async ({
  page,
  stage,
}) => {
  const organiser = await stage.addMember()
  const business = await stage.addBusiness({ ownerId: organiser.user.id })
  await memberWith(page, stage, [{ businessId: business.id }])
  await page.goto('/saved')
  await expect.poll(() => reminderTimes(page)).toHaveLength(1)
  await expect.poll(() => storedFavourites(page)).toContain('Notte al Molo')

  await stage.call('DELETE', '/account', organiser)
  await page.reload()
  await expect(page.getByRole('status')).toContainText(
    'This event is no longer availableNotte al Molo',
  )
  await expect.poll(() => reminderTimes(page)).toEqual([])
  await button(page, 'Remove').click()
  await expect(page.getByText('No favourites yet')).toBeVisible()
})
