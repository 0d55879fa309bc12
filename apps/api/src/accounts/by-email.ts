import { type Db, OperatorError } from '@nearby/db'
import { users } from '@nearby/db/schema'
import { eq } from 'drizzle-orm'

export async function findAccount(db: Db, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email))
  return user
}

/** The account that an operator's command names. */
export async function accountByEmail(db: Db, typed: string) {
  const email = typed.trim().toLowerCase()
  const user = await findAccount(db, email)
  if (!user)
    throw new OperatorError(`No account has the e-mail ${email}. They must register first.`)
  return user
}
