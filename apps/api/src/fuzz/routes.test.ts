// Every route in the app's own table, so that a new one is covered without being listed here.
import { expect, test } from 'bun:test'
import { collabPosts, messages, users } from '@nearby/db/schema'
import fc from 'fast-check'
import { createApp } from '../app'
import { BUSINESS_BODY, EVENT_BODY } from '../testing/organiser'
import { STAGE_PASSWORD } from '../testing/stage'
import { stageForFile } from '../testing/stage-for-file'
import { fuzzing, junkText, junkValue } from './junk'

const stage = await stageForFile()

const ROUTES = [
  ...new Set(
    createApp(stage.services)
      .routes.filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => `${method} ${path}`),
  ),
]
const accepted = new Set()

/** One row of each kind, and for each field the values that some route accepts. */
async function furnish() {
  const { token, user } = await stage.addMember({ moderator: true })
  const [createdAt, sentAt, updatedAt] = [stage.now(), stage.now(), stage.now()]
  const idOf = async (table, row) => (await stage.db.insert(table).values(row).returning())[0].id
  const authorId = await idOf(users, {
    displayName: 'Luca',
    email: 'luca@example.com',
    createdAt,
    updatedAt,
  })
  const { id: businessId } = await stage.addBusiness({ ownerId: user.id })
  const [{ id: eventId }, draft] = await stage.addEvents([
    { businessId },
    { businessId, status: 'draft' },
  ])
  const post = { type: 'wanted', role: 'dj', province: 'RN', text: 'Ciao' }
  const postId = await idOf(collabPosts, { ...post, authorId, createdAt })
  const ownPostId = await idOf(collabPosts, { ...post, authorId: user.id, createdAt })
  const messageId = await idOf(messages, { eventId, seq: 1, authorId, text: 'Ciao', sentAt })
  const conversation = await stage.call('POST', `/collab/${postId}/contact`, { token })
  const imageId = await stage.addPoster({ width: 8, height: 8 })
  const day = '2027-01-09'
  const good = {
    ...{
      ...BUSINESS_BODY,
      ...EVENT_BODY,
      ...post,
      businessId,
      eventId,
      day,
      from: day,
      to: day,
      date: day,
    },
    ...{
      email: 'anna@example.com',
      password: STAGE_PASSWORD,
      displayName: 'Anna',
      acceptedTerms: true,
    },
    ...{
      targetType: 'message',
      targetId: messageId,
      reason: 'Spam',
      action: 'hide',
      seq: 0,
      token: 'abc',
    },
  }
  await stage.call('POST', '/reports', { token, body: good })
  const ids = [
    eventId,
    draft.id,
    businessId,
    authorId,
    postId,
    ownPostId,
    messageId,
    imageId,
    conversation.body.id ?? user.id,
  ]
  return { token, email: user.email, ids, good, otherwise: { kind: ['view', 'poster'] } }
}

const asPathPart = (text) => encodeURIComponent(text.toWellFormed())

function send(route, { id, fields, token, body = fields }) {
  const [method, pattern] = route.split(' ')
  const path = pattern.replace(/:\w+(\{.*?\})?|\*/g, () => asPathPart(id))
  const query = new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      value === undefined
        ? []
        : [[name, (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 1500)]],
    ),
  )
  // Rate limits would otherwise answer in place of the route.
  stage.setNow(stage.now().getTime() + 10_000)
  return stage.call(method, `${path}?${query}`, {
    token,
    body: method === 'GET' ? undefined : body,
  })
}

// A route names the fields that it reads when it refuses them, so each is first sent nonsense.
const OPTIONAL_FIELDS =
  `id cursor after before days when mine free priceMin priceMax lat lng ticketUrl description
  posterUrl logoUrl phone website social alsoOn repeatWeeklyUntil reminderLeadMin language`.split(
    /\s+/,
  )

test.each(ROUTES)('%s answers junk without a server error', async (route) => {
  const { token, email, ids, good, otherwise } = await furnish()
  if (route.endsWith('/login')) good.email = email
  const nonsense = Object.fromEntries(
    [...Object.keys(good), ...OPTIONAL_FIELDS].map((name) => [name, [['\0']]]),
  )
  const tryOut = async (request) => {
    const answer = await send(route, request)
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(500)
    if (answer.status < 400) accepted.add(route)
    return answer
  }

  let [realId, read] = [ids[0], []]
  // A route that takes no input would act on these, and may end the session.
  if (route.includes(':') || !/^DELETE|logout/.test(route)) {
    for (const id of route.includes(':') ? ids : [realId]) {
      const { status, body } = await tryOut({ id, fields: nonsense, token })
      read = Object.keys(body.fields ?? {}).map((name) => name.split('.')[0])
      const usual = await tryOut({ id, fields: good, token })
      for (const [name, values] of Object.entries(otherwise))
        for (const value of usual.body.fields?.[name] ? values : [])
          if (
            !(await tryOut({ id, fields: { ...good, [name]: value }, token })).body.fields?.[name]
          )
            good[name] = value
      realId = id
      if (status < 400 || usual.status < 400) break
    }
  }

  const mostly = (usual, ...others) =>
    fc.oneof({ weight: 4, arbitrary: fc.constant(usual) }, ...others)
  const request = fc.record({
    id: mostly(realId, fc.constantFrom(...ids), junkText),
    token: mostly(token, fc.constantFrom(undefined, 'junk')),
    fields: fc
      .array(
        fc.tuple(
          fc.constantFrom('id', ...read),
          fc.oneof({ weight: 5, arbitrary: junkValue }, fc.constantFrom(...ids)),
        ),
        { maxLength: 2 },
      )
      .map((changes) => ({ ...good, ...Object.fromEntries(changes) })),
    body: mostly(undefined, junkValue),
  })
  await fc.assert(
    fc.asyncProperty(request, async (input) => void (await tryOut(input))),
    { ...fuzzing(12 + 6 * read.length), endOnFailure: true },
  )
})

test('most routes were also reached past their guards and validation', () => {
  const missed = ROUTES.filter((route) => !accepted.has(route))
  expect(missed.length, missed.join(', ')).toBeLessThan(ROUTES.length / 4)
})
