import { signInAs } from './fixtures'

export const SAVE = 'Save Notte al Molo'
export const REMOVE = 'Remove Notte al Molo from favourites'

/** A signed-in member who has already saved these events. */
export async function memberWith(page, stage, seeds) {
  const member = await stage.addMember()
  const events = await stage.addEvents(seeds)
  for (const { id } of events) await stage.call('PUT', `/favourites/${id}`, member)
  await signInAs(page, member)
  return { member, events }
}

export const savedTitles = async (stage, member) =>
  (await stage.call('GET', '/favourites', member)).body.events.map(({ title }) => title)
export const storedFavourites = (page) =>
  page.evaluate(() => localStorage.getItem('query:1:["private","favourites"]') ?? '')
