import type { Point } from '@nearby/domain/distance'
import { provinceAt } from '@nearby/domain/province-at'
import { provinceOf } from '@nearby/domain/provinces'
import { readPoint, writePoint } from '@nearby/domain/typed-point'
import { useEffect, useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCanDrawMap } from '@/components/map/map-frame'
import { PinPlacer } from '@/components/map/place-map'
import { ProvinceField } from '@/components/province-picker'
import { Heading, Text } from '@/components/ui/text'
import { failureOf } from '@/data/api'
import { usePlaceOf } from '@/data/organiser'
import { errorText } from '@/locales/error-text'
import { TextEntry, useField } from './fields'
import type { PlaceValues } from './form-values'

const TYPING_PAUSE_MS = 400
const ADDRESS_FIELDS = ['address', 'city', 'province'] as const

function useAfterPause<T>(value: T): T {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [value])
  return settled
}

/** The address, and the pin that it leads to. */
export function PlaceFields({ businessId }: { businessId?: string }) {
  const { t } = useTranslation()
  const form = useFormContext<PlaceValues>()
  const [address, city] = useWatch<PlaceValues, ['address', 'city']>({ name: ['address', 'city'] })
  const province = useField('province')
  const pin = useField('pin')
  const lookUp = usePlaceOf({
    address: useAfterPause(address),
    city: useAfterPause(city),
    province: province.value,
    businessId,
  })

  // A pin belongs to the address that it was placed for, and a province to its town.
  useEffect(
    () =>
      form.watch((_, { name, type }) => {
        if (type !== 'change' || !ADDRESS_FIELDS.some((field) => field === name)) return
        form.setValue('pin', '')
        if (name === 'city') form.setValue('province', null)
      }).unsubscribe,
    [form],
  )

  function placePin(point: Point) {
    pin.onChange(writePoint(point))
    // The pin answers a town that was not found.
    if (form.formState.isSubmitted) void form.trigger()
  }

  const typed = readPoint(pin.value)
  const placed = typed && provinceAt(typed) ? typed : null
  const found = city.trim() && !lookUp.error ? lookUp.data : undefined
  const [miss] = Object.values(failureOf(lookUp.error).fields ?? {})
  const note =
    placed || found?.precision === 'exact'
      ? t('business.place.exact')
      : found
        ? t('business.place.town', { town: `${found.city} (${found.province})` })
        : miss && errorText(miss, 'business')

  return (
    <>
      <Heading level={2}>{t('business.place.title')}</Heading>
      <TextEntry name="address" label={t('business.place.address')} autoCorrect={false} />
      <TextEntry
        name="city"
        label={t('business.place.city')}
        autoCorrect={false}
        autoCapitalize="words"
      />
      <ProvinceField {...province} value={province.value ?? found?.province ?? null} />
      {note ? (
        <Text role="status" variant="small" tone="inkSoft">
          {note}
        </Text>
      ) : null}
      <PinPlacer
        pin={placed ?? found ?? null}
        near={province.value ? provinceOf(province.value).capital : null}
        onPlace={placePin}
      />
      <TextEntry
        name="pin"
        label={t('business.place.pin')}
        hint={t(useCanDrawMap() ? 'business.place.pinHint' : 'business.place.pasteHint')}
        autoCorrect={false}
        autoCapitalize="none"
      />
    </>
  )
}
