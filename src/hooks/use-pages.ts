import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';

/** A list read a page at a time. The old results stay on screen while new ones are read. */
export function usePages<Cursor, Page extends { next?: Cursor }>(
  queryKey: QueryKey,
  loadPage: (cursor?: Cursor) => Promise<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: ({ next }: Page) => next,
    placeholderData: keepPreviousData,
  });
}
