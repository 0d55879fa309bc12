import { OperatorError } from '@nearby/db'
import { Command } from 'commander'
import { assignCommand } from './commands/assign'
import { importCommand } from './commands/import'
import { serveCommand } from './commands/serve'

const program = new Command('nearby')
  .description('Nearby Events Finder: the server, its web app and the tasks of its operator.')
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(assignCommand)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  console.error(`nearby: ${error.message}`)
  process.exit(1)
}
