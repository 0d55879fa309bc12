import { resolve } from 'node:path'
import { Command } from 'commander'
import { restoreBackup } from '../backup/restore-backup'
import { writeBackup } from '../backup/write-backup'
import { type OperatorTask, runTask } from './operator-task'

const backupTask: OperatorTask<string> = async ({ db, print }, path) => {
  print(`Saved ${await writeBackup(db, path)} rows to ${path}.`)
  return 0
}

const restoreTask: OperatorTask<{ path: string; replace: boolean }> = async (
  { db, print },
  { path, replace },
) => {
  await restoreBackup(db, path, { replace })
  print(`Restored ${path}.`)
  return 0
}

export const backupCommand = new Command('backup')
  .description('save everything, images included, to one file')
  .argument('<file>', 'a file that does not exist yet')
  .action((file: string) => runTask(backupTask, resolve(file)))

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database of either kind')
  .argument('<file>', 'a file made by "nearby backup"')
  .option('--replace', 'overwrite everything that the database holds', false)
  .action((file: string, { replace }: { replace: boolean }) =>
    runTask(restoreTask, { path: resolve(file), replace }),
  )
