// Composes the poster of an event that has none, from its id, category and title.
import type { EventSummary } from '@nearby/domain/contracts/event'
import { foldName } from '@nearby/domain/fold'
import { readable } from '@nearby/domain/readable'
import { ART_INKS, type ArtInks } from '@/styles/art-inks'
import { FESTIVAL_MOTIFS, FESTIVAL_SUBJECTS } from './festival-motifs'
import { NIGHTLIFE_MOTIFS, NIGHTLIFE_SUBJECTS } from './nightlife-motifs'
import type { Dice, Layer } from './shapes'

export type ArtSubject = Pick<EventSummary, 'id' | 'category' | 'title'>
export type Art = { inks: ArtInks; layers: Layer[]; word: string }

const MOTIFS = {
  festival: { subjects: FESTIVAL_SUBJECTS, others: FESTIVAL_MOTIFS },
  nightlife: { subjects: NIGHTLIFE_SUBJECTS, others: NIGHTLIFE_MOTIFS },
}

function diceFor(id: string): Dice {
  let state = 0
  for (const character of id) state = Math.imul(state ^ character.charCodeAt(0), 0x2c1b3c6d)
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return min + (state / 2 ** 32) * (max - min)
  }
}

const pick = <T>(dice: Dice, items: readonly [T, ...T[]]): T =>
  items[Math.floor(dice(0, items.length))] ?? items[0]

const LONGEST_WORD = 14
const FILLER =
  /^(?:de[gl]l?[aeio]?|all[aeo]?|[dn][ae]ll[aeo]?|sull[aeo]|sotto|quest[aeio]|sant[aio]?|edizione|annuale|with)$/i
const COMMONPLACE = /^(?:fest[ae]|festival|sagra|fiera|serata|notte|night|party|gruppo|grande?)$/i

/** The word that tells this event from others: `PIADINA` for `Sagra della Piadina`. */
export function keyWord(title: string): string {
  const words = (readable(title).match(/(?:\bSan(?:ta? |t'| ))?\p{L}{3,}/gu) ?? []).filter(
    (word) => word.length <= LONGEST_WORD && !FILLER.test(word),
  )
  return (
    words.find((word) => word.length > 3 && !COMMONPLACE.test(word)) ??
    words[0] ??
    ''
  ).toUpperCase()
}

export function composeArt({ id, category, title }: ArtSubject, reach: number): Art {
  const dice = diceFor(id)
  const { subjects, others } = MOTIFS[category]
  const folded = foldName(title)
  const motif = subjects.find(([names]) => names.test(folded))?.[1] ?? pick(dice, others)
  return {
    inks: pick(dice, ART_INKS[category]),
    layers: motif({ dice, reach }),
    word: keyWord(title),
  }
}
