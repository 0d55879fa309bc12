import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { Loaded, LoadFailure, Spinner } from './loaded'
import { CONTENT } from './screen'

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>
  header?: ReactElement
  empty: ReactElement
  renderItem(item: Item): ReactElement
}

/** A list that loads its next page near its end, with its waits and failures. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  empty,
  renderItem,
}: PagedListProps<Item>) {
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage, error } = query
  const footer = isFetchNextPageError ? (
    <LoadFailure query={{ error, refetch: fetchNextPage }} />
  ) : (
    <Spinner />
  )
  return (
    <FlatList
      data={query.data}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT.padded}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={hasNextPage ? footer : null}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() =>
        hasNextPage && !isFetchNextPageError && !isFetchingNextPage && fetchNextPage()
      }
    />
  )
}
