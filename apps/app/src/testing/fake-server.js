import { AxiosError } from 'axios'
import { api } from '@/data/api'

/**
 * Answers the app's requests under Jest, where the real server cannot run beside it. `answer` gets
 * axios's request and returns the body, or undefined for a 404. Returns the list of requests.
 */
export function fakeServer(answer) {
  const requests = []
  api.defaults.adapter = async (config) => {
    requests.push(config)
    const data = await answer(config)
    if (data !== undefined) return { status: 200, data, config, headers: {} }
    throw new AxiosError('Not found', 'ERR_BAD_REQUEST', config, null, {
      status: 404,
      data: { error: 'not_found' },
    })
  }
  return requests
}

/** An event as the API lists it: a club night in Rimini on Saturday 9 January 2027. */
export const anEvent = (changes = {}) => ({
  id: '7b0f6d0e-5d0a-4a53-9d55-0f3f5a1c2b11',
  businessId: '0c1d2e3f-4a5b-4c6d-8e7f-8091a2b3c4d5',
  businessName: 'Club Molo',
  title: 'Notte al Molo',
  category: 'nightlife',
  venueType: 'club',
  startAt: '2027-01-09T22:30:00.000Z',
  endAt: '2027-01-10T04:00:00.000Z',
  address: 'Piazza Cavour 1',
  city: 'Rimini',
  province: 'RN',
  lat: 44.06,
  lng: 12.566,
  precision: 'exact',
  priceMin: 10,
  priceMax: 10,
  posterUrl: null,
  posterColor: null,
  status: 'published',
  example: false,
  ...changes,
})

export const MEMBER = {
  id: '3f1c9a52-8d47-4b6e-a0c3-5e2d7f9b1a64',
  displayName: 'Giulia',
  email: 'giulia@example.com',
  role: 'member',
  reminderLeadMin: 60,
  createdAt: '2027-01-01T10:00:00.000Z',
}
