import { expect, test } from 'bun:test'
import { events } from '@nearby/db/schema'
import { EARTH_RADIUS_KM, roundedKm } from '@nearby/domain/distance'
import { provinceAt } from '@nearby/domain/province-at'
import fc from 'fast-check'
import { LOCALITIES, TOWNS } from '../gazetteer/towns'
import { stageForFile } from '../testing/stage-for-file'

const stage = await stageForFile()
const SETTLEMENTS = [...TOWNS, ...LOCALITIES]
const RADIAN = Math.PI / 180

function travel({ lat, lng }, bearing, km) {
  const [from, course, angle] = [lat * RADIAN, bearing * RADIAN, km / EARTH_RADIUS_KM]
  const to = Math.asin(
    Math.sin(from) * Math.cos(angle) + Math.cos(from) * Math.sin(angle) * Math.cos(course),
  )
  const turn = Math.atan2(
    Math.sin(course) * Math.sin(angle) * Math.cos(from),
    Math.cos(angle) - Math.sin(from) * Math.sin(to),
  )
  return { lat: to / RADIAN, lng: lng + turn / RADIAN }
}

/** The edge of the radius all round: 50.04 km still shows as 50.0. */
const edgeAround = (spot) => Array.from({ length: 24 }, (_, step) => travel(spot, step * 15, 50.04))

// Up to 20 km from any settlement, which covers borders, mountains, coasts and small islands.
const spotsNear = (settlements) =>
  fc
    .tuple(fc.nat(settlements.length - 1), fc.nat(359), fc.nat(20_000))
    .map(([index, bearing, metres]) => travel(settlements[index], bearing, metres / 1000))

test('from any spot in Italy, the area of the province that the phone picks holds the whole radius', () => {
  const holdsRadius = (spot) => {
    const { south, west, north, east } = provinceAt(spot).area
    return edgeAround(spot).every(
      ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
    )
  }
  expect(SETTLEMENTS.filter((settlement) => !holdsRadius(settlement))).toEqual([])
  fc.assert(fc.property(fc.noBias(spotsNear(SETTLEMENTS)), holdsRadius), {
    seed: 1,
    numRuns: 30_000,
  })
})

test('and the server’s answer for that province has every event within 50 km', async () => {
  const islands = SETTLEMENTS.filter(({ city }) =>
    /^(Lampedusa|Pantelleria|Lipari|Ustica|Ponza|Isole Tremiti|Capraia Isola)/.test(city),
  )
  const property = fc.asyncProperty(
    fc.noBias(fc.oneof(spotsNear(SETTLEMENTS), spotsNear(islands))),
    async (spot) => {
      await stage.db.delete(events)
      const added = await stage.addEvents([spot, ...edgeAround(spot)])
      expect(Math.max(...added.map((event) => roundedKm(spot, event)))).toBe(50)
      const { body } = await stage.call(
        'GET',
        `/events?day=2027-01-09&category=nightlife&province=${provinceAt(spot).code}`,
      )
      expect(body.events.map(({ id }) => id).sort()).toEqual(added.map(({ id }) => id).sort())
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 120 })
})
