import type { Reached } from '@nearby/domain/reach'

export type DayRow =
  | { kind: 'large' | 'row' | 'ended'; item: Reached }
  /** A run of ended events, folded into one line. */
  | { kind: 'folded'; count: number }

const LONGEST_ENDED_RUN = 3

/**
 * The first event that has not ended is large, and an ended one keeps its place as a line. A long
 * run of those would still push tonight off the screen, so it folds until the user opens it.
 */
export function layOutDay(reached: readonly Reached[], now: number, unfolded: boolean): DayRow[] {
  const rows: DayRow[] = []
  let run: Reached[] = []
  let hasLarge = false
  const closeRun = () => {
    if (run.length > LONGEST_ENDED_RUN && !unfolded)
      rows.push({ kind: 'folded', count: run.length })
    else for (const item of run) rows.push({ kind: 'ended', item })
    run = []
  }
  for (const item of reached) {
    if (item.endMs <= now) run.push(item)
    else {
      closeRun()
      rows.push({ kind: hasLarge ? 'row' : 'large', item })
      hasLarge = true
    }
  }
  closeRun()
  return rows
}

const LEAST_HEIGHTS = { large: 280, row: 130, ended: 56, folded: 56 }

/** How many rows can at most show in that height, at the top of the list. */
export function rowsInSight(rows: readonly DayRow[], height: number): number {
  let taken = 0
  const last = rows.findIndex(({ kind }) => {
    taken += LEAST_HEIGHTS[kind]
    return taken >= height
  })
  return last === -1 ? rows.length : last + 1
}
