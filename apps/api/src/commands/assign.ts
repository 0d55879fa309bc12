import { Command } from 'commander'
import { runTask } from './operator-task'

export const assignCommand = new Command('assign')
  .description('hand a business, such as an imported one, to its owner')
  .argument('<business-id>', "the id in the address of the business's page, /v/{id}")
  .argument('<email>', "the e-mail of the owner's account")
  .action(async (businessId: string, email: string) => {
    const { assignBusiness } = await import('../organisers/assign-business')
    await runTask(assignBusiness, { businessId, email })
  })
