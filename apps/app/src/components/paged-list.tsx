import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { Loaded } from './loaded'
import { pagingProps } from './paging'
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
  return (
    <FlatList
      data={query.data}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT.padded}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      renderItem={({ item }) => renderItem(item)}
      {...pagingProps(query)}
    />
  )
}
