import { foldName } from '@nearby/domain/fold'

/** Each column, with the other names that a header may give it. */
const OTHER_NAMES = {
  id: [],
  title: ['titolo'],
  category: ['categoria'],
  venue_type: [],
  start: ['startAt', 'inizio'],
  end: ['endAt', 'fine'],
  organiser: ['organizer', 'organizzatore'],
  address: ['indirizzo'],
  city: ['town', 'comune', 'città'],
  province: ['provincia'],
  lat: ['latitude', 'latitudine'],
  lng: ['lon', 'longitude', 'longitudine'],
  price_min: ['price', 'prezzo', 'prezzo min'],
  price_max: ['prezzo max'],
  ticket_url: ['biglietti'],
  description: ['descrizione'],
}

export type ColumnName = keyof typeof OTHER_NAMES
export type Cells = Record<ColumnName, string>

export const COLUMNS = Object.keys(OTHER_NAMES) as ColumnName[]
export const REQUIRED_COLUMNS: ColumnName[] = ['title', 'category', 'start', 'end', 'city']

const keyOf = (heading: string) => foldName(heading).replaceAll(' ', '')

const byKey = new Map(
  COLUMNS.flatMap((column) =>
    [column, ...OTHER_NAMES[column]].map((name) => [keyOf(name), column]),
  ),
)

export const columnNamed = (heading: string): ColumnName | undefined => byKey.get(keyOf(heading))
