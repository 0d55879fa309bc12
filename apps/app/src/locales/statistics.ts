import { strings } from './strings'

export const statistics = strings(
  {
    title: 'Statistics',
    period: 'Period',
    days: '{{days}} days',
    today: 'Today',
    peak: 'Best day {{peak}}',
    total: '{{name}}: {{total}} in all',
    note: 'A view counts once a day for each device. Nothing is recorded about who looked, or from where.',
    kind: {
      view: 'Views',
      profile_open: 'Profile opens',
      map_click: 'Map clicks',
      ticket_click: 'Ticket clicks',
    },
  },
  {
    title: 'Statistiche',
    period: 'Periodo',
    days: '{{days}} giorni',
    today: 'Oggi',
    peak: 'Picco {{peak}}',
    total: '{{name}}: {{total}} in totale',
    note: 'Una visualizzazione conta una volta al giorno per dispositivo. Non si registra chi ha guardato, né da dove.',
    kind: {
      view: 'Visualizzazioni',
      profile_open: 'Aperture del profilo',
      map_click: 'Clic sulla mappa',
      ticket_click: 'Clic sui biglietti',
    },
  },
)
