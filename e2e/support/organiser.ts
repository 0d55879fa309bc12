import { signInAs } from './fixtures'

export const field = (page, name) => page.getByRole('textbox', { name, exact: true })
export const ownEvents = (page) => page.getByTestId('own-event').filter({ visible: true })

export async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text)
}

/** A signed-in owner of the stage's club in Rimini. */
export async function signInAsOwner(page, stage) {
  const owner = await stage.addMember()
  const business = await stage.addBusiness({ ownerId: owner.user.id })
  await signInAs(page, owner)
  const read = async (rest) =>
    (await stage.call('GET', `/businesses/${business.id}/${rest}`, { token: owner.token })).body
  return { ...owner, business, read, saved: async () => (await read('events')).events }
}
