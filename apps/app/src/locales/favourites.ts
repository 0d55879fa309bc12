import { strings } from './strings'

export const favourites = strings(
  {
    upcoming: 'Upcoming',
    past: 'Past',
    unavailable: 'Unavailable',
    remove: 'Remove {{title}} from favourites',
    removeShort: 'Remove',
    empty: 'No favourites yet',
    emptyText: 'Tap the heart on an event to keep it here and get a reminder.',
    channel: 'Event reminders',
    reminderBody: 'Starts at {{time}} · {{place}}',
    reminderAt: 'Reminder {{day}} · {{time}}',
    off: 'Reminders are off',
    offAskable: 'Allow notifications to hear before an event starts.',
    offBlocked: 'This browser does not allow notifications from this site.',
    turnOn: 'Turn on',
    whileOpen: 'In a browser, reminders show only while this page is open.',
    savedWithoutReminder: 'Saved. Reminders are off until you allow notifications.',
    errors: {
      not_found: 'This event is no longer available',
      too_many_favourites: 'Your favourites are full. Remove some past ones.',
    },
  },
  {
    upcoming: 'In programma',
    past: 'Passati',
    unavailable: 'Non disponibili',
    remove: 'Togli {{title}} dai preferiti',
    removeShort: 'Togli',
    empty: 'Ancora nessun preferito',
    emptyText: 'Tocca il cuore di un evento per tenerlo qui e ricevere un promemoria.',
    channel: 'Promemoria degli eventi',
    reminderBody: 'Inizia alle {{time}} · {{place}}',
    reminderAt: 'Promemoria {{day}} · {{time}}',
    off: 'I promemoria sono disattivati',
    offAskable: "Consenti le notifiche per un avviso prima dell'inizio.",
    offBlocked: 'Questo browser non consente notifiche da questo sito.',
    turnOn: 'Attiva',
    whileOpen: 'Nel browser i promemoria arrivano solo con questa pagina aperta.',
    savedWithoutReminder:
      'Salvato. I promemoria sono disattivati finché non consenti le notifiche.',
    errors: {
      not_found: 'Questo evento non è più disponibile',
      too_many_favourites: 'I preferiti sono pieni. Togline qualcuno passato.',
    },
  },
)
