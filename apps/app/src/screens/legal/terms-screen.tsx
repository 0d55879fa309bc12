import { t } from 'i18next'
import { type LegalText, Policy } from './policy'

const TERMS: LegalText = {
  en: [
    [
      'The service',
      'Nearby is free. It lists events that venues, organisers and public bodies publish. They answer for their own details and prices, so check with them before you travel. Tickets are sold on their sites, not here.',
    ],
    [
      'Your account',
      'You must be at least 14 to register. Keep your password to yourself. You can delete your account at any time, under Account.',
    ],
    [
      'What you publish',
      'Your text and pictures stay yours. You allow them to be stored and shown in the app and in link previews. Publish only what you have the right to, and only for businesses that you represent.',
    ],
    [
      'What is not allowed',
      'There is no tolerance for harassment, threats, hate, sexual content, spam, scams, posing as someone else, sharing other people’s private details, or anything illegal.',
    ],
    [
      'Reports and moderation',
      'You can report a message, a post or an event, and block a member. Moderators may hide content and suspend accounts that break these terms.',
    ],
    ['Collaborations', 'Any agreement made through the board is between the people who make it.'],
    [
      'Reminders',
      'Reminders depend on your device and may come late or not at all. A change or a cancellation reaches you only once the app has been able to check for it.',
    ],
  ],
  it: [
    [
      'Il servizio',
      'Nearby è gratuita. Elenca eventi pubblicati da locali, organizzatori ed enti pubblici, che rispondono dei propri dati e prezzi: verifica con loro prima di partire. I biglietti si vendono sui loro siti, non qui.',
    ],
    [
      'Il tuo account',
      'Per registrarti devi avere almeno 14 anni. Non condividere la password. Puoi eliminare l’account in ogni momento, da Account.',
    ],
    [
      'Ciò che pubblichi',
      'Testi e immagini restano tuoi. Permetti che siano conservati e mostrati nell’app e nelle anteprime dei link. Pubblica solo ciò di cui hai i diritti, e solo per attività che rappresenti.',
    ],
    [
      'Cosa è vietato',
      'Non sono tollerati molestie, minacce, odio, contenuti sessuali, spam, truffe, false identità, diffusione di dati privati altrui o contenuti illegali.',
    ],
    [
      'Segnalazioni e moderazione',
      'Puoi segnalare un messaggio, un annuncio o un evento, e bloccare un utente. I moderatori possono nascondere i contenuti e sospendere gli account che violano questi termini.',
    ],
    [
      'Collaborazioni',
      'Ogni accordo nato dalla bacheca riguarda solo le persone che lo stringono.',
    ],
    [
      'Promemoria',
      'I promemoria dipendono dal tuo dispositivo e possono tardare o non arrivare. Una modifica o un annullamento ti raggiunge solo quando l’app riesce a controllare.',
    ],
  ],
}

export default function TermsScreen() {
  return <Policy title={t('account.terms')} text={TERMS} />
}
