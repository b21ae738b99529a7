import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/**
 * A query that refetches only while its screen is focused. A visited tab stays mounted, so with
 * `useQuery` it would refetch after every write on any other screen.
 */
export function useScreenQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
