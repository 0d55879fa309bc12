import { OperatorError, storageFaultOf } from '@nearby/db'
import { Command } from 'commander'
import { version } from '../../../package.json'
import { assignCommand } from './commands/assign'
import { backupCommand, restoreCommand } from './commands/backup'
import { demoCommand } from './commands/demo'
import { importCommand } from './commands/import'
import { moderatorCommand } from './commands/moderator'
import { resetLinkCommand } from './commands/reset-link'
import { serveCommand } from './commands/serve'
import { SETTINGS_HELP } from './settings'

const STORAGE_FAULTS = {
  storage_full: 'The disk is full. Make room and run the command again.',
  database_unavailable: 'The database stopped answering. Run the command again once it is back.',
}

const program = new Command('nearby')
  .description('Nearby Events Finder: the server, its web app and the tasks of its operator.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(importCommand)
  .addCommand(resetLinkCommand)
  .addCommand(assignCommand)
  .addCommand(moderatorCommand)

try {
  await program.parseAsync()
} catch (error) {
  const fault = storageFaultOf(error)
  const message = error instanceof OperatorError ? error.message : fault && STORAGE_FAULTS[fault]
  if (!message) throw error
  console.error(`nearby: ${message}`)
  process.exit(1)
}
