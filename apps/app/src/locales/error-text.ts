import i18next from 'i18next'
import { LANGUAGE } from '.'

/** The sentence for an error code: from `<subject>.errors` if it is there, else from `errors`. */
export function errorText(code: string, subject?: string): string {
  const lookUp = (key: string): string | undefined =>
    i18next.getResource(LANGUAGE, 'translation', key)
  return (
    (subject && lookUp(`${subject}.errors.${code}`)) ||
    lookUp(`errors.${code}`) ||
    i18next.t('errors.server_error')
  )
}
