import { type Db, visitDatabase } from '@nearby/db'
import { readSettings, type Settings, storageOf } from '../settings'

export type TaskContext = {
  db: Db
  settings: Settings
  now(): Date
  /** The task's result, for standard output. */
  print(line: string): void
  /** Progress and faults, for standard error. */
  warn(line: string): void
}

/** Returns the exit status. Commands import theirs when run, so that a server never loads it. */
export type OperatorTask<Input> = (context: TaskContext, input: Input) => Promise<number>

export async function runTask<Input>(task: OperatorTask<Input>, input: Input): Promise<void> {
  const settings = readSettings(process.env)
  const { db, close } = await visitDatabase(storageOf(settings))
  try {
    const context = { db, settings, now: () => new Date(), print: console.log, warn: console.error }
    process.exitCode = await task(context, input)
  } finally {
    await close()
  }
}
