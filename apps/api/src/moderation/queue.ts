import type { Db } from '@nearby/db'
import { businesses, collabPosts, events, messages, reports, users } from '@nearby/db/schema'
import type { ReviewQueue } from '@nearby/domain/contracts/moderation'
import { LIMITS } from '@nearby/domain/limits'
import type { ReportTarget } from '@nearby/domain/vocabulary'
import { eq, sql } from 'drizzle-orm'
import { userName } from '../chat/history'
import { isoInstant } from '../events/columns'
import { isOpenReport } from './targets'

/** The items with open reports: the most reported first, and of those the longest waiting. */
export async function readQueue(db: Db): Promise<ReviewQueue> {
  const open = db
    .select({
      messageId: reports.messageId,
      postId: reports.postId,
      eventId: reports.eventId,
      reporters: sql<number>`count(*)::int`.as('reporters'),
      reasons: sql<string[]>`to_json((array_agg(distinct ${reports.reason}))[:10])`.as('reasons'),
      since: sql`min(${reports.createdAt})`.as('since'),
      total: sql<number>`(count(*) over ())::int`.as('total'),
    })
    .from(reports)
    .where(isOpenReport)
    .groupBy(reports.messageId, reports.postId, reports.eventId)
    .orderBy(sql`reporters desc, since`)
    .limit(LIMITS.pageSize)
    .as('open')

  const rows = await db
    .select({
      total: open.total,
      targetType: sql<ReportTarget>`case when ${open.messageId} is not null then 'message' when ${open.postId} is not null then 'post' else 'event' end`,
      targetId: sql<string>`coalesce(${open.messageId}, ${open.postId}, ${open.eventId})`,
      title: events.title,
      text: sql<string>`coalesce(${messages.text}, ${collabPosts.text}, ${events.description})`,
      authorId: users.id,
      authorName: sql<string>`coalesce(${businesses.name}, ${userName})`,
      authorSuspended: sql<boolean>`${users.suspendedAt} is not null`,
      hidden: sql<boolean>`${messages.hidden} is true`,
      reports: open.reporters,
      reasons: open.reasons,
      firstReportedAt: isoInstant(open.since),
    })
    .from(open)
    .leftJoin(messages, eq(messages.id, open.messageId))
    .leftJoin(collabPosts, eq(collabPosts.id, open.postId))
    .leftJoin(events, eq(events.id, sql`coalesce(${open.eventId}, ${messages.eventId})`))
    .leftJoin(
      businesses,
      sql`${businesses.id} = ${events.businessId} and ${open.eventId} is not null`,
    )
    .leftJoin(
      users,
      eq(
        users.id,
        sql`coalesce(${messages.authorId}, ${collabPosts.authorId}, ${businesses.ownerId})`,
      ),
    )
    .orderBy(sql`${open.reporters} desc, ${open.since}`)
  return { items: rows.map(({ total, ...item }) => item), total: rows[0]?.total ?? 0 }
}
