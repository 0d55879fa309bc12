import { OperatorError } from '@nearby/db'
import { users } from '@nearby/db/schema'
import { eq } from 'drizzle-orm'
import { accountByEmail } from '../accounts/by-email'
import type { TaskContext } from '../commands/operator-task'

type Appointment = { email: string; moderator: boolean }

export async function appoint({ db, print }: TaskContext, { email, moderator }: Appointment) {
  const user = await accountByEmail(db, email)
  if (moderator && user.suspendedAt)
    throw new OperatorError(`${user.email} is suspended. A moderator must lift that first.`)
  await db.update(users).set({ moderator }).where(eq(users.id, user.id))
  const [unchanged, changed] = moderator ? ['already', 'now'] : ['not', 'no longer']
  print(`${user.email} is ${user.moderator === moderator ? unchanged : changed} a moderator.`)
  return 0
}
