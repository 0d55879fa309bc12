import { dayField, provinceField } from '@nearby/domain/contracts/fields'
import { type FilterName, searchQuery } from '@nearby/domain/contracts/search'
import { CATEGORIES, VENUE_TYPES } from '@nearby/domain/vocabulary'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { ProvinceField } from '@/components/province-picker'
import { Choices } from '@/components/ui/choices'
import { DateField } from '@/components/ui/date-field'
import { ErrorLine } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { errorText } from '@/locales/error-text'
import { SPACE } from '@/styles/metrics'
import { usePalette } from '@/styles/theme'
import type { Filters } from './use-filters'

// An address can hold anything, so a picker shows a value only once its contract has read it.
export function FilterForm({ filters: { typed, faults, change } }: { filters: Filters }) {
  const { t } = useTranslation()
  const { outline, highlight, inkSoft } = usePalette()
  const errorOf = (name: FilterName) => faults?.[name] && errorText(faults[name], 'search')
  const venueTypes = VENUE_TYPES.filter((type) => typed.venueType?.split(',').includes(type))
  const free = searchQuery.shape.free.safeParse(typed.free).data ?? false
  const setFree = (on: boolean) => change({ free: on ? 'true' : '', priceMin: '', priceMax: '' })
  const freeError = errorOf('free')

  return (
    <View style={styles.form}>
      <Choices
        label={t('common.category.label')}
        options={[
          { value: '', label: t('search.anyCategory') },
          ...CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) })),
        ]}
        chosen={typed.category ?? ''}
        error={errorOf('category')}
        onPress={(category) => change({ category })}
      />
      <View style={styles.pair}>
        {(['from', 'to'] as const).map((name) => (
          <DateField
            key={name}
            optional
            label={t(`search.${name}`)}
            placeholder={t(`search.${name}Blank`)}
            value={dayField.safeParse(typed[name]).data ?? null}
            error={errorOf(name)}
            style={styles.half}
            onChange={(day) => change({ [name]: day ?? '' })}
          />
        ))}
      </View>
      <View style={styles.pair}>
        <ProvinceField
          optional
          value={provinceField.safeParse(typed.province).data ?? null}
          error={errorOf('province')}
          style={styles.half}
          onChange={(province) => change({ province: province ?? '' })}
        />
        <TextField
          label={t('search.city')}
          value={typed.city ?? ''}
          error={errorOf('city')}
          autoCorrect={false}
          autoCapitalize="words"
          style={styles.half}
          onChangeText={(city) => change({ city })}
        />
      </View>
      <Choices
        label={t('search.venueType')}
        options={VENUE_TYPES.map((value) => ({ value, label: t(`common.venueType.${value}`) }))}
        chosen={venueTypes}
        error={
          Object.keys(faults ?? {}).some((name) => name.startsWith('venueType'))
            ? errorText('invalid')
            : undefined
        }
        onPress={(pressed) =>
          change({
            venueType: VENUE_TYPES.filter(
              (type) => venueTypes.includes(type) !== (type === pressed),
            ).join(),
          })
        }
      />
      <View style={styles.pair}>
        {(['priceMin', 'priceMax'] as const).map((name) => (
          <TextField
            key={name}
            label={t(`search.${name}`)}
            value={typed[name] ?? ''}
            error={errorOf(name)}
            inputMode="decimal"
            style={styles.price}
            onChangeText={(amount) => change({ [name]: amount, free: '' })}
          />
        ))}
      </View>
      <View style={styles.switchRow}>
        {/* The switch alone is too small for a thumb. */}
        <Text aria-hidden style={styles.switchLabel} onPress={() => setFree(!free)}>
          {t('search.free')}
        </Text>
        <Switch
          aria-label={t('search.free')}
          trackColor={{ false: outline, true: outline }}
          thumbColor={free ? highlight : inkSoft}
          value={free}
          onValueChange={setFree}
        />
      </View>
      {freeError ? <ErrorLine text={freeError} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: SPACE.m },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  half: { flex: 1, minWidth: 160 },
  price: { flex: 1, minWidth: 110 },
  switchRow: { flexDirection: 'row', alignItems: 'center' },
  switchLabel: { flex: 1, paddingVertical: SPACE.m },
})
