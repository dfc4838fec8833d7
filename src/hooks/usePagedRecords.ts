import { readRecords } from '@/services/firebase/records';
import type { RecordQuery } from '@domain/query';
import type { CollectionName, Collections } from '@domain/records/collections';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { STORED } from './stored';

/** A long list, read `wanted.limit` records at a time. `more` is for `ListFrame`. */
export function usePagedRecords<Name extends CollectionName>(
  wanted: RecordQuery<Name>,
  storedAs?: string,
  { enabled = true } = {},
) {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: ['pages', storedAs ?? wanted],
    queryFn: ({ pageParam }) =>
      readRecords(wanted, (pageParam ?? undefined) as Collections[Name] | undefined),
    enabled,
    initialPageParam: null as unknown,
    getNextPageParam: (page) => (page.length === wanted.limit ? page.at(-1) : null),
    ...(storedAs && STORED),
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page), [data]),
    error,
    refetch,
    more: hasNextPage ? { load: () => void fetchNextPage(), busy: isFetchingNextPage } : undefined,
  };
}
