import { Command } from 'commander'
import { runTask } from './operator-task'

export const resetLinkCommand = new Command('reset-link')
  .description('print a link that sets a new password; it works once, within an hour')
  .argument('<email>', "the account's e-mail")
  .action(async (email: string) => {
    const { printResetLink } = await import('../accounts/print-reset-link')
    await runTask(printResetLink, email)
  })
