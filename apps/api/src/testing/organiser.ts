// An organiser on a stage, who works through the API.

import type { OperatorTask } from '../commands/operator-task'
import { assignBusiness } from '../organisers/assign-business'
import { drawPicture } from './pictures'
import type { Stage } from './stage'

export const BUSINESS_BODY = {
  name: 'Club Molo',
  kind: 'club',
  address: 'Via del Porto 9',
  city: 'Rimini',
}

/** A club night on the stage's Saturday. */
export const EVENT_BODY = {
  title: 'Notte al Molo',
  category: 'nightlife',
  venueType: 'club',
  startAt: '2027-01-09T23:00',
  endAt: '2027-01-10T04:00',
  address: 'Via del Porto 9',
  city: 'Rimini',
  status: 'published',
}

export async function addOrganiser(stage: Stage, changes: object = {}) {
  const { token, user } = await stage.addMember()
  const call = (method: string, path: string, body?: unknown) =>
    stage.call(method, path, { token, body })
  const { body: business } = await call('POST', '/businesses', { ...BUSINESS_BODY, ...changes })
  return {
    token,
    user,
    business,
    call,
    post: (event: object = {}) =>
      call('POST', '/events', { ...EVENT_BODY, businessId: business.id, ...event }),
    events: async (query = '') =>
      (await call('GET', `/businesses/${business.id}/events${query}`)).body.events,
    async upload(kind: string): Promise<string> {
      const response = await fetch(`${stage.url}/images?kind=${kind}`, {
        method: 'POST',
        body: await drawPicture({ width: 64, height: 64 }),
        headers: { authorization: `Bearer ${token}` },
      })
      return ((await response.json()) as { url: string }).url
    },
  }
}

/** Runs an operator's task on the stage's database and clock. */
export async function runOnStage<Input>(stage: Stage, task: OperatorTask<Input>, input: Input) {
  const printed: string[] = []
  const warned: string[] = []
  const context = {
    ...stage.services,
    print: (line: string) => void printed.push(line),
    warn: (line: string) => void warned.push(line),
  }
  return { status: await task(context, input), printed, warned }
}

export const assign = (stage: Stage, businessId: string, email: string) =>
  runOnStage(stage, assignBusiness, { businessId, email })
