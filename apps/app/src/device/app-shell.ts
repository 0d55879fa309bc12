// On phones all the code is in the app. The web twin loads and keeps it.

export const loadLaterCode = async (): Promise<void> => {}

export const keepShellOffline = (): void => {}

/** Recovers from a screen that failed to load or to render. */
export const recoverScreen = (renderAgain: () => void): void => renderAgain()

export const declareLanguage = (_language: string): void => {}
