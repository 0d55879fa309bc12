import { strings } from './strings'

export const venue = strings(
  {
    phone: 'Phone',
    email: 'E-mail',
    website: 'Website',
    social: 'Social profile',
    openWebsite: 'Open the website of {{name}}',
    upcoming: 'Upcoming events',
    noEvents: 'Nothing is planned yet.',
    gone: 'This venue is no longer available',
    unopened: 'No app on this device can open it',
  },
  {
    phone: 'Telefono',
    email: 'E-mail',
    website: 'Sito web',
    social: 'Profilo social',
    openWebsite: 'Apri il sito di {{name}}',
    upcoming: 'Prossimi eventi',
    noEvents: 'Ancora nulla in programma.',
    gone: 'Questa pagina non è più disponibile',
    unopened: 'Nessuna app su questo dispositivo può aprirlo',
  },
)
