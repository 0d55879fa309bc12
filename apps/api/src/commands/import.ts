import { resolve } from 'node:path'
import { Command } from 'commander'
import { runTask } from './operator-task'

const COLUMNS_HELP = `
Columns (* required; times are Italian unless they carry an offset):
  id, title*, category*, venue_type, start*, end*, organiser, address, city*,
  province, lat, lng, price_min, price_max, ticket_url, description

Good rows are published. Each bad row is listed with its line, and the exit status is then 1.
Importing a file again updates its events.`

export const importCommand = new Command('import')
  .description('publish the events of a CSV file')
  .argument('<file>', 'a UTF-8 CSV file, separated by commas or semicolons')
  .option('--dry-run', 'check the file and say what would change, saving nothing')
  .addHelpText('after', COLUMNS_HELP)
  .action(async (file: string, options: { dryRun?: boolean }) => {
    const { importFile } = await import('../import/import-file')
    await runTask(importFile, { path: resolve(file), dryRun: options.dryRun ?? false })
  })
