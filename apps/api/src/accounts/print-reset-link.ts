import type { TaskContext } from '../commands/operator-task'
import { createAuth } from './auth'
import { accountByEmail } from './by-email'
import { issueResetLink } from './reset-links'

export async function printResetLink({ db, settings, print, warn }: TaskContext, email: string) {
  const { id } = await accountByEmail(db, email)
  const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`
  if (!settings.PUBLIC_URL) warn('PUBLIC_URL is not set, so this link opens only on this machine.')
  print(await issueResetLink({ db, auth: await createAuth(db, settings) }, id, origin))
  return 0
}
