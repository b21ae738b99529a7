import type { FetchStatus } from '@tanstack/react-query';

/** The part of a query's result that decides which state a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}
