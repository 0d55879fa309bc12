import { t } from 'i18next'
import { showToast } from './ui/toast'

/** Says so when the device has nothing to open a page, a number or a place with. */
export const orSayUnopened = (opening: Promise<unknown>): void =>
  void opening.catch(() => showToast(t('venue.unopened')))
