import { Argument, Command } from 'commander'
import type { Appointment } from '../moderation/appoint'
import { type OperatorTask, runTask } from './operator-task'

export const moderatorTask: OperatorTask<Appointment> = {
  name: 'moderator',
  run: async (context, appointment) =>
    (await import('../moderation/appoint')).appoint(context, appointment),
}

export const moderatorCommand = new Command('moderator')
  .description('let a member review reports, or stop them')
  .addArgument(new Argument('<action>', 'what to do').choices(['add', 'remove']))
  .argument('<email>', "the e-mail of the member's account")
  .action((action: string, email: string) =>
    runTask(moderatorTask, { email, moderator: action === 'add' }),
  )
