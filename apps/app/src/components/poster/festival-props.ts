// Pieces that several festival pictures share.
import { across, box, circle, type Easel, type Layer, polygon, times, wave } from './shapes'

/** A string of flags that dips across the top, in three inks. */
export function flags(y: number, easel: Easel): Layer[] {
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

export const sun = (easel: Easel, y: number): Layer => ({
  ink: 'glow',
  d: circle(easel.dice(-20, 20), y, easel.dice(13, 18)),
})

export const hill = (easel: Easel): Layer => ({
  ink: 'mid',
  d: wave(72, 24, 85, easel.dice(0, 170)),
})

export const cypress = (x: number, foot: number, height: number) =>
  `M${x} ${foot}q-9 ${-height / 3} 0 ${-height}q9 ${(2 * height) / 3} 0 ${height}z`

export const fir = (x: number, foot: number, height: number) =>
  times(3, (tier) => {
    const [base, half] = [foot - tier * height * 0.25, height * (0.32 - tier * 0.07)]
    return polygon(x - half, base, x, base - height * 0.5, x + half, base)
  })

/** Roofs either side of a bell tower. */
export function village(easel: Easel): Layer[] {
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
