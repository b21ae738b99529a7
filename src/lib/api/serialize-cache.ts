import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { countJsonBytes, takeWithinBytes } from '@/lib/storage/json-size';

/** Android gives AsyncStorage 6 MB in all, and the offline queue must have room. */
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_BYTES_PER_CHARACTER = 3;

/** Leaves out the largest queries if the cache would exceed MAX_CACHE_BYTES. */
export function serializeCache(cache: PersistedClient): string {
  const json = JSON.stringify(cache);
  if (json.length * MAX_BYTES_PER_CHARACTER <= MAX_CACHE_BYTES) return json;

  const emptyCache = { ...cache, clientState: { mutations: [], queries: [] } };
  const smallestFirst = cache.clientState.queries
    .map((query) => ({ query, byteCount: countJsonBytes(query) }))
    .sort((first, second) => first.byteCount - second.byteCount)
    .map(({ query }) => query);
  const queries = takeWithinBytes(smallestFirst, MAX_CACHE_BYTES - countJsonBytes(emptyCache));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}
