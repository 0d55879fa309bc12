import type { OwnBusiness } from '@nearby/domain/contracts/business-input'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { useOwnBusinesses } from '@/data/organiser'
import { Dashboard } from './dashboard-screen'
import { AsMember, Framed, LoadedScreen } from './gates'

const register = () => router.push('/business/new')

function Choice({ businesses }: { businesses: OwnBusiness[] }) {
  const { t } = useTranslation()
  const [first, second] = businesses
  if (first && !second) return <Dashboard business={first} />
  return (
    <Framed>
      {first ? (
        <>
          <View>
            {businesses.map(({ id, name, kind, city }) => (
              <Row
                key={id}
                title={name}
                detail={`${t(`business.kind.${kind}`)} · ${city}`}
                onPress={() => router.push(`/business/${id}`)}
              />
            ))}
          </View>
          <Button label={t('business.registerAnother')} onPress={register} />
        </>
      ) : (
        <Notice
          icon="calendar-star"
          title={t('business.intro.title')}
          text={t('business.intro.text')}
        >
          <Button look="filled" label={t('business.register')} onPress={register} />
        </Notice>
      )}
    </Framed>
  )
}

const Businesses = () => (
  <LoadedScreen query={useOwnBusinesses()}>
    {(businesses) => <Choice businesses={businesses} />}
  </LoadedScreen>
)

export default function BusinessesScreen() {
  return (
    <AsMember>
      <Businesses />
    </AsMember>
  )
}
