import type { Query } from '@tanstack/react-query';

import { isAccessDenied } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';

/** Starts the key of every query that queued items are applied to. */
export const RECORDS_KEY = 'records';

function isOutdated({ state }: Query): boolean {
  return state.isInvalidated && !isAccessDenied(state.error);
}

/** Refetches what is on screen. Returns whether every cached list now has the synced writes. */
export async function refreshCache(): Promise<boolean> {
  const queryKey = [RECORDS_KEY];
  // A request that began before a write was confirmed would be cached as fresh.
  await queryClient.cancelQueries({ type: 'active', predicate: (query) => !query.isStatic() });
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries();
  const mountedQueries = queryClient.getQueryCache().findAll({ queryKey, type: 'active' });
  if (mountedQueries.some(isOutdated)) return false;
  queryClient.removeQueries({ queryKey, type: 'inactive', predicate: isOutdated });
  return true;
}
