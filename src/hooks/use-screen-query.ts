import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/**
 * A query that refetches only while its screen is focused. A visited tab stays mounted, so with
 * `useQuery` it would refetch after every write on any other screen. It is disabled, not
 * unsubscribed, so that its data is not garbage-collected under an open form.
 */
export function useScreenQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, enabled: useIsFocused() && options.enabled });
}
