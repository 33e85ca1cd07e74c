import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { use, useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import type { Db } from '../database/open';
import { useSession } from '../session/session';
import { staleTime } from './liveReads';

export interface Loading<T> {
  /** Undefined until the first read has ended. */
  data: T | undefined;
  error: unknown;
  refetch(): unknown;
}

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last result while a new key loads, as a search wants. */
  keepPrevious?: boolean;
}

/** Screens further down the stack stay mounted. They catch up when they come back, and cost nothing till then. */
export function useIsInView(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const listeners = [navigation?.addListener('focus', changed), navigation?.addListener('blur', changed)];
      return () => listeners.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Reads from the device's database, and again whenever a table that the read used changes. The key must hold
 * every value that the read depends on. A read gives null, not undefined, for "nothing".
 */
export function useRead<T extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (db: Db, userId: string) => Promise<T>,
  { enabled, keepPrevious }: ReadOptions = {},
): Loading<T> {
  const { reads, userId, queryClient } = useSession();
  const [outdatedAtFirst] = useState(() => queryClient.getQueryState(queryKey)?.isInvalidated);
  const query = useQuery<T>({
    queryKey,
    queryFn: () => reads.run(queryKey, (db) => read(db, userId)),
    staleTime,
    subscribed: useIsInView(),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  // A form starts from the first data that it gets, so that must never be a cached earlier state.
  const withheld = outdatedAtFirst && !query.isFetchedAfterMount && query.isStale && !query.isPlaceholderData;
  return { data: withheld ? undefined : query.data, error: query.error, refetch: query.refetch };
}

export const PAGE_SIZE = 40;

/** Like `useRead`, for a long list. `readPage` gives up to `PAGE_SIZE` items that follow `last`. */
export function usePages<T>(
  queryKey: QueryKey,
  readPage: (db: Db, last: T | null) => Promise<T[]>,
  { enabled, keepPrevious }: ReadOptions = {},
): Loading<T[]> & { loadMore(): void } {
  const { reads } = useSession();
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => reads.run(queryKey, (db) => readPage(db, pageParam.last)),
    initialPageParam: { last: null as T | null },
    getNextPageParam: (page: T[]) => (page.length < PAGE_SIZE ? undefined : { last: page.at(-1) ?? null }),
    staleTime,
    subscribed: useIsInView(),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    loadMore: useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]),
  };
}
