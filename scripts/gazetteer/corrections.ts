// What the sources lack or have wrong.

/** GeoNames is 1–6 km off the centre of these towns. The points are model-labelled. */
export const BETTER_CENTRES: Record<string, [lat: number, lng: number]> = {
  Roma: [41.893, 12.483],
  Napoli: [40.84, 14.251],
  Firenze: [43.77, 11.256],
  Catania: [37.502, 15.087],
  Cagliari: [39.216, 9.113],
  Salerno: [40.678, 14.757],
  Ancona: [43.617, 13.517],
  Catanzaro: [38.906, 16.594],
  "Quartu Sant'Elena": [39.241, 9.184],
  Siracusa: [37.065, 15.29],
  Trapani: [38.017, 12.514],
  Livorno: [43.551, 10.309],
  Bolzano: [46.498, 11.354],
  Gela: [37.066, 14.25],
  Scafati: [40.75, 14.528],
}

const RIMINI = { province: 'RN', provinceName: 'Rimini' }
export const MOVED_TOWNS: Record<string, typeof RIMINI> = {
  Montecopiolo: RIMINI,
  Sassofeltrio: RIMINI,
}

export const SHORT_NAMES: Record<string, string[]> = {
  'Reggio di Calabria': ['Reggio Calabria'],
  "Reggio nell'Emilia": ['Reggio Emilia'],
}

/** Provinces that are not named after their capital: the name to show, and the capital. */
export const NAMED_PROVINCES: Record<string, [name: string, capital: string]> = {
  AO: ["Valle d'Aosta", 'Aosta'],
  BT: ['Barletta-Andria-Trani', 'Barletta'],
  BZ: ['Bolzano', 'Bolzano'],
  FC: ['Forlì-Cesena', 'Forlì'],
  MB: ['Monza e Brianza', 'Monza'],
  MS: ['Massa-Carrara', 'Massa'],
  PU: ['Pesaro e Urbino', 'Pesaro'],
  RC: ['Reggio Calabria', 'Reggio di Calabria'],
  RE: ['Reggio Emilia', "Reggio nell'Emilia"],
  SU: ['Sud Sardegna', 'Carbonia'],
  VB: ['Verbano-Cusio-Ossola', 'Verbania'],
}

/** Islands too small for GeoNames' list. The points are model-labelled. */
export const SMALL_ISLANDS = [
  { name: 'Alicudi', town: 'Lipari', lat: 38.536, lng: 14.361 },
  { name: 'Filicudi', town: 'Lipari', lat: 38.562, lng: 14.583 },
  { name: 'Panarea', town: 'Lipari', lat: 38.637, lng: 15.077 },
  { name: 'Linosa', town: 'Lampedusa e Linosa', lat: 35.858, lng: 12.862 },
  { name: 'Gorgona', town: 'Livorno', lat: 43.429, lng: 9.904 },
  { name: 'Montecristo', town: 'Portoferraio', lat: 42.334, lng: 10.295 },
  { name: 'Giannutri', town: 'Isola del Giglio', lat: 42.254, lng: 11.103 },
  { name: 'Asinara', town: 'Porto Torres', lat: 41.08, lng: 8.336 },
]
