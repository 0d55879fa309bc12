import {
  across,
  box,
  circle,
  type Easel,
  ground,
  type Layer,
  line,
  type Motif,
  polygon,
  rays,
  SCENE,
  stars,
  times,
  wave,
} from './shapes'

/** A string of flags that dips across the top, in three inks. */
function flags(y: number, easel: Easel): Layer[] {
  const phase = easel.dice(0, 6)
  const sag = (x: number) => y + 4 * Math.cos(x / 30 + phase)
  const every = (turn: number) =>
    across(easel, 13, (x, index) =>
      index % 3 === turn ? polygon(x - 5, sag(x - 5), x + 5, sag(x + 5), x, sag(x) + 11) : '',
    )
  return [
    { ink: 'pale', d: every(0) },
    { ink: 'glow', d: every(1) },
    { ink: 'accent', d: every(2) },
  ]
}

const sun = (easel: Easel, y: number): Layer => ({
  ink: 'glow',
  d: circle(easel.dice(-20, 20), y, easel.dice(13, 18)),
})

const hill = (easel: Easel): Layer => ({ ink: 'mid', d: wave(72, 24, 85, easel.dice(0, 170)) })

const cypress = (x: number, foot: number, height: number) =>
  `M${x} ${foot}q-9 ${-height / 3} 0 ${-height}q9 ${(2 * height) / 3} 0 ${height}z`

const fir = (x: number, foot: number, height: number) =>
  times(3, (tier) => {
    const [base, half] = [foot - tier * height * 0.25, height * (0.32 - tier * 0.07)]
    return polygon(x - half, base, x, base - height * 0.5, x + half, base)
  })

const hills: Motif = (easel) => [
  sun(easel, 34),
  { ink: 'accent', opacity: 0.55, d: wave(62, 20, 70, easel.dice(0, 140)) },
  hill(easel),
  {
    ink: 'deep',
    d: across(
      easel,
      62,
      (x) => cypress(x + 26, 92, Math.round(easel.dice(30, 44))) + cypress(x + 36, 92, 26),
    ),
  },
  ground(easel),
]

const peaks: Motif = (easel) => {
  const tops = [-170, -112, -58, 0, 56, 114, 170].map((x) => ({
    x: x + easel.dice(-9, 9),
    y: x === 0 ? 26 : easel.dice(34, 52),
  }))
  return [
    { ink: 'glow', d: circle(easel.dice(0, 1) < 0.5 ? -24 : 24, 28, 13) },
    {
      ink: 'mid',
      d: tops.map(({ x, y }) => polygon(x - 64, y + 72, x, y, x + 64, y + 72)).join(''),
    },
    {
      ink: 'pale',
      d: tops
        .map(({ x, y }) =>
          polygon(
            x,
            y,
            x + 13,
            y + 14.6,
            x + 5,
            y + 12,
            x,
            y + 18,
            x - 5,
            y + 12,
            x - 13,
            y + 14.6,
          ),
        )
        .join(''),
    },
    {
      ink: 'deep',
      d: across(easel, 23, (x) => fir(x + easel.dice(-5, 5), 92, easel.dice(16, 27))),
    },
    ground(easel),
  ]
}

/** Roofs either side of a bell tower. */
function village(easel: Easel): Layer[] {
  const tower = easel.dice(0, 1) < 0.5 ? -19 : 19
  const house = (x: number) => {
    const eaves = easel.dice(66, 76)
    return polygon(x - 10, 96, x - 10, eaves, x, eaves - 7, x + 10, eaves, x + 10, 96)
  }
  return [
    {
      ink: 'deep',
      d:
        across(easel, 19, house) +
        polygon(tower - 6, 96, tower - 6, 48, tower, 33, tower + 6, 48, tower + 6, 96) +
        box(-200, 88, 400, 32),
    },
    {
      ink: 'glow',
      d:
        across(easel, 19, (x) =>
          easel.dice(0, 1) < 0.6 ? box(x - 1.5, easel.dice(76, 80), 3, 4.5) : '',
        ) + circle(tower, 53, 2.6),
    },
  ]
}

const fireworks: Motif = (easel) => {
  const burst = (x: number, y: number, r: number) =>
    rays(x, y, r * 0.25, r * 0.6, 8) + rays(x, y, r * 0.75, r, 16)
  return [
    {
      ink: 'glow',
      stroke: 1.6,
      d: across(easel, 96, (x) => burst(x + easel.dice(-6, 6), easel.dice(24, 32), 19)),
    },
    {
      ink: 'pale',
      stroke: 1.2,
      d: across(
        easel,
        96,
        (x) => burst(x + 35, easel.dice(10, 22), 9) + burst(x + 61, easel.dice(38, 50), 11),
      ),
    },
    ...village(easel),
  ]
}

const bunting: Motif = (easel) => [
  { ink: 'pale', opacity: 0.3, d: circle(0, 72, 36) },
  hill(easel),
  ...flags(8, easel),
  ...village(easel),
]

const table: Motif = (easel) => {
  const fork = (x: number) => `${line(x, 78, x, 38)}M${x - 3.5} 38v9q3.5 6 7 0v-9`
  const knife = (x: number) => `M${x} 78V38q6 9 0 22`
  return [
    ...flags(6, easel),
    { ink: 'pale', d: across(easel, 92, (x) => circle(x, 56, 23)) },
    { ink: 'glow', d: across(easel, 92, (x) => circle(x, 56, 15)) },
    {
      ink: 'accent',
      stroke: 1.8,
      d: across(easel, 92, (x) => `M${x} 56a2 2 0 0 1 4 0a5 5 0 0 1-10 0a8 8 0 0 1 16 0`),
    },
    { ink: 'pale', stroke: 1.8, d: across(easel, 92, (x) => fork(x - 33) + knife(x + 32)) },
    ground(easel),
  ]
}

const grapes: Motif = (easel) => {
  const bunch = (x: number, turn: number) =>
    times(4, (row) =>
      times(4 - row, (at) =>
        (row + at) % 3 === turn || (turn === 1 && (row + at) % 3 === 2)
          ? circle(x + (at - (3 - row) / 2) * 12, 36 + row * 11, 6.2)
          : '',
      ),
    )
  return [
    hill(easel),
    {
      ink: 'deep',
      stroke: 2,
      d: `M-240 14${'q20-10 40 0t40 0'.repeat(6)}${across(easel, 80, (x) => line(x, 14, x, 30))}`,
    },
    { ink: 'deep', d: across(easel, 80, (x) => `M${x} 26q6-16 24-9q-6 16-24 9z`) },
    { ink: 'pale', d: across(easel, 80, (x) => bunch(x, 0)) },
    { ink: 'glow', d: across(easel, 80, (x) => bunch(x, 1)) },
    ground(easel),
  ]
}

const beer: Motif = (easel) => [
  ...flags(6, easel),
  {
    ink: 'pale',
    stroke: 3.5,
    d: across(easel, 84, (x) => `M${x + 12} 50h6q6 0 6 6v10q0 6-6 6h-6`),
  },
  { ink: 'glow', d: across(easel, 84, (x) => box(x - 18, 42, 31, 52)) },
  {
    ink: 'pale',
    d: across(easel, 84, (x) =>
      times(4, (at) => circle(x - 15 + at * 8.5, 41 - (at % 2) * 3, 6.5)),
    ),
  },
  {
    ink: 'pale',
    stroke: 2,
    opacity: 0.6,
    d: across(easel, 84, (x) =>
      times(3, (at) => line(x - 11 + at * 8.5, 55, x - 11 + at * 8.5, 76)),
    ),
  },
  ground(easel),
]

const fish: Motif = (easel) => [
  { ink: 'glow', d: circle(0, 50, 30) },
  { ink: 'mid', d: wave(68, 7, 16, easel.dice(0, 32)) },
  {
    ink: 'pale',
    d: across(easel, 88, (x) => `M${x - 27} 46q20-21 42-3l12-9q-4 12 0 23l-12-8q-22 18-42-3z`),
  },
  {
    ink: 'accent',
    stroke: 1.6,
    d: across(
      easel,
      88,
      (x) => circle(x - 17, 44, 0.9) + times(3, (at) => `M${x - 9 + at * 7} 41q4 5 0 10`),
    ),
  },
  { ink: 'deep', d: wave(85, 7, 16, easel.dice(0, 32)) },
]

const stalls: Motif = (easel) => {
  const stripe = (x: number) => `M${x - 8} ${SCENE.top}h16V26a8 8 0 0 1-16 0z`
  const heap = (x: number) =>
    circle(x - 8, 68, 3.6) +
    circle(x, 68, 3.6) +
    circle(x + 8, 68, 3.6) +
    circle(x - 4, 61, 3.6) +
    circle(x + 4, 61, 3.6) +
    circle(x, 54, 3.6)
  const turn = Math.floor(easel.dice(0, 2))
  return [
    { ink: 'accent', d: across(easel, 32, (x) => stripe(x + 16)) },
    {
      ink: 'pale',
      d:
        across(easel, 32, stripe) +
        across(easel, 31, (x, index) => (index % 2 === turn ? heap(x) : '')),
    },
    { ink: 'glow', d: across(easel, 31, (x, index) => (index % 2 === turn ? '' : heap(x))) },
    {
      ink: 'mid',
      d: across(easel, 31, (x) => polygon(x - 14, 70, x + 14, 70, x + 12, 86, x - 12, 86)),
    },
    { ink: 'deep', d: box(-200, 85, 400, 35) },
  ]
}

const wheel: Motif = (easel) => {
  const cabins = (turn: number) =>
    times(5, (at) =>
      circle(
        29 * Math.cos(((2 * at + turn) * Math.PI) / 5),
        44 + 29 * Math.sin(((2 * at + turn) * Math.PI) / 5),
        4.6,
      ),
    )
  const tent = (x: number, half: number) =>
    x === 0 ? '' : `M${x - half} 90v-20q${half * 0.7}-6 ${half}-22q${half * 0.3} 16 ${half} 22v20z`
  return [
    stars(easel, 50),
    hill(easel),
    {
      ink: 'pale',
      stroke: 1.3,
      d:
        circle(0, 44, 29) +
        circle(0, 44, 12) +
        rays(0, 44, 0, 29, 10) +
        line(-15, 92, 0, 44, 15, 92),
    },
    { ink: 'accent', d: cabins(0) + across(easel, 78, (x) => tent(x, 24)) },
    { ink: 'glow', d: cabins(1) + circle(0, 44, 3.5) + across(easel, 78, (x) => tent(x, 9)) },
    ground(easel),
  ]
}

const winter: Motif = (easel) => [
  {
    ink: 'pale',
    opacity: 0.85,
    d: across(easel, 9, (x) =>
      circle(x + easel.dice(-4, 4), easel.dice(4, 70), easel.dice(0.6, 1.5)),
    ),
  },
  { ink: 'pale', opacity: 0.9, d: wave(78, 12, 80, easel.dice(0, 160)) },
  { ink: 'deep', d: across(easel, 36, (x) => fir(x, 90, x === 0 ? 66 : easel.dice(30, 46))) },
  {
    ink: 'glow',
    d: `M0 10l2.6 7.4 7.4 2.6-7.4 2.6L0 30l-2.6-7.4-7.4-2.6 7.4-2.6z${times(6, (at) => circle((at % 2 ? 1 : -1) * (2 + at * 1.4), 42 + at * 7.5, 1.9))}`,
  },
  ground(easel),
]

const lanterns: Motif = (easel) => {
  const lamps = [-156, -130, -104, -78, -52, -26, 0, 26, 52, 78, 104, 130, 156].map((x, index) => ({
    x,
    y: index % 2 ? easel.dice(20, 30) : easel.dice(42, 54),
    turn: index % 3,
  }))
  const lit = (turn: number) =>
    lamps.map(({ x, y, turn: own }) => (own === turn ? circle(x, y, 11) : '')).join('')
  return [
    hill(easel),
    { ink: 'glow', d: lit(0) },
    { ink: 'pale', d: lit(1) },
    { ink: 'accent', d: lit(2) },
    {
      ink: 'deep',
      stroke: 0.8,
      opacity: 0.6,
      d: lamps.map(({ x, y }) => `M${x} ${SCENE.top}V${y - 11}q-10 11 0 22q10-11 0-22`).join(''),
    },
    ground(easel),
  ]
}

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
