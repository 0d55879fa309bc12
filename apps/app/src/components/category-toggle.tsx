import { CATEGORIES } from '@nearby/domain/vocabulary'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { chooseCategory, useCategory } from '@/data/preferences'
import { Segmented } from './ui/segmented'

const ICONS = { nightlife: 'weather-night', festival: 'white-balance-sunny' } as const

/** Chooses the category for the whole app, and with it the theme. */
export const CategoryToggle = memo(function CategoryToggle() {
  const { t } = useTranslation()
  const segments = CATEGORIES.map((value) => ({
    value,
    label: t(`common.category.${value}`),
    icon: ICONS[value],
    testID: `category-${value}`,
  }))
  return (
    <Segmented
      label={t('common.category.label')}
      segments={segments}
      value={useCategory()}
      onChange={chooseCategory}
    />
  )
})
