// Gives each cell of the grid to the province of the nearest settlement, and derives the areas.
import {
  type Box,
  EARTH_RADIUS_KM,
  haversineKm,
  type Point,
  RADIUS_KM,
} from '@nearby/domain/distance'
import { GRID } from '@nearby/domain/grid'

/** A cell farther than this from every settlement is abroad or at sea. */
const REACH_KM = 25
/** A distance of 50.04 km shows as 50.0 and so counts as within the radius. */
const MARGIN_KM = RADIUS_KM + 0.1

const degrees = (radians: number) => (radians * 180) / Math.PI
const latOf = (row: number) => GRID.south + row / GRID.cellsPerDegree
const lngOf = (column: number) => GRID.west + column / GRID.cellsPerDegree

/** Row by row from the south-west: 0 for no province, else its number. */
export function paintCells(settlements: (Point & { province: number })[]): Uint8Array {
  const cells = new Uint8Array(GRID.rows * GRID.columns)
  const nearestKm = new Float64Array(cells.length).fill(REACH_KM)
  // A degree of longitude is over 70 km anywhere in Italy.
  const span = Math.ceil((REACH_KM / 70) * GRID.cellsPerDegree)
  for (const settlement of settlements) {
    const homeRow = Math.floor((settlement.lat - GRID.south) * GRID.cellsPerDegree)
    const homeColumn = Math.floor((settlement.lng - GRID.west) * GRID.cellsPerDegree)
    for (let row = homeRow - span; row <= homeRow + span; row++) {
      for (let column = homeColumn - span; column <= homeColumn + span; column++) {
        const km = haversineKm(settlement, { lat: latOf(row + 0.5), lng: lngOf(column + 0.5) })
        const cell = row * GRID.columns + column
        if (km < (nearestKm[cell] ?? 0)) {
          nearestKm[cell] = km
          cells[cell] = settlement.province
        }
      }
    }
  }
  return cells
}

/** Each row as alternating province numbers and run lengths, without the empty run at its end. */
export function encodeRows(cells: Uint8Array): number[][] {
  return Array.from({ length: GRID.rows }, (_, row) => {
    const line = cells.subarray(row * GRID.columns, (row + 1) * GRID.columns)
    const runs: number[] = []
    let start = 0
    line.forEach((province, column) => {
      if (line[column + 1] === province || (province === 0 && column + 1 === line.length)) return
      runs.push(province, column + 1 - start)
      start = column + 1
    })
    return runs
  })
}

/** The box that holds every point within the radius of any of the province's cells. */
export function areaAround(cells: Uint8Array, province: number): Box {
  const own = { south: 90, west: 180, north: -90, east: -180 }
  cells.forEach((owner, cell) => {
    if (owner !== province) return
    const row = Math.floor(cell / GRID.columns)
    const column = cell % GRID.columns
    own.south = Math.min(own.south, latOf(row))
    own.north = Math.max(own.north, latOf(row + 1))
    own.west = Math.min(own.west, lngOf(column))
    own.east = Math.max(own.east, lngOf(column + 1))
  })
  const angle = MARGIN_KM / EARTH_RADIUS_KM
  const tall = degrees(angle)
  const wide = degrees(Math.asin(Math.sin(angle) / Math.cos((own.north * Math.PI) / 180)))
  return {
    south: Math.floor((own.south - tall) * 100) / 100,
    west: Math.floor((own.west - wide) * 100) / 100,
    north: Math.ceil((own.north + tall) * 100) / 100,
    east: Math.ceil((own.east + wide) * 100) / 100,
  }
}
