import { expect } from '@playwright/test'

/** Answers for every site but the server, so that nothing is really requested. Returns the addresses. */
export async function stubOutsideWorld(context) {
  const requested = []
  await context.route(
    ({ hostname, protocol }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
    (route) => {
      requested.push(route.request().url())
      return route.fulfill({ contentType: 'text/html', body: '<title>Stand-in</title>' })
    },
  )
  return requested
}

/** A business with an owner, and a check of the totals on that owner's dashboard. */
export async function addCountedBusiness(stage, seed = {}) {
  const { token, user } = await stage.addMember()
  const { id: businessId } = await stage.addBusiness({ ownerId: user.id, ...seed })
  const totals = async () =>
    (await stage.call('GET', `/businesses/${businessId}/stats`, { token })).body.totals
  const none = { view: 0, profile_open: 0, map_click: 0, ticket_click: 0 }
  return {
    businessId,
    expectCounts: (counts) => expect.poll(totals).toEqual({ ...none, ...counts }),
  }
}
