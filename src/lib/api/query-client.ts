import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  type Query,
} from '@tanstack/react-query';

import { cacheStorage } from '@/lib/storage/cache-storage';

import { ApiError, createConnectionError, isAccessDenied } from './errors';
import { serializeCache } from './serialize-cache';

const STALE_TIME_MS = 15_000;

/** Keeps a query's data on the device, so that it opens without a connection. */
export const OFFLINE_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    // The user's access has ended, so no header or action may keep using the cached data.
    onError: (error, query) => {
      if (isAccessDenied(error)) query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    onMutate: (_variables, mutation) => {
      if (!onlineManager.isOnline() && !mutation.meta?.isLocal) throw createConnectionError();
    },
    // One write changes lists, counts and dashboards. Only mounted queries refetch.
    onSuccess: (_data, _variables, _context, mutation) => {
      if (!mutation.meta?.isLocal) void queryClient.invalidateQueries();
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.isConnectionError,
    },
    // The default pauses an offline mutation, and would apply it later without the user watching.
    mutations: { networkMode: 'always' },
    hydrate: { queries: OFFLINE_QUERY_OPTIONS },
    dehydrate: {
      shouldDehydrateQuery: (query: Query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  },
});

export const queryPersister = createAsyncStoragePersister({
  storage: cacheStorage,
  key: 'countersign.cache',
  serialize: serializeCache,
});

/** Refetches what is on screen now, and everything else when it is next shown. */
export function invalidateAllQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await queryPersister.removeClient();
}
