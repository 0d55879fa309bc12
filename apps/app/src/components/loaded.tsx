import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { failureOf } from '@/data/api'
import { errorText } from '@/locales/error-text'
import { SPACE } from '@/styles/metrics'
import { Button } from './ui/button'
import { Notice } from './ui/notice'

type Query<T> = { data: T | undefined; error: unknown; refetch(): unknown }

export function Spinner() {
  const { t } = useTranslation()
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
}

export function LoadFailure({
  query,
  title,
}: {
  query: Omit<Query<unknown>, 'data'>
  title?: string
}) {
  const { t } = useTranslation()
  const { error } = failureOf(query.error)
  return (
    <Notice
      icon={error === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? t('common.loadFailed')}
      text={errorText(error)}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  )
}

type LoadedProps<T> = {
  query: Query<T>
  failureTitle?: string
  waiting?: ReactNode
  /** For a screen that does not scroll by itself, where large text would push Retry off it. */
  fills?: boolean
  children(data: T): ReactNode
}

/** A query's data once there is any; until then a wait, or the failure with Retry. */
export function Loaded<T>({
  query,
  failureTitle,
  waiting = <Spinner />,
  fills = false,
  children,
}: LoadedProps<T>) {
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return waiting
  const failure = <LoadFailure query={query} title={failureTitle} />
  return fills ? <ScrollView>{failure}</ScrollView> : failure
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xxl } })
