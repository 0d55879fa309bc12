import { collabPosts } from '@nearby/db/schema'
import { type BoardPage, boardQuery, postInput } from '@nearby/domain/contracts/collab'
import { dayOf } from '@nearby/domain/day'
import { LIMITS } from '@nearby/domain/limits'
import { and, desc, eq } from 'drizzle-orm'
import { Hono } from 'hono'
import { answerPost, findConversation } from '../collab/conversations'
import { findPost, isOnBoard, selectPosts } from '../collab/posts'
import { PAGE_PROBE } from '../events/paging'
import { readBody, readId, readQuery } from '../http/input'
import { cutPage, olderThan } from '../http/paging'
import { countAttempt } from '../http/rate-limit'
import { refusal } from '../http/refusal'
import { membersOnly } from '../middleware/members'
import type { Services } from '../services'

export function collabRouter(services: Services) {
  const { db, now } = services
  const signedIn = membersOnly(services)
  const newPost = postInput(now)
  const readerOf = ({ id }: { id: string }) => ({ userId: id, today: dayOf(now()) })

  return new Hono()
    .get('/', signedIn, async (c) => {
      const reader = readerOf(c.var.member)
      const { type, role, province, mine, cursor } = readQuery(c, boardQuery)
      const matching = and(
        isOnBoard(reader.today),
        type ? eq(collabPosts.type, type) : undefined,
        role ? eq(collabPosts.role, role) : undefined,
        province ? eq(collabPosts.province, province) : undefined,
        mine ? eq(collabPosts.authorId, reader.userId) : undefined,
        olderThan(cursor, collabPosts.createdAt, collabPosts.id),
      )
      const rows = await selectPosts(db, reader, matching)
        .orderBy(desc(collabPosts.createdAt), desc(collabPosts.id))
        .limit(PAGE_PROBE)
      const { page, nextCursor } = cutPage(rows, ({ createdAt }) => createdAt)
      return c.json({ posts: page, nextCursor } satisfies BoardPage)
    })

    .post('/', signedIn, async (c) => {
      const input = await readBody(c, newPost)
      const reader = readerOf(c.var.member)
      if (!(await countAttempt(services, `post ${reader.userId}`, LIMITS.postsPerMinute)))
        throw refusal(429, 'rate')
      const id = crypto.randomUUID()
      await db
        .insert(collabPosts)
        .values({ ...input, id, authorId: reader.userId, createdAt: now() })
      return c.json(await findPost(db, reader, id), 201)
    })

    .get('/:id', signedIn, async (c) =>
      c.json(await findPost(db, readerOf(c.var.member), readId(c))),
    )

    .post('/:id/close', signedIn, async (c) => {
      const post = await findPost(db, readerOf(c.var.member), readId(c))
      if (post.authorId !== c.var.member.id) throw refusal(403, 'forbidden')
      await db
        .update(collabPosts)
        .set({ status: 'closed' })
        .where(and(eq(collabPosts.id, post.id), eq(collabPosts.status, 'open')))
      return c.json({ ...post, status: 'closed' })
    })

    .post('/:id/contact', signedIn, async (c) => {
      const userId = c.var.member.id
      const post = await findPost(db, readerOf(c.var.member), readId(c))
      if (post.authorId === userId) throw refusal(409, 'own_content')
      if (post.status !== 'open') throw refusal(409, 'post_closed')
      return c.json(await findConversation(db, userId, await answerPost(db, userId, post)))
    })
}
