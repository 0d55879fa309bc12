import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { LoadFailure, Spinner } from './loaded'

/** The props that make a list load the query's next page as its end comes near. */
export function pagingProps(query: UseInfiniteQueryResult, failureTitle?: string) {
  const { hasNextPage, isFetching, isFetchNextPageError, error, fetchNextPage } = query
  const stuck = isFetchNextPageError && !isFetching
  const footer = stuck ? (
    <LoadFailure title={failureTitle} query={{ error, refetch: fetchNextPage }} />
  ) : (
    <Spinner />
  )
  return {
    ListFooterComponent: hasNextPage ? footer : null,
    onEndReached: () => hasNextPage && !isFetching && !stuck && fetchNextPage(),
  }
}
