// SVG path pieces. A scene is 400 wide and 120 tall, with x = 0 in the middle: a row shows
// only about -45 to 45, and the large card about -125 to 125. The sky goes on above y = 0.
import type { ArtInks } from '@/styles/art-inks'

export const SCENE = { left: -200, right: 200, top: -600, height: 120 }

/** One path. With `stroke` it is a line of that width; without, a fill. */
export type Layer = { ink: keyof ArtInks; d: string; stroke?: number; opacity?: number }

/** A number from `min` up to `max`. The same event always draws the same ones. */
export type Dice = (min: number, max: number) => number

/** `reach` is how far from the middle the frame can show. Drawing beyond it only slows a list. */
export type Easel = { dice: Dice; reach: number }

export type Motif = (easel: Easel) => Layer[]

const n = (value: number) => Math.round(value * 10) / 10

export const circle = (x: number, y: number, r: number) =>
  `M${n(x - r)} ${n(y)}a${n(r)} ${n(r)} 0 1 1 ${n(2 * r)} 0a${n(r)} ${n(r)} 0 1 1 ${n(-2 * r)} 0z`

export const box = (x: number, y: number, width: number, height: number) =>
  `M${n(x)} ${n(y)}h${n(width)}v${n(height)}h${n(-width)}z`

/** Through points given as x, y, x, y… */
export const line = (...points: number[]) => `M${points.map(n).join(' ')}`

export const polygon = (...points: number[]) => `${line(...points)}z`

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')

/** Repeats a piece every `step` across the scene, with one at x = 0. */
export function across(
  { reach }: Easel,
  step: number,
  draw: (x: number, index: number) => string,
): string {
  const each = Math.ceil(reach / step)
  return times(2 * each + 1, (index) => draw((index - each) * step, index))
}

/** `count` lines that point away from a centre, from radius `from` to radius `to`. */
export const rays = (x: number, y: number, from: number, to: number, count: number) =>
  times(count, (index) => {
    const [dx, dy] = [
      Math.cos((2 * Math.PI * index) / count),
      Math.sin((2 * Math.PI * index) / count),
    ]
    return line(x + dx * from, y + dy * from, x + dx * to, y + dy * to)
  })

/** Everything below a wavy line at height `y`. */
export const wave = (y: number, rise: number, span: number, shift: number) =>
  `M${n(SCENE.left - 2 * span + shift)} 120V${y}q${span / 2} ${-rise} ${span} 0${`t${span} 0`.repeat(Math.ceil(400 / span) + 3)}V120z`

export const stars = (easel: Easel, lowest: number): Layer => ({
  ink: 'pale',
  opacity: 0.7,
  d: across(easel, 13, (x) =>
    circle(x + easel.dice(-5, 5), easel.dice(4, lowest), easel.dice(0.3, 0.9)),
  ),
})

/** The foreground that the lettering stands on. */
export const ground = (easel: Easel): Layer => ({
  ink: 'deep',
  d: wave(88, 7, 110, easel.dice(0, 110)),
})
