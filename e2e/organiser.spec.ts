import { cards, expect, expectAccessible, IN_RIMINI, signInAs, test } from './support/fixtures'
import { button } from './support/members'
import { field, fill, ownEvents, signInAsOwner } from './support/organiser'

const TONIGHT = { Title: 'Notte Blu', 'Start time': '23:00', 'End time': '04:00' }

async function openNewEvent(page, stage) {
  const owner = await signInAsOwner(page, stage)
  await page.goto('/business')
  await button(page, 'New event').click()
  return owner
}

/** A JPEG that is stored lying on its side, as a phone's camera writes it. */
async function sidewaysPhoto(page, width, height) {
  const base64 = await page.evaluate(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      Object.assign(canvas.getContext('2d'), { fillStyle: '#2a7' }).fillRect(0, 0, width, height)
      return canvas.toDataURL('image/jpeg').split(',')[1]
    },
    [width, height],
  )
  const jpeg = Buffer.from(base64, 'base64')
  const orientationSix = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000'
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(orientationSix, 'hex'), jpeg.subarray(2)])
}

async function choosePicture(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, name).click()
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
}

const sizeOf = (page, url) =>
  page.evaluate(async (url) => {
    const { width, height } = await createImageBitmap(await (await fetch(url)).blob())
    return [width, height]
  }, url)

async function pickDay(page, label, date) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click()
  await page.getByTestId(`react-native-paper-dates-day-2027-0-${date}`).click()
  await page.getByTestId('react-native-paper-dates-save').click()
}

test("from registering to the event, with its poster, on another visitor's Home", async ({
  page,
  stage,
  anotherDevice,
}) => {
  const member = await stage.addMember()
  await signInAs(page, member)
  await page.goto('/me')
  await page.getByRole('button', { name: 'Your business' }).click()
  await button(page, 'Register a business').click()
  await fill(page, { Name: 'Bar Sole', Address: 'Via Dante 3', Town: 'rimini' })
  await page.getByRole('radio', { name: 'Bar' }).click()
  await expect(page.getByText('Placed at the centre of Rimini (RN)')).toBeVisible()
  await fill(page, { Coordinates: '44.042014, 12.566' })
  await choosePicture(page, 'Add a logo', await sidewaysPhoto(page, 4000, 3000))
  await expect(button(page, 'Replace')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Register').click()

  await button(page, 'New event').click()
  await expect(field(page, 'Address')).toHaveValue('Via Dante 3')
  await expect(page.getByText('The card will read “Free”')).toBeVisible()
  await fill(page, { ...TONIGHT, 'Price (€)': '7,50' })
  await choosePicture(page, 'Add a poster', await sidewaysPhoto(page, 1920, 1080))
  await expect(button(page, 'Replace')).toBeVisible()
  await expect(page.getByTestId('event-preview')).toHaveText(/Notte Blu.*23:00–04:00.*€7\.50/)
  await expectAccessible(page)
  await button(page, 'Publish').click()
  await expect(ownEvents(page)).toHaveText([/PublishedNotte Blu/])
  await expectAccessible(page)

  const visitor = await anotherDevice(IN_RIMINI)
  await visitor.goto(stage.url)
  await expect(cards(visitor)).toHaveText([
    /Notte Blu.*Bar Sole · Rimini.*23:00–04:00€7\.502\.0 km/,
  ])
  const poster = await cards(visitor).locator('img[src*="/images/"]').last().getAttribute('src')
  const [width, height] = await sizeOf(visitor, poster)
  expect(width / height).toBeCloseTo(1080 / 1920, 1)
  const { body } = await stage.call('GET', '/account/businesses', { token: member.token })
  expect(await sizeOf(page, body.businesses[0].logoUrl)).toEqual([384, 512])
})

test('acceptance 4: an end before the start is an error on the end field, and nothing is saved', async ({
  page,
  stage,
}) => {
  const { saved } = await openNewEvent(page, stage)
  await fill(page, { ...TONIGHT, 'End time': '21:00' })
  await button(page, 'Publish').click()
  await expect(field(page, 'End time')).toHaveAttribute('aria-invalid', 'true')
  const endField = field(page, 'End time').locator('..')
  await expect(endField.getByRole('alert')).toHaveText('The end must be after the start.')
  await expect(page.getByText('Not saved. The end must be')).toBeInViewport()
  expect(await saved()).toEqual([])
})

test('a festival over two weekends is published in one pass', async ({ page, stage }) => {
  const { saved } = await openNewEvent(page, stage)
  await fill(page, { Title: 'Sagra', 'Start time': '19', 'End time': '23.30' })
  await page.getByRole('radio', { name: 'Festivals' }).click()
  await pickDay(page, 'Start date', 16)
  await pickDay(page, 'Add dates', 17)
  await pickDay(page, 'Repeat weekly until', 24)
  await expect(page.getByText('4 separate events, from Sat 16 Jan to Sun 24 Jan.')).toBeVisible()
  await button(page, 'Publish').dblclick()
  await expect(ownEvents(page)).toHaveCount(4)
  expect((await saved()).map(({ startAt }) => startAt)).toEqual(
    [16, 17, 23, 24].map((date) => `2027-01-${date}T18:00:00.000Z`),
  )
})

test('an unknown town leads to the pin, and editing the address clears it', async ({
  page,
  stage,
}) => {
  const { saved } = await openNewEvent(page, stage)
  await expect(field(page, 'Coordinates')).toHaveValue('44.060000, 12.566000')
  await fill(page, { ...TONIGHT, Town: 'Borgo Inventato' })
  await expect(field(page, 'Coordinates')).toHaveValue('')
  await button(page, 'Publish').click()
  await expect(field(page, 'Town').locator('..')).toContainText('place the pin by hand')
  await page
    .getByTestId('map')
    .locator('canvas')
    .click({ position: { x: 120, y: 140 } })
  await expect(field(page, 'Coordinates')).toHaveValue(/^44\.0\d+, 12\.5\d+$/)
  await expect(page.getByText('Not saved.')).toBeHidden()
  await fill(page, { Coordinates: '43,98 12,42' })
  await button(page, 'Publish').click()
  await expect(ownEvents(page)).toHaveCount(1)
  expect(await saved()).toMatchObject([{ city: 'Borgo Inventato', lat: 43.98, precision: 'exact' }])
})

test('a lost answer, a lost connection and a reload lose no typing and publish once', async ({
  page,
  context,
  stage,
}) => {
  const { saved } = await openNewEvent(page, stage)
  await fill(page, TONIGHT)
  await page.route('**/events', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Publish').click()
  await expect(page.getByText("You're offline. Try again")).toBeVisible()

  await context.setOffline(true)
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible()
  await expect(button(page, 'Publish')).toBeDisabled()
  await context.setOffline(false)
  await expect(button(page, 'Publish')).toBeEnabled()

  await page.reload()
  await expect(field(page, 'Title')).toHaveValue('Notte Blu')
  await button(page, 'Publish').click()
  await expect(ownEvents(page)).toHaveCount(1)
  expect(await saved()).toHaveLength(1)
  await button(page, 'New event').click()
  await expect(field(page, 'Title')).toHaveValue('')
})

test('a draft is saved, published, edited, duplicated and cancelled', async ({ page, stage }) => {
  await openNewEvent(page, stage)
  const act = async (name) => {
    await ownEvents(page).first().click()
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
  }
  await fill(page, TONIGHT)
  await button(page, 'Save draft').click()
  await expect(ownEvents(page)).toHaveText([/Draft/])
  await act('Publish')
  await expect(ownEvents(page)).toHaveText([/Published/])

  await act('Edit')
  await fill(page, { 'Start time': '22:30' })
  await button(page, 'Save changes').click()
  await expect(ownEvents(page)).toHaveText([/Sat 9 Jan · 22:30–04:00/])

  await act('Duplicate')
  await button(page, 'Save draft').click()
  await act('Cancel event')
  await expect(page.getByText("This can't be undone.")).toBeVisible()
  await button(page, 'Cancel event').click()
  await expect(ownEvents(page)).toHaveText([
    /Cancelled.*Sat 9 Jan/,
    /Draft.*Sat 16 Jan · 22:30–04:00/,
  ])
})

test('a file that is no picture is refused with the cause', async ({ page, stage }) => {
  await openNewEvent(page, stage)
  await choosePicture(page, 'Add a poster', Buffer.from('not a picture'))
  await expect(page.getByText("This file can't be read as a picture")).toBeVisible()
  await expect(button(page, 'Publish')).toBeEnabled()
})

test('typing survives an expired session', async ({ page, stage }) => {
  const { token, user } = await openNewEvent(page, stage)
  await fill(page, TONIGHT)
  await stage.call('POST', '/auth/logout', { token })
  await button(page, 'Publish').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click()
  await page.getByLabel('E-mail').fill(user.email)
  await page.getByLabel('Password', { exact: true }).fill('a long enough password')
  await page.keyboard.press('Enter')
  await expect(field(page, 'Title')).toHaveValue('Notte Blu')
  await button(page, 'Publish').click()
  await expect(ownEvents(page)).toHaveText([/PublishedNotte Blu/])
})

test('an empty form marks each field that it needs', async ({ page, stage }) => {
  await openNewEvent(page, stage)
  await button(page, 'Publish').click()
  await expect(page.getByText('Fill this in.')).toHaveCount(3)
  await expect(page.getByText('Not saved. A required field is empty.')).toBeInViewport()
})

test('a link may be typed without https://', async ({ page, stage }) => {
  const { saved } = await openNewEvent(page, stage)
  await fill(page, { ...TONIGHT, 'Ticket link': 'at the door' })
  await button(page, 'Publish').click()
  await expect(field(page, 'Ticket link')).toHaveAttribute('aria-invalid', 'true')
  await fill(page, { 'Ticket link': ' www.example.com/blu ' })
  await button(page, 'Publish').click()
  await expect(ownEvents(page)).toHaveCount(1)
  const [{ id }] = await saved()
  const { body } = await stage.call('GET', `/events/${id}`)
  expect(body.ticketUrl).toBe('https://www.example.com/blu')
})
