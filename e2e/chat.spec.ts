import { HOUR_MS } from '@nearby/domain/day'
import { messages, openAs, report, say } from './support/community'
import { expect, expectAccessible, NOW, test } from './support/fixtures'
import { button } from './support/members'

const box = (page) => page.getByRole('textbox', { name: 'Message' })

test('acceptance 10: the chat of an event that ended 25 hours ago is read-only', async ({
  page,
  stage,
}) => {
  const endAt = Date.parse(NOW) - 25 * HOUR_MS
  const event = await stage.addEvent({ startAt: endAt - 4 * HOUR_MS, endAt })
  const { user } = await openAs(page, stage, 'Anna', `/e/${event.id}`)
  await stage.addMessages(event.id, user.id, ['What a night'])
  await button(page, 'Chat').click()
  await expect(messages(page)).toHaveText([/What a night/])
  await expect(page.getByText('This chat is read-only')).toBeVisible()
  await expect(box(page)).toHaveCount(0)
  await expectAccessible(page)
})

test("a guest is asked to sign in, in the event's theme", async ({ page, stage }) => {
  const event = await stage.addEvent({ category: 'festival' })
  await page.goto(`/e/${event.id}/chat`)
  await expect(page.getByText('Sign in to continue')).toBeVisible()
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(246, 240, 229)')
})

test('two browsers chat live, and lose nothing when the server restarts', async ({
  page: anna,
  stage,
  anotherDevice,
}) => {
  const { id } = await stage.addEvent()
  const bruno = await anotherDevice()
  const carla = await stage.addMember({ displayName: 'Carla' })
  await openAs(anna, stage, 'Anna', `/e/${id}/chat`)
  await openAs(bruno, stage, 'Bruno', `/e/${id}/chat`)
  await say(anna, '<b>Ciao</b> {{name}}')
  await expect(messages(bruno)).toHaveText([/^Anna18:00<b>Ciao<\/b> {{name}}$/])
  await expectAccessible(bruno)

  await stage.stopServing()
  try {
    await expect(bruno.getByText('Offline', { exact: true })).toBeVisible()
    await box(bruno).fill('Still there?')
    await expect(button(bruno, 'Send')).toBeDisabled()
    await stage.addMessages(id, carla.user.id, ['One', 'Two'])
  } finally {
    await stage.serveAgain()
  }
  await button(bruno, 'Send').click()
  for (const page of [anna, bruno])
    await expect(messages(page)).toHaveText([/Still there\?/, /Two/, /One/, /Ciao/])
})

test('a refused message stays in the box, and older ones load on the way up', async ({
  page,
  stage,
}) => {
  const { id } = await stage.addEvent()
  const { user } = await openAs(page, stage, 'Anna', '/health')
  await stage.addMessages(
    id,
    user.id,
    Array.from({ length: 120 }, (_, n) => `Number ${n}.`),
  )
  await page.goto(`/e/${id}/chat`)
  await box(page).fill('One too many')
  await box(page).press('Enter')
  await expect(page.getByRole('alert')).toHaveText(/10 messages a minute/)
  await expect(box(page)).toHaveValue('One too many')

  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -3000)
    await expect(page.getByText('Number 0.')).toBeInViewport({ timeout: 300 })
  }).toPass({ timeout: 45_000 })
})

test('a report travels from a member to a moderator to every open screen', async ({
  page: anna,
  stage,
  anotherDevice,
}) => {
  const { id } = await stage.addEvent()
  const [bruno, marta] = [await anotherDevice(), await anotherDevice()]
  await openAs(anna, stage, 'Anna', `/e/${id}/chat`)
  await openAs(bruno, stage, 'Bruno', `/e/${id}/chat`)
  await say(bruno, 'Cheap tickets here')
  await anna.getByText('Cheap tickets here').click({ delay: 900 })
  await button(anna, 'Report').click()
  await report(anna)

  await openAs(marta, stage, 'Marta', '/me', { moderator: true })
  await button(marta, 'Moderation queue').click()
  await expect(marta.getByTestId('review-item')).toHaveText(
    /1 report.*Bruno.*Cheap tickets here.*Spam or scam/,
  )
  await expectAccessible(marta)
  await button(marta, 'Suspend Bruno').click()
  await button(marta, 'Suspend').click()
  await expect(bruno.getByText('Sign in to continue')).toBeVisible()
  await button(marta, 'Hide').click()
  await expect(marta.getByText('Nothing to review')).toBeVisible()
  await expect(anna.getByText('No messages yet')).toBeVisible()

  await anna.goto(`/e/${id}`)
  await button(anna, 'Report this event').click()
  await report(anna)
  await button(anna, 'Chat').click()
  await expect(box(anna)).toBeVisible()
  await marta.reload()
  await button(marta, 'Hide').click()
  await expect(
    anna.getByText('This event is no longer available').filter({ visible: true }),
  ).toBeVisible()
})

test("blocking from the keyboard removes a member's messages until it is undone", async ({
  page,
  stage,
}) => {
  const { id } = await stage.addEvent()
  const bruno = await stage.addMember({ displayName: 'Bruno' })
  await stage.addMessages(id, bruno.user.id, ['Hey you'])
  await openAs(page, stage, 'Anna', `/e/${id}/chat`)
  await button(page, 'Options for the message from Bruno').press('Enter')
  await button(page, 'Block Bruno').press('Enter')
  await button(page, 'Block').press('Enter')
  await expect(page.getByText('No messages yet')).toBeVisible()

  await page.goto('/me')
  await button(page, 'Blocked members').click()
  await button(page, 'Unblock Bruno').click()
  await expect(page.getByText('Nobody is blocked')).toBeVisible()
  await page.goto(`/e/${id}/chat`)
  await expect(messages(page)).toHaveText([/Hey you/])
})
