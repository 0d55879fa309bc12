import type { Venue } from '@nearby/domain/contracts/venue'
import { readable } from '@nearby/domain/readable'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { orSayUnopened } from '@/components/leave-app'
import { NavigateButton } from '@/components/navigate-button'
import { Row } from '@/components/ui/row'
import { Heading, Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { addressText, VenueLogo } from '@/components/venue'
import { openInOtherApp, openPage } from '@/device/outside'
import { SPACE } from '@/styles/metrics'

const SHOWN_LINK_LENGTH = 60

function shortLink(url: string): string {
  const bare = url.replace(/^https?:\/\/(www\.)?|\/$/gi, '')
  return bare.length > SHOWN_LINK_LENGTH ? `${bare.slice(0, SHOWN_LINK_LENGTH)}…` : bare
}

const call = (phone: string) => openInOtherApp(`tel:${phone.replace(/[^\d+]/g, '')}`)
const write = (email: string) =>
  openInOtherApp(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)

const CONTACTS = [
  { field: 'phone', icon: 'phone-outline', show: String, open: call },
  { field: 'email', icon: 'email-outline', show: String, open: write },
  { field: 'website', icon: 'web', show: shortLink, open: openPage },
  // The network's own app, where it is installed.
  { field: 'social', icon: 'at', show: shortLink, open: openInOtherApp },
] as const

export function VenueProfile({ venue }: { venue: Venue }) {
  const { t } = useTranslation()
  const { website, description } = venue
  const name = readable(venue.name)
  const kind = t(`business.kind.${venue.kind}`)
  return (
    <View style={styles.profile}>
      <View style={styles.head}>
        {website ? (
          <Touchable
            role="link"
            aria-label={t('venue.openWebsite', { name })}
            onPress={() => orSayUnopened(openPage(website))}
          >
            <VenueLogo venue={venue} />
          </Touchable>
        ) : (
          <VenueLogo venue={venue} />
        )}
        <View style={styles.names}>
          <Text variant="label" tone="highlight">
            {venue.example ? `${kind} · ${t('common.example')}` : kind}
          </Text>
          <Heading level={1}>{name}</Heading>
          <Text selectable variant="small" tone="inkSoft">
            {addressText(venue)}
          </Text>
        </View>
      </View>
      {description ? <Text selectable>{description}</Text> : null}
      <NavigateButton to={venue} businessId={venue.id} />
      <View>
        {CONTACTS.map(({ field, icon, show, open }) => {
          const value = venue[field]
          return value ? (
            <Row
              key={field}
              icon={icon}
              title={show(value)}
              detail={t(`venue.${field}`)}
              onPress={() => orSayUnopened(open(value))}
            />
          ) : null
        })}
      </View>
      <Heading level={2}>{t('venue.upcoming')}</Heading>
    </View>
  )
}

const styles = StyleSheet.create({
  profile: { gap: SPACE.l },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  names: { flex: 1 },
})
