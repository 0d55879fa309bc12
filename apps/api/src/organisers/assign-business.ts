import { OperatorError } from '@nearby/db'
import { businesses, users } from '@nearby/db/schema'
import { idField } from '@nearby/domain/contracts/fields'
import { eq } from 'drizzle-orm'
import { accountByEmail } from '../accounts/by-email'
import type { TaskContext } from '../commands/operator-task'

type Assignment = { businessId: string; email: string }

/** Hands a business, with its events and statistics, to a member. */
export async function assignBusiness(
  { db, print }: TaskContext,
  { businessId, email }: Assignment,
): Promise<number> {
  const member = await accountByEmail(db, email)
  const address = member.email

  // The address of the venue's page, /v/{id}, is what an owner would send.
  const id = idField.safeParse(businessId.trim().split('/').at(-1)).data
  const [business] = id
    ? await db
        .select({
          id: businesses.id,
          name: businesses.name,
          city: businesses.city,
          owner: users.email,
        })
        .from(businesses)
        .leftJoin(users, eq(users.id, businesses.ownerId))
        .where(eq(businesses.id, id))
    : []
  if (!business)
    throw new OperatorError(`No business has the id ${businessId}. Its page is /v/{id}.`)

  await db.update(businesses).set({ ownerId: member.id }).where(eq(businesses.id, business.id))
  const formerly =
    business.owner && business.owner !== address ? `, no longer to ${business.owner}` : ''
  print(`${business.name} (${business.city}) now belongs to ${address}${formerly}.`)
  return 0
}
