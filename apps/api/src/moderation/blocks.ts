import { blocks } from '@nearby/db/schema'
import { type Column, sql } from 'drizzle-orm'

type User = string | Column

export const hasBlocked = (user: User, other: User) =>
  sql<boolean>`exists (select from ${blocks} where ${blocks.userId} = ${user} and ${blocks.blockedId} = ${other})`

/** Either has blocked the other. */
export const blockBetween = (one: User, other: User) =>
  sql<boolean>`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`
