import {
  across,
  box,
  circle,
  type Easel,
  type Layer,
  line,
  type Motif,
  polygon,
  rays,
  SCENE,
  stars,
  times,
} from './shapes'

const floor: Layer = { ink: 'deep', d: box(-200, 88, 400, 32) }

/** Heads and shoulders along the foot of the scene. */
const crowd = (easel: Easel): Layer => ({
  ink: 'deep',
  d:
    floor.d +
    across(easel, 12, (x) => {
      const y = easel.dice(76, 83)
      return circle(x, y, 3.8) + circle(x, y + 12, 9)
    }),
})

const rings: Motif = (easel) => {
  const x = easel.dice(-12, 12)
  return [
    { ink: 'accent', stroke: 1, opacity: 0.55, d: times(12, (at) => circle(x, 44, 42 + at * 12)) },
    { ink: 'glow', stroke: 2, d: times(5, (at) => circle(x, 44, 4 + at * 7)) },
    floor,
  ]
}

const levels: Motif = (easel) => {
  const bars = (shift: number) =>
    across(easel, 18, (x) => {
      const half = easel.dice(5, 32)
      return line(x + shift, 45 - half, x + shift, 45 + half)
    })
  return [
    { ink: 'glow', stroke: 4.5, d: bars(0) },
    { ink: 'accent', stroke: 4.5, d: bars(9) },
    floor,
  ]
}

const sunset: Motif = (easel) => [
  stars(easel, 44),
  { ink: 'glow', d: circle(0, 50, 32) },
  { ink: 'mid', d: times(5, (at) => box(-200, 56 + at * 6.6, 400, 1.4 + at * 1.1)) },
  floor,
]

const mirrorBall: Motif = (easel) => [
  { ink: 'accent', stroke: 5, opacity: 0.22, d: rays(0, 40, 30, 220, 18) },
  stars(easel, 70),
  { ink: 'glow', d: circle(0, 40, 24) + box(-0.6, SCENE.top, 1.2, 17 - SCENE.top) },
  {
    ink: 'top',
    stroke: 0.9,
    d:
      [9, 18].map((r) => `M0 16a${r} 24 0 0 0 0 48a${r} 24 0 0 0 0-48`).join('') +
      line(0, 16, 0, 64) +
      [24, 32, 40, 48, 56].map((y) => line(-24, y, 24, y)).join(''),
  },
  crowd(easel),
]

const record: Motif = (easel) => [
  { ink: 'accent', d: across(easel, 84, (x) => circle(x + 3, 48, 34)) },
  { ink: 'deep', d: across(easel, 84, (x) => circle(x, 45, 34)) },
  {
    ink: 'pale',
    stroke: 0.5,
    opacity: 0.35,
    d: across(easel, 84, (x) => times(5, (at) => circle(x, 45, 16 + at * 3.8))),
  },
  { ink: 'glow', stroke: 9, d: across(easel, 84, (x) => circle(x, 45, 6.5)) },
  floor,
]

const cocktail: Motif = (easel) => [
  stars(easel, 80),
  { ink: 'accent', d: across(easel, 78, (x) => circle(x + 21, 25, 9)) },
  { ink: 'glow', d: across(easel, 78, (x) => polygon(x - 18, 32, x + 18, 32, x, 52)) },
  {
    ink: 'pale',
    stroke: 1.8,
    d: across(
      easel,
      78,
      (x) =>
        polygon(x - 25, 26, x + 25, 26, x, 54) +
        line(x, 54, x, 80) +
        line(x - 12, 80, x + 12, 80) +
        line(x - 2, 42, x - 16, 14),
    ),
  },
  floor,
]

const beams: Motif = (easel) => {
  const sweep = (shift: number) =>
    across(easel, 60, (x) => {
      const aim = x + shift + easel.dice(-60, 60)
      return polygon(x + shift, 6, aim + 17, 92, aim - 17, 92)
    })
  return [
    { ink: 'glow', opacity: 0.5, d: sweep(0) },
    { ink: 'accent', opacity: 0.5, d: sweep(30) },
    { ink: 'pale', d: across(easel, 30, (x) => circle(x, 7, 2.6)) },
    crowd(easel),
  ]
}

/** A title that names one of these gets its picture. */
export const NIGHTLIFE_SUBJECTS: [RegExp, Motif][] = [
  [/aperi|happy hour|cocktail|spritz|vermut|\bgin\b|drink/, cocktail],
  [/tramonto|sunset|beach|spiaggia|alba\b/, sunset],
  [/vinil|vinyl|jazz|soul|funk/, record],
  [/disco|anni \d|revival/, mirrorBall],
  [/\blive\b|concert|rock/, beams],
]

export const NIGHTLIFE_MOTIFS: [Motif, ...Motif[]] = [
  rings,
  levels,
  beams,
  mirrorBall,
  sunset,
  record,
]
