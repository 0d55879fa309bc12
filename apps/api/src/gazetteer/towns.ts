import type { Point } from '@nearby/domain/distance'
import generated from './towns.generated.json'

/** A town's centre or one of its localities. `city` is always the official name of the town. */
export type Settlement = Point & {
  name: string
  otherNames: string[]
  city: string
  province: string
}

type Row = [name: string, lat: number, lng: number, otherNames: string[]]

const rows = generated as [province: string, centre: Row, ...localities: Row[]][]

const read = ([name, lat, lng, otherNames]: Row, [city]: Row, province: string): Settlement => ({
  name,
  otherNames,
  city,
  province,
  lat,
  lng,
})

export const TOWNS = rows.map(([province, centre]) => read(centre, centre, province))

export const LOCALITIES = rows.flatMap(([province, centre, ...localities]) =>
  localities.map((locality) => read(locality, centre, province)),
)
