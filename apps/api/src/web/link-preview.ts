// What chat apps and search engines read of an event's page.
import type { EventDetail } from '@nearby/domain/contracts/event'
import { dayOf, HOUR_MS, ITALY_ZONE, italianOffsetMs, timeOf } from '@nearby/domain/day'
import { describePrice } from '@nearby/domain/price'
import { readable, venueName } from '@nearby/domain/readable'
import { sharePath } from '@nearby/domain/share-link'
import { timeStyleOf } from '@nearby/domain/timing'

const dates = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    timeZone: ITALY_ZONE,
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  })

const WORDS = {
  it: {
    dates: dates('it'),
    free: 'Gratis',
    decimalMark: ',',
    cancelled: 'Annullato',
    example: 'Esempio',
    gone: 'Questo evento non è più disponibile',
  },
  en: {
    dates: dates('en-GB'),
    free: 'Free',
    decimalMark: '.',
    cancelled: 'Cancelled',
    example: 'Example',
    gone: 'This event is no longer available',
  },
}

export type PreviewLanguage = keyof typeof WORDS
export type Preview = { title: string; tags: string }

const meta = (property: string, content: string) =>
  `<meta ${property.startsWith('og:') ? 'property' : 'name'}="${property}" content="${Bun.escapeHTML(content)}">`

/** `2027-01-09T23:30:00+01:00`: search engines show the time as it is written. */
const localInstant = (at: string) =>
  `${dayOf(at)}T${timeOf(at)}:00+0${italianOffsetMs(at) / HOUR_MS}:00`

function schemaOrgEvent(event: EventDetail, url: string, image: string | undefined) {
  const lowPrice = event.priceMin ?? event.priceMax ?? 0
  const highPrice = event.priceMax ?? lowPrice
  return {
    '@context': 'https://schema.org',
    '@type': 'Event',
    name: readable(event.title),
    description: event.description || undefined,
    url,
    image,
    startDate: localInstant(event.startAt),
    endDate: localInstant(event.endAt),
    eventStatus: `https://schema.org/Event${event.status === 'cancelled' ? 'Cancelled' : 'Scheduled'}`,
    isAccessibleForFree: highPrice === 0,
    location: {
      '@type': 'Place',
      name: venueName(event) || event.city,
      address: {
        '@type': 'PostalAddress',
        streetAddress: event.address || undefined,
        addressLocality: event.city,
        addressRegion: event.province,
        addressCountry: 'IT',
      },
      geo:
        event.precision === 'exact'
          ? { '@type': 'GeoCoordinates', latitude: event.lat, longitude: event.lng }
          : undefined,
    },
    organizer: { '@type': 'Organization', name: event.businessName },
    offers: {
      '@type': 'AggregateOffer',
      price: lowPrice,
      lowPrice,
      highPrice,
      priceCurrency: 'EUR',
      url: event.ticketUrl ?? url,
    },
  }
}

/** With no `<` left in it, no text can end the block or open a comment. */
const dataBlock = (data: unknown) =>
  `<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`

export function previewOf(
  event: EventDetail | undefined,
  origin: string,
  language: PreviewLanguage,
): Preview {
  const words = WORDS[language]
  if (!event) return { title: words.gone, tags: meta('og:title', words.gone) }

  const url = origin + sharePath(event.id)
  const image = event.posterUrl ? origin + event.posterUrl : undefined
  const mark = event.status === 'cancelled' ? words.cancelled : event.example && words.example
  const title = [mark, readable(event.title)].filter(Boolean).join(': ')
  const summary = [
    words.dates.format(new Date(event.startAt)),
    timeStyleOf(event, null) !== 'allDay' && timeOf(event.startAt),
    [venueName(event), event.city].filter(Boolean).join(', '),
    describePrice(event, words),
  ]
    .filter(Boolean)
    .join(' · ')
  const tags = [
    meta('description', summary),
    meta('og:type', 'website'),
    meta('og:site_name', 'Nearby'),
    meta('og:title', title),
    meta('og:description', summary),
    meta('og:url', url),
    image && meta('og:image', `${image}/card`),
    meta('twitter:card', image ? 'summary_large_image' : 'summary'),
    // An invented event must not reach a search engine's listings.
    event.example ? meta('robots', 'noindex') : dataBlock(schemaOrgEvent(event, url, image)),
  ]
  return { title, tags: tags.filter(Boolean).join('') }
}
