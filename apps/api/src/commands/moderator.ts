import { Argument, Command } from 'commander'
import { runTask } from './operator-task'

export const moderatorCommand = new Command('moderator')
  .description('let a member review reports, or stop them')
  .addArgument(new Argument('<action>', 'what to do').choices(['add', 'remove']))
  .argument('<email>', "the e-mail of the member's account")
  .action(async (action: string, email: string) => {
    const { appoint } = await import('../moderation/appoint')
    await runTask(appoint, { email, moderator: action === 'add' })
  })
