import { flags, hill } from './festival-props'
import {
  across,
  box,
  circle,
  ground,
  line,
  type Motif,
  polygon,
  SCENE,
  times,
  wave,
} from './shapes'

export const table: Motif = (easel) => {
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

export const grapes: Motif = (easel) => {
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

export const beer: Motif = (easel) => [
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

export const fish: Motif = (easel) => [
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

export const stalls: Motif = (easel) => {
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
