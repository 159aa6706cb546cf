import type {Page} from '@plumtill/domain';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {refreshQueries} from '../../services/queryClient';
import {Button, Spinner} from '../ui';
import {ItemList, type ItemListProps} from './ItemList';
import {getDisplayableData, QueryState} from './QueryState';

interface PagedListProps<Item> extends Pick<
  ItemListProps<Item>,
  'renderItem' | 'getKey' | 'empty' | 'header'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

export function PagedList<Item>({query, empty, ...listProps}: PagedListProps<Item>) {
  const data = getDisplayableData(query);
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
  const hasNextPage = query.hasNextPage && items.length > 0;

  async function loadNextPage() {
    // During a refetch, fetchNextPage only waits for it, so a second call fetches the page.
    if (query.isRefetching) {
      await query.fetchNextPage({cancelRefetch: false});
    }
    await query.fetchNextPage({cancelRefetch: false});
  }

  const nextPageFooter = query.isFetching ? (
    <Spinner />
  ) : (
    <Button label="Show more" variant="text" onPress={loadNextPage} />
  );
  return (
    <ItemList
      {...listProps}
      items={items}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      footer={hasNextPage ? nextPageFooter : null}
      onRefresh={refreshQueries}
      onEndReached={hasNextPage && !query.isError ? loadNextPage : undefined}
    />
  );
}
