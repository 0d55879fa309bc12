// Let a screen assume a member, and then a business that they own.
import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ForMembers } from '@/components/for-members'
import { Loaded } from '@/components/loaded'
import { Screen } from '@/components/screen'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useOwnBusinesses } from '@/data/organiser'

export function Framed({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  return <Screen title={t('business.title')}>{children}</Screen>
}

type LoadedScreenProps<T> = Parameters<typeof Loaded<T>>[0]

/** For content that brings its own frame: until it has loaded, this one gives the way back. */
export const LoadedScreen = <T,>({ query, children }: LoadedScreenProps<T>) =>
  query.data === undefined ? (
    <Framed>
      <Loaded query={query}>{children}</Loaded>
    </Framed>
  ) : (
    children(query.data)
  )

export function AsMember({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  return (
    <ForMembers title={t('business.title')} icon="calendar-star">
      {() => children}
    </ForMembers>
  )
}

type OwnerProps = { children(business: OwnBusiness): ReactNode }

function BusinessInPath({ children }: OwnerProps) {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <LoadedScreen query={useOwnBusinesses()}>
      {(businesses) => {
        const business = businesses.find((own) => own.id === id)
        if (business) return children(business)
        return (
          <Framed>
            <Notice icon="alert-circle-outline" title={t('business.notYours')}>
              <Button label={t('business.title')} onPress={() => router.replace('/business')} />
            </Notice>
          </Framed>
        )
      }}
    </LoadedScreen>
  )
}

export const AsOwner = (props: OwnerProps) => (
  <AsMember>
    <BusinessInPath {...props} />
  </AsMember>
)

/** Back to the screen that opened a form, or to the dashboard where a link opened it. */
export const leaveForm = (businessId: string): void =>
  router.canGoBack() ? router.back() : router.replace(`/business/${businessId}`)
