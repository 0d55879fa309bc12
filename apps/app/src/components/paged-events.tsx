import type { EventSummary } from '@nearby/domain/contracts/event'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { EventList } from './event-list'
import { LoadFailure, Spinner } from './loaded'

type PagedEventsProps = ComponentProps<typeof EventList> & {
  events: EventSummary[]
  query: UseInfiniteQueryResult
}

/** Loads the query's next page as the end comes near. */
export function PagedEvents({ query, ...list }: PagedEventsProps) {
  const { t } = useTranslation()
  const { hasNextPage, isFetching, isFetchNextPageError, error, fetchNextPage } = query
  const stuck = isFetchNextPageError && !isFetching
  return (
    <EventList
      {...list}
      onEndReached={() => hasNextPage && !isFetching && !stuck && fetchNextPage()}
      ListFooterComponent={
        stuck ? (
          <LoadFailure
            title={t('common.eventsLoadFailed')}
            query={{ error, refetch: fetchNextPage }}
          />
        ) : hasNextPage ? (
          <Spinner />
        ) : null
      }
    />
  )
}
