import { beer, fish, grapes, stalls, table } from './festival-fare'
import { bunting, fireworks, hills, lanterns, peaks, wheel, winter } from './festival-scenes'
import type { Motif } from './shapes'

/** A title that names one of these gets its picture. */
export const FESTIVAL_SUBJECTS: [RegExp, Motif][] = [
  [/natal|befana|epifania|presep|neve|invern|avvento|christmas/, winter],
  [/\bvin[oi]\b|\buva\b|vendemmi|cantin|calici|wine/, grapes],
  [/birr|beer|bier/, beer],
  [/pesc[ei]|\blago\b|\bmare\b|sard[ei]|trot[ae]|alborell|cozz/, fish],
  [/mercat|market|antiquar|bancarell/, stalls],
  [/alp[ie]|mont[aei]|cammin|rifugio|trail|corsa|marcia/, peaks],
  [/sagra|cena|pranzo|food|sapor|gust|polent|spied|grigli|pizz|gastronom/, table],
  [/patron|capodanno|fuochi|pirotecn/, fireworks],
  [/fiera|carneval|giostr|palio/, wheel],
  [/nott[ei]|\bsera|stelle|music|concert|\bball/, lanterns],
]

export const FESTIVAL_MOTIFS: [Motif, ...Motif[]] = [bunting, hills, lanterns, fireworks, wheel]
