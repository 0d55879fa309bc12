import type { Db, Signals } from '@nearby/db'
import type { Auth } from './accounts/auth'
import type { Log } from './log'
import type { Settings } from './settings'

/** Everything that routes are handed. Nothing reads the clock or the environment by itself. */
export type Services = {
  db: Db
  signals: Signals
  auth: Auth
  settings: Settings
  log: Log
  now(): Date
}
