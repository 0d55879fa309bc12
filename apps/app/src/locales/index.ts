import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { spokenLanguages } from '@/device/languages'
import { account } from './account'
import { business } from './business'
import { card } from './card'
import { chat } from './chat'
import { collab } from './collab'
import { common } from './common'
import { errors } from './errors'
import { event } from './event'
import { favourites } from './favourites'
import { home } from './home'
import { map } from './map'
import { moderation } from './moderation'
import { ownEvents } from './own-events'
import { search } from './search'
import { statistics } from './statistics'
import { venue } from './venue'

export type Language = 'en' | 'it'

const translation = (language: Language) => ({
  account: account[language],
  business: business[language],
  card: card[language],
  chat: chat[language],
  collab: collab[language],
  common: common[language],
  errors: errors[language],
  favourites: favourites[language],
  home: home[language],
  moderation: moderation[language],
  map: map[language],
  event: event[language],
  ownEvents: ownEvents[language],
  search: search[language],
  statistics: statistics[language],
  venue: venue[language],
})

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof translation> }
  }
}

/** The first of the device's languages that the app speaks. */
export const LANGUAGE: Language =
  spokenLanguages().find((code) => code === 'en' || code === 'it') ?? 'en'

export function startTranslations(): void {
  if (i18next.isInitialized) return
  void i18next.use(initReactI18next).init({
    lng: LANGUAGE,
    resources: { [LANGUAGE]: { translation: translation(LANGUAGE) } },
    initAsync: false,
    // There is one namespace, and looking for another in each key slows every lookup.
    nsSeparator: false,
    // React renders every string as text, and users' text is never read as a template.
    interpolation: { escapeValue: false, skipOnVariables: true },
  })
}
