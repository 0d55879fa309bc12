// A business as everyone sees it.
import { z } from 'zod'
import { CATEGORIES } from '../vocabulary'
import type { OwnBusiness } from './business-input'
import { cursorField } from './cursor'
import type { EventPage } from './event'
import { oneOf, orBlank, provinceField } from './fields'
import type { Place } from './place'

export const pinsQuery = z.object({ category: oneOf(CATEGORIES), province: provinceField })
export type PinsQuery = z.output<typeof pinsQuery>

export const venueQuery = z.object({ cursor: orBlank(cursorField) })

export type VenuePin = Place & Pick<OwnBusiness, 'id' | 'name' | 'kind' | 'logoUrl'>

/** With a page of its events that have not ended. */
export type Venue = Omit<OwnBusiness, 'ownerId' | 'createdAt'> & { example: boolean } & EventPage
