import { getLocales } from 'expo-localization'

/** The user's languages, most wanted first, as `it` or `en`. */
export const spokenLanguages = (): (string | null)[] =>
  getLocales().map(({ languageCode }) => languageCode)
