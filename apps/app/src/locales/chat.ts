import { strings } from './strings'

export const chat = strings(
  {
    title: 'Chat',
    message: 'Message',
    messages: 'Messages',
    send: 'Send',
    you: 'You',
    deletedUser: 'Deleted user',
    options: 'Options for the message from {{name}}',
    older: 'Earlier messages',
    empty: 'No messages yet',
    reconnecting: 'Reconnecting…',
    event: {
      invitation: 'Say hello to the others who are going.',
      readOnly: 'This chat is read-only: the event ended more than 24 hours ago.',
    },
    conversation: {
      invitation: 'Introduce yourself. This conversation is between the two of you.',
      readOnly: 'This conversation is read-only.',
      gone: 'This conversation is not available',
    },
    errors: {
      rate: 'You can send 10 messages a minute. Wait a moment.',
      too_long: 'A message can have 500 characters at most.',
      closed: 'This chat is now read-only.',
    },
  },
  {
    title: 'Chat',
    message: 'Messaggio',
    messages: 'Messaggi',
    send: 'Invia',
    you: 'Tu',
    deletedUser: 'Utente eliminato',
    options: 'Opzioni per il messaggio di {{name}}',
    older: 'Messaggi precedenti',
    empty: 'Ancora nessun messaggio',
    reconnecting: 'Riconnessione…',
    event: {
      invitation: 'Saluta chi ci sarà.',
      readOnly: "Chat in sola lettura: l'evento è finito da più di 24 ore.",
    },
    conversation: {
      invitation: 'Presentati. La conversazione resta tra voi due.',
      readOnly: 'Questa conversazione è in sola lettura.',
      gone: 'Questa conversazione non è disponibile',
    },
    errors: {
      rate: 'Puoi inviare 10 messaggi al minuto. Attendi un momento.',
      too_long: 'Un messaggio può avere al massimo 500 caratteri.',
      closed: 'Ora la chat è in sola lettura.',
    },
  },
)
