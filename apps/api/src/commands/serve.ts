import { openDatabase } from '@nearby/db'
import { Command } from 'commander'
import { readSettings, SETTINGS_HELP, storageOf } from '../settings'
import { serveUntilStopped } from './serve-until-stopped'

export const serveCommand = new Command('serve')
  .description('run the server: the API and the web app on one port')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => {
    const settings = readSettings(process.env)
    await serveUntilStopped(await openDatabase(storageOf(settings)), settings)
  })
