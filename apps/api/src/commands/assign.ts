import { Command } from 'commander'
import type { Assignment } from '../organisers/assign-business'
import { type OperatorTask, runTask } from './operator-task'

export const assignTask: OperatorTask<Assignment> = {
  name: 'assign',
  run: async (context, assignment) =>
    (await import('../organisers/assign-business')).assignBusiness(context, assignment),
}

export const assignCommand = new Command('assign')
  .description('hand a business, such as an imported one, to its owner')
  .argument('<business-id>', "the id in the address of the business's page, /v/{id}")
  .argument('<email>', "the e-mail of the owner's account")
  .action((businessId: string, email: string) => runTask(assignTask, { businessId, email }))
