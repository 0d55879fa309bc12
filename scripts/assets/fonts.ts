// Cuts the three typefaces down to Latin. Run it with `npm run fonts`.
import { join } from 'node:path'
import subsetFont from 'subset-font'

const APP = join(import.meta.dir, '../../apps/app')

// Android finds a font by its file's name and iOS by its PostScript name, so the two must agree.
const FONTS = {
  'CormorantGaramond-SemiBold': 'cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold',
  'PlusJakartaSans-Regular': 'plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular',
  'PlusJakartaSans-SemiBold': 'plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold',
  'JetBrainsMono-Medium': 'jetbrains-mono/500Medium/JetBrainsMono_500Medium',
}

const span = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index))

// Italian, with the letters of its French, German and Slovene place names.
const CHARACTERS = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}ČčĆćŠšŽžŒœ–—‘’“”…•€`

for (const [name, source] of Object.entries(FONTS)) {
  const font = Buffer.from(
    await Bun.file(Bun.resolveSync(`@expo-google-fonts/${source}.ttf`, APP)).bytes(),
  )
  const options = {
    keepFeatures: ['kern', 'lnum', 'liga'],
    noHinting: true,
    preserveNameIds: [0, 13, 14],
  }
  await Bun.write(
    join(APP, `assets/fonts/${name}.ttf`),
    await subsetFont(font, CHARACTERS, { ...options, targetFormat: 'sfnt' }),
  )
  await Bun.write(
    join(APP, `public/fonts/${name}.woff2`),
    await subsetFont(font, CHARACTERS, { ...options, targetFormat: 'woff2' }),
  )
}
