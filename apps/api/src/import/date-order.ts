// An American sheet writes 9 January as 01/09, which would be read, silently, as 1 September.
import type { Cells } from './columns'

const TWO_NUMBERS_FIRST = /^(\d\d?)[-/.](\d\d?)[-/.]/

export const isDayFirstForm = (cell: string): boolean => TWO_NUMBERS_FIRST.test(cell)

/** Watches a file's dates: it is month-first if some can only be that, and none only day-first. */
export function watchDateOrder() {
  const proven = { dayFirst: false, monthFirst: false }
  return {
    see({ start, end }: Cells) {
      for (const cell of [start, end]) {
        const [, first, second] = TWO_NUMBERS_FIRST.exec(cell) ?? []
        proven.dayFirst ||= Number(first) > 12
        proven.monthFirst ||= Number(second) > 12
      }
    },
    isMonthFirst: () => proven.monthFirst && !proven.dayFirst,
  }
}
