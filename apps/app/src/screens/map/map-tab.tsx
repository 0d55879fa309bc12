import type { VenuePin } from '@nearby/domain/contracts/venue'
import { type Province, provinceOf } from '@nearby/domain/provinces'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { CategoryToggle } from '@/components/category-toggle'
import { Loaded } from '@/components/loaded'
import { useCanDrawMap } from '@/components/map/map-frame'
import { ProvincePicker } from '@/components/province-picker'
import { Screen } from '@/components/screen'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { countAction } from '@/data/counts'
import { useCategory } from '@/data/preferences'
import { useVenuePins } from '@/data/venues'
import { useViewpoint } from '@/data/viewpoint'
import { usePosition } from '@/device/position'
import { GUTTER, SPACE } from '@/styles/metrics'
import { PinList } from './pin-list'
import { PinSheet } from './pin-sheet'
import { VenueMap } from './venue-map'

const NO_PINS: VenuePin[] = []

function ProvinceVenues({ province: { code, capital } }: { province: Province }) {
  const { t } = useTranslation()
  const query = useVenuePins(useCategory(), code)
  const from = usePosition((position) => position.fix) ?? capital
  const canDraw = useCanDrawMap()
  const [opened, setOpened] = useState<VenuePin | VenuePin[] | null>(null)
  const pins = query.data ?? NO_PINS

  function openPin(pin: VenuePin) {
    countAction({ kind: 'map_click', businessId: pin.id, eventId: null })
    setOpened(pin)
  }

  return (
    <View style={styles.fill}>
      {canDraw ? (
        // On the capital and never on the user, whose position Mapbox would learn from the tiles.
        <VenueMap pins={pins} opensOn={capital} onPin={openPin} onStack={setOpened} />
      ) : (
        <PinList pins={pins} from={from} onPin={openPin} />
      )}
      <View style={styles.over}>
        {query.error && !query.data ? (
          <Banner
            title={t('map.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          />
        ) : (
          <Loaded query={query}>
            {({ length }) =>
              length === 0 && <Banner title={t('map.empty')} text={t('map.emptyHint')} />
            }
          </Loaded>
        )}
      </View>
      {opened && (
        <PinSheet opened={opened} from={from} onPin={openPin} onClose={() => setOpened(null)} />
      )}
    </View>
  )
}

export default function MapTab() {
  const { t } = useTranslation()
  const { province: ofHome } = useViewpoint(usePosition((position) => position.fix))
  // A province picked here holds until Home moves to another.
  const [picked, setPicked] = useState<{ code: string; over: string | null } | null>(null)
  const [picking, setPicking] = useState(false)
  const code = picked?.over === ofHome ? picked.code : ofHome
  const province = code ? provinceOf(code) : null
  const startPicking = () => setPicking(true)

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.map')}
      actions={
        province && (
          <Button
            compact
            look="plain"
            icon="map-marker-outline"
            label={province.capital.name}
            aria-label={`${t('common.province.label')}: ${province.capital.name}`}
            style={styles.place}
            onPress={startPicking}
          />
        )
      }
    >
      <View style={styles.toggle}>
        <CategoryToggle />
      </View>
      {province ? (
        <ProvinceVenues key={code} province={province} />
      ) : (
        <ScrollView>
          <Notice icon="map-outline" title={t('map.where')} text={t('map.chooseHint')}>
            <Button look="filled" label={t('map.chooseProvince')} onPress={startPicking} />
          </Notice>
        </ScrollView>
      )}
      {picking && (
        <ProvincePicker
          title={t('map.chooseProvince')}
          value={code}
          onClose={() => setPicking(false)}
          onPick={(code) => {
            setPicked({ code, over: ofHome })
            setPicking(false)
          }}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  place: { maxWidth: '66%' },
  toggle: { paddingHorizontal: GUTTER, paddingBottom: SPACE.m },
  // Clear of the zoom buttons.
  over: { position: 'absolute', top: SPACE.s, left: GUTTER, right: 64, pointerEvents: 'box-none' },
})
