import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** CHROME_PATH, or else a Chromium on the PATH. */
export const findBrowser = () =>
  process.env.CHROME_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) =>
      (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
    )
    .find(existsSync)
