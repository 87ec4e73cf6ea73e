import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';
import type {SqlReader} from '../services/database/Database';
import type {
  Page,
  PageCursor,
  PageRequest,
} from '../services/database/queries/paging';
import {useStableItems} from './useStableItems';

export interface PagedQuery<Item> {
  /** Undefined while the first page loads. An unchanged item keeps its identity. */
  items: Item[] | undefined;
  error: Error | null;
  refetch(): void;
  loadNextPage(): void;
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** `useLocalQuery` for a list that loads page by page. */
export function usePagedQuery<Item extends {id: string}>(
  key: QueryKey,
  readPage: (reader: SqlReader, request: PageRequest) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const {database} = useWorkspace();
  const {data, error, refetch, fetchNextPage, hasNextPage} = useInfiniteQuery({
    queryKey: ['local', ...key],
    queryFn: ({pageParam}) =>
      database.readSnapshot(reader => readPage(reader, {cursor: pageParam})),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages<Item>,
  });

  const loadNextPage = useCallback(() => {
    if (hasNextPage) {
      // Cancelling a running refresh would leave the loaded pages outdated.
      void fetchNextPage({cancelRefetch: false});
    }
  }, [hasNextPage, fetchNextPage]);

  return {items: useStableItems(data), error, refetch, loadNextPage};
}
