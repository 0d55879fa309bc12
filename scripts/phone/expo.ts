import { join } from 'node:path'

export const ROOT = join(import.meta.dir, '../..')
export const APP = join(ROOT, 'apps/app')

/** Runs Expo's command line offline under Node, and throws with its output if it fails. */
export async function expo(folder: string, args: string[], settings: Record<string, string>) {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }
  // A developer's own apps/app/.env must not change what is checked.
  const env = {
    ...process.env,
    ...offline,
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'production',
    ...settings,
  }
  const { exitCode, stdout, stderr } =
    await Bun.$`node ${Bun.resolveSync('expo/bin/cli', APP)} ${args}`
      .cwd(folder)
      .env(env)
      .quiet()
      .nothrow()
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`)
}
