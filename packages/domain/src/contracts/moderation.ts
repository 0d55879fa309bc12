import { z } from 'zod'
import { LIMITS } from '../limits'
import { REPORT_TARGETS, type ReportTarget } from '../vocabulary'
import { idField, oneOf, requiredText } from './fields'

const target = z.object({
  targetType: oneOf(REPORT_TARGETS),
  targetId: idField.toLowerCase(),
})

export type Target = z.output<typeof target>

export const reportInput = target.extend({ reason: requiredText(LIMITS.reasonLength) })

export const decisionInput = target.extend({ action: oneOf(['hide', 'dismiss']) })

export type Decision = z.output<typeof decisionInput>

/** Everything that members have said about one message, post or event. */
export type ReviewItem = {
  targetType: ReportTarget
  targetId: string
  /** The event's title, for an event or a message in its chat. */
  title: string | null
  text: string
  /** Null for a deleted account and for an imported event. */
  authorId: string | null
  authorName: string
  authorSuspended: boolean
  hidden: boolean
  reports: number
  /** The different reasons given, ten at most. */
  reasons: string[]
  firstReportedAt: string
}

export type ReviewQueue = { items: ReviewItem[]; total: number }

/** Members who are blocked, or suspended. */
export type MemberList = { members: { id: string; displayName: string }[] }
