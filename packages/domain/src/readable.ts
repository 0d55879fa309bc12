// Public registers file titles and addresses in capitals. These rules show them as people write.
import { foldName } from './fold'

const wordSet = (words: string) => new Set(words.split(' '))

const SMALL_WORDS = wordSet(
  'a ad agli ai al all alla alle allo and col con d da dagli dai dal dall dalla dalle de degli dei ' +
    'del dell della delle dello di e ed fra gli i il in l la le lo negli nei nel nell nella nelle o ' +
    'of per su sui sul sull sulla sulle the tra un una uno',
)
const ACRONYMS = wordSet('AIDO ANA ANPI ARCI ASD AVIS CAI CRI CSI US USA VIP')
const ROMAN_NUMERAL = /^(?=[IVXL]{2})(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})$/
const NO_VOWEL = /^[B-DF-HJ-NP-TV-XZ]+$/
const GRAVE = '\u0300'

const isShouted = (text: string) =>
  (text.match(/\p{Lu}/gu)?.length ?? 0) > 4 * (text.match(/\p{Ll}/gu)?.length ?? 0) + 3

function recase(word: string, before: string, after: string): string {
  const lower = word.toLowerCase()
  const opensPhrase = /(?:^|[-–:("“«!?]|(?:^|\s)')\s*$/.test(before)
  const isInitialOrOrdinal = word.length === 1 && /^[.°^ª]/.test(after)
  if (isInitialOrOrdinal || /\d$/.test(before) || ACRONYMS.has(word) || ROMAN_NUMERAL.test(word))
    return word
  // The English possessive, as in "Mario's".
  if (lower === 's' && /\p{L}['’]$/u.test(before)) return lower
  if (SMALL_WORDS.has(lower) && !opensPhrase) return lower
  return NO_VOWEL.test(word) ? word : word.charAt(0).toUpperCase() + lower.slice(1)
}

/** `FESTA DELLA SOLIDARIETA'` becomes `Festa della Solidarietà`. Mixed case is left as typed. */
export function readable(typed: string): string {
  const text = typed.replace(/\s+/g, ' ').trim()
  if (!isShouted(text)) return text
  const hasQuotedPhrase = /(?:^|\s)'\p{L}/u.test(text)
  const accented = hasQuotedPhrase
    ? text
    : text.replace(/(\p{L}{2}[AEIOU])['’](?!\p{L})/gu, `$1${GRAVE}`).normalize('NFC')
  return accented.replace(/\p{L}+/gu, (word, at: number) =>
    recase(word, accented.slice(0, at), accented.slice(at + word.length)),
  )
}

/** Without the postcode, the "no number" mark and the doubled `VIA VIA` that forms produce. */
export const readableAddress = (address: string): string =>
  readable(
    address
      .replace(/\b(?:\d{5}|s\.?n\.?c\b\.?)/gi, '')
      .replace(/^(\S+)\s+(?=\1\s)/i, '')
      .replace(/[\s,-]+$/, ''),
  )

/** Who or where, to stand before the town. Empty where the town is all that is known. */
export function venueName({
  businessName,
  address,
  city,
}: {
  businessName: string
  address: string
  city: string
}): string {
  const name =
    foldName(businessName) === foldName(city) ? readableAddress(address) : readable(businessName)
  return foldName(name) === foldName(city) ? '' : name
}
