import { searchQuery, type TypedFilters } from '@nearby/domain/contracts/search'
import { t } from 'i18next'
import { provinceText } from '@/components/province-picker'
import { dayAndMonth, priceText } from '@/locales/formats'

/** The filters in one line, as `Rimini (RN) · Club · €0–15`. */
export function filterSummary(filters: TypedFilters): string {
  const { data } = searchQuery.safeParse(filters)
  if (!data) return ''
  const { category, from, to, province, city, venueType, priceMin, priceMax, free } = data
  return [
    category && t(`common.category.${category}`),
    from && t('search.fromDay', { day: dayAndMonth(from) }),
    to && t('card.untilDate', { day: dayAndMonth(to) }),
    city,
    province ? provinceText(province) : !city && t('common.province.any'),
    venueType?.map((type) => t(`common.venueType.${type}`)).join(', '),
    priceMax === null
      ? priceMin && `${priceText({ priceMin, priceMax })}+`
      : priceText({ priceMin: priceMin ?? 0, priceMax }),
    free && t('search.free'),
  ]
    .filter(Boolean)
    .join(' · ')
}
