import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { createPagedQueryOptions, type FetchPage } from '@/lib/api/pagination';

/** Loads a cursor-paginated list. Like `useScreenQuery`, it refetches only while focused. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
): UseInfiniteQueryResult<Item[]> {
  const options = createPagedQueryOptions(queryKey, fetchPage);
  return useInfiniteQuery({ ...options, enabled: useIsFocused() });
}
