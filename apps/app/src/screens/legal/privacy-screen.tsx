import { t } from 'i18next'
import { type LegalText, Policy } from './policy'

const PRIVACY: LegalText = {
  en: [
    [
      'Your position',
      'Your position is never sent or saved. Your device works out the distances and the province by itself.',
    ],
    [
      'What leaves your device',
      'The server receives the province, the day, your searches, and which events and posters you load. Like any server it sees your network address, which it does not log; a scrambled form of it limits repeated sign-ups and other abuse. Where the map shows Mapbox’s streets, Mapbox receives the area that you view. Tickets, websites and Navigate open other services, with rules of their own.',
    ],
    [
      'What an account stores',
      'Your e-mail, display name, a hash of your password, your reminder setting, your favourites, and when you accepted the terms. Also what you add: messages, posts, reports, blocks, businesses, events and pictures. Others see your display name, never your account’s e-mail or your favourites. Private conversations are stored on the server without end-to-end encryption, and moderators read reported messages.',
    ],
    [
      'Statistics',
      'Organisers see daily counts of views and taps. The counts hold no user, device or position. There is no advertising and no tracking.',
    ],
    [
      'What stays on your device',
      'Your sign-in, your settings, the last province, the last lists and your favourites for use offline, your reminders, text that you have not sent yet, and the events that you opened today, so that each counts once. A phone’s browser also keeps one cookie for an event that you opened, so that reloading it does not lead to the app store. Signing out removes the sign-in, favourites, reminders and unsent text.',
    ],
    [
      'Deleting your account',
      'Account → Delete account, in the app or on the web, at once deletes your profile, favourites, posts, businesses, their events and your pictures. Your messages stay, from “Deleted user”. Backups made earlier keep your data until whoever runs this server discards them. Ask them for a copy of your data; you may also complain to the Garante per la protezione dei dati personali.',
    ],
  ],
  it: [
    [
      'La tua posizione',
      'La tua posizione non viene mai inviata né salvata. Distanze e provincia sono calcolate dal tuo dispositivo.',
    ],
    [
      'Cosa esce dal dispositivo',
      'Il server riceve la provincia, il giorno, le tue ricerche e quali eventi e locandine carichi. Come ogni server vede il tuo indirizzo di rete, ma non lo registra; una sua forma irriconoscibile serve a limitare registrazioni ripetute e altri abusi. Se la mappa mostra le strade di Mapbox, Mapbox riceve l’area che guardi. Biglietti, siti e navigazione aprono altri servizi, con regole proprie.',
    ],
    [
      'Cosa conserva un account',
      'E-mail, nome visibile, un hash della password, l’anticipo dei promemoria, i preferiti e quando hai accettato i termini. Inoltre ciò che aggiungi: messaggi, annunci, segnalazioni, blocchi, attività, eventi e immagini. Gli altri vedono il tuo nome, mai l’e-mail dell’account né i preferiti. Le conversazioni private sono conservate sul server senza crittografia end-to-end, e i moderatori leggono i messaggi segnalati.',
    ],
    [
      'Statistiche',
      'Gli organizzatori vedono i totali giornalieri di visualizzazioni e tocchi, senza utente, dispositivo o posizione. Non ci sono pubblicità né tracciamento.',
    ],
    [
      'Cosa resta sul dispositivo',
      'L’accesso, le impostazioni, l’ultima provincia, gli ultimi elenchi e i preferiti per l’uso offline, i promemoria, i testi non ancora inviati e gli eventi aperti oggi, per contarli una volta sola. Il browser del telefono tiene anche un cookie per ogni evento aperto, perché ricaricarlo non porti allo store. Uscendo rimuovi accesso, preferiti, promemoria e testi non inviati.',
    ],
    [
      'Eliminare l’account',
      'Account → Elimina account, nell’app o sul web, cancella subito profilo, preferiti, annunci, attività con i loro eventi e immagini. I messaggi restano, da “Utente eliminato”. I backup precedenti conservano i tuoi dati finché chi gestisce il server non li elimina. Puoi chiedergli una copia dei tuoi dati, e presentare reclamo al Garante per la protezione dei dati personali.',
    ],
  ],
}

export default function PrivacyScreen() {
  return <Policy title={t('account.privacy')} text={PRIVACY} />
}
