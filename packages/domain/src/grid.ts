/** The frame of the bundled province grid: cells of about 1 km, over Italy and a margin around it. */
export const GRID = { south: 35, west: 6, cellsPerDegree: 100, rows: 1250, columns: 1300 } as const
