import { OperatorError } from '@nearby/db'
import { Command } from 'commander'
import { type OperatorTask, runTask } from './operator-task'

export const resetLinkTask: OperatorTask<{ email: string }> = {
  name: 'reset-link',
  async run({ db, settings, print, warn }, { email }) {
    const { createAuth } = await import('../accounts/auth')
    const { issueResetLink } = await import('../accounts/reset-links')
    const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`
    const keeper = { db, auth: await createAuth(db, settings) }
    const link = await issueResetLink(keeper, email.trim().toLowerCase(), origin)
    if (!link) throw new OperatorError(`No account has the e-mail ${email}.`)
    if (!settings.PUBLIC_URL)
      warn('PUBLIC_URL is not set, so this link opens only on this machine.')
    print(link)
    return 0
  },
}

export const resetLinkCommand = new Command('reset-link')
  .description('print a link that sets a new password; it works once, within an hour')
  .argument('<email>', "the account's e-mail")
  .action((email: string) => runTask(resetLinkTask, { email }))
