import type { EventSummary } from '@nearby/domain/contracts/event'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { EventList } from './event-list'
import { pagingProps } from './paging'

type PagedEventsProps = ComponentProps<typeof EventList> & {
  events: EventSummary[]
  query: UseInfiniteQueryResult
}

/** Loads the query's next page as the end comes near. */
export function PagedEvents({ query, ...list }: PagedEventsProps) {
  const { t } = useTranslation()
  return <EventList {...list} {...pagingProps(query, t('common.eventsLoadFailed'))} />
}
