import { memberWith, REMOVE, SAVE, savedTitles, storedFavourites } from './support/favourites'
import { cards, expect, expectAccessible, signInAs, test } from './support/fixtures'
import { button, field, holdAnswers, openTab, PASSWORD, typeCredentials } from './support/members'
import { reminderTimes } from './support/reminders'

const storage = (page) => page.evaluate(() => JSON.stringify(localStorage))

async function swipeLeft(page, card, distance) {
  const box = await card.boundingBox()
  const touch = await page.context().newCDPSession(page)
  const send = (type, x) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: box.y + 70 }] : [] })
  await send('touchStart', 320)
  for (let moved = 10; moved <= distance; moved += 10) await send('touchMove', 320 - moved)
  await send('touchEnd')
}

test('acceptance 11: a guest’s tap on the heart shows the sign-in prompt', async ({
  page,
  stage,
}) => {
  await stage.addEvent()
  await page.goto('/')
  await button(page, SAVE).click()
  await expect(page.getByRole('dialog', { name: 'Sign in to continue' })).toBeVisible()
  await expectAccessible(page)

  await button(page, 'Sign in').click()
  await openTab(page, 'Register')
  await field(page, 'Display name').fill('Marta')
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click()
  await typeCredentials(page, 'marta@example.com')
  await expect(button(page, REMOVE)).toBeVisible()
  const body = { email: 'marta@example.com', password: PASSWORD }
  const { token } = (await stage.call('POST', '/auth/login', { body })).body
  await expect.poll(() => savedTitles(stage, { token })).toEqual(['Notte al Molo'])
})

test('leaving the sign-in screen drops the save that led to it', async ({ page, stage }) => {
  await stage.addEvent()
  const member = await stage.addMember()
  await page.goto('/')
  await button(page, SAVE).click()
  await button(page, 'Sign in').click()
  await button(page, 'Back').click()
  await openTab(page, 'Favourites')
  await button(page, 'Sign in').click()
  await typeCredentials(page, member.user.email)
  await expect(page.getByText('No favourites yet')).toBeVisible()
  await expectAccessible(page)
  expect(await savedTitles(stage, member)).toEqual([])
})

test('acceptance 6: a second device lists what the first one saved', async ({
  page,
  stage,
  anotherDevice,
}) => {
  await stage.addEvent()
  const member = await stage.addMember()
  await signInAs(page, member)
  await page.goto('/')
  await button(page, SAVE).click()
  await expect.poll(() => savedTitles(stage, member)).toHaveLength(1)

  const second = await anotherDevice()
  await second.goto(`${stage.url}/saved`)
  await button(second, 'Sign in').click()
  await typeCredentials(second, member.user.email)
  await expect(cards(second)).toHaveText([/Notte al Molo/])
  await expect.poll(() => reminderTimes(second)).toEqual(['2027-01-09T19:00:00.000Z'])
})

test('the heart answers before the server, and turns back when the save fails', async ({
  page,
  stage,
}) => {
  await stage.addEvent()
  await signInAs(page, await stage.addMember())
  await page.goto('/')
  let request = null
  await page.route('/favourites/*', (route) => {
    request = route
  })
  await button(page, SAVE).click()
  await expect(button(page, REMOVE)).toBeVisible()
  await expect.poll(() => request).not.toBeNull()
  await request.fulfill({ status: 500, json: { error: 'server_error' } })
  await expect(button(page, SAVE)).toBeVisible()
  await expect(page.getByText('Something went wrong on the server')).toBeVisible()
  expect(await reminderTimes(page)).toEqual([])
})

test('of quick taps on one heart, the last one holds', async ({ page, stage }) => {
  await stage.addEvent()
  const member = await stage.addMember()
  await signInAs(page, member)
  await page.goto('/')
  const saves = await holdAnswers(page, 'PUT', '/favourites/*')
  await button(page, SAVE).click()
  await saves.answered
  await button(page, REMOVE).click()
  saves.release()
  await expect.poll(() => savedTitles(stage, member)).toEqual([])
  await expect.poll(() => reminderTimes(page)).toEqual([])
  await expect(button(page, SAVE)).toBeVisible()
})

test('both categories are grouped by time, and a swipe or the heart removes one', async ({
  page,
  stage,
}) => {
  const { member } = await memberWith(page, stage, [
    { title: 'Sagra', category: 'festival', startAt: '2027-01-16T11:00Z' },
    { title: 'Capodanno', startAt: '2026-12-31T22:00Z' },
    { title: 'Rinviata', status: 'cancelled', startAt: '2027-01-10T21:00Z' },
    {},
  ])
  await page.goto('/saved')
  await expect(cards(page).or(page.getByRole('heading', { level: 2 }))).toHaveText([
    'Upcoming',
    /Notte al Molo/,
    /Cancelled.*Rinviata/,
    /Sagra/,
    'Past',
    /Capodanno/,
  ])
  await expect.poll(() => reminderTimes(page)).toHaveLength(2)

  await swipeLeft(page, cards(page).nth(2), 220)
  await expect(cards(page)).toHaveCount(3)
  await button(page, REMOVE).click()
  await expect.poll(() => savedTitles(stage, member)).toEqual(['Capodanno', 'Rinviata'])
  await expect.poll(() => reminderTimes(page)).toEqual([])
  await expect(page).toHaveURL('/saved')
})

test('with the server out of reach, favourites stay readable and the heart is disabled', async ({
  page,
  stage,
}) => {
  await memberWith(page, stage, [{}])
  await stage.addEvent({ title: 'Vinile', startAt: '2027-01-09T22:00Z' })
  await page.goto('/')
  await expect.poll(() => storedFavourites(page)).toContain('Notte al Molo')
  await button(page, 'Save Vinile').click()
  await expect.poll(() => storedFavourites(page)).toContain('Vinile')
  await page.route('**', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  )
  await page.goto('/saved')
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expect(cards(page)).toHaveText([/Notte al Molo/, /Vinile/])
  await expect(button(page, REMOVE)).toBeDisabled()
  expect(await reminderTimes(page)).toHaveLength(2)

  await page.unroute('**')
  await expect(button(page, REMOVE)).toBeEnabled()
})

test('nothing of one member reaches the next, not even an answer that was on its way', async ({
  page,
  stage,
}) => {
  const { member } = await memberWith(page, stage, [
    { title: 'Segreta', startAt: '2027-03-01T21:00Z' },
  ])
  await stage.addEvent()
  const next = await stage.addMember({ displayName: 'Luca' })
  await page.goto('/')
  await expect.poll(() => reminderTimes(page)).toHaveLength(1)
  const saves = await holdAnswers(page, 'PUT', '/favourites/*')
  await button(page, SAVE).click()
  await saves.answered

  await openTab(page, 'Account')
  await button(page, 'Sign out').click()
  await expect
    .poll(() => storage(page))
    .not.toMatch(new RegExp(`Segreta|${member.user.id}|session-token`))
  await expect.poll(async () => (await stage.call('GET', '/account', member)).status).toBe(401)

  await button(page, 'Sign in').click()
  await typeCredentials(page, next.user.email)
  await expect(page.getByText('Luca')).toBeVisible()
  await openTab(page, 'Favourites')
  await expect(page.getByText('No favourites yet')).toBeVisible()
  const late = page.waitForResponse('/favourites/*')
  saves.release()
  await (await late).finished()
  await openTab(page, 'Events')
  await expect(button(page, SAVE)).toBeVisible()
  expect(await reminderTimes(page)).toEqual([])
})
