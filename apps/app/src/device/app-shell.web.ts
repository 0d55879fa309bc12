let laterCode: Promise<void> | undefined

/** Loads the code that the screens after Home share. The build names its file in the page. */
export function loadLaterCode(): Promise<void> {
  laterCode ??= new Promise((resolve, reject) => {
    const src = document.querySelector('meta[name=later-code]')?.getAttribute('content')
    if (!src) return resolve()
    const onerror = () => {
      laterCode = undefined
      reject(new Error(`Could not load ${src}`))
    }
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: () => resolve(), onerror }),
    )
  })
  return laterCode
}

/** Leaves a slow link to the first cards and their posters. */
const AFTER_FIRST_CARDS_MS = 2000

/** Stores the app's files, which also makes every later screen open without a download. */
export function keepShellOffline(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  const register = () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
  setTimeout(register, AFTER_FIRST_CARDS_MS)
}

/** A new release removes the old one's files, so only a reload is sure to help. */
export const recoverScreen = (_renderAgain: () => void): void => window.location.reload()

export function declareLanguage(language: string): void {
  document.documentElement.lang = language
}
