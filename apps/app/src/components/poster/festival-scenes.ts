import { cypress, fir, flags, hill, sun, village } from './festival-props'
import {
  across,
  circle,
  ground,
  line,
  type Motif,
  polygon,
  rays,
  SCENE,
  stars,
  times,
  wave,
} from './shapes'

export const hills: Motif = (easel) => [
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

export const peaks: Motif = (easel) => {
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

export const fireworks: Motif = (easel) => {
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

export const bunting: Motif = (easel) => [
  { ink: 'pale', opacity: 0.3, d: circle(0, 72, 36) },
  hill(easel),
  ...flags(8, easel),
  ...village(easel),
]

export const wheel: Motif = (easel) => {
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

export const winter: Motif = (easel) => [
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

export const lanterns: Motif = (easel) => {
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
