/** A resident's counts, with their unsynced entries included. */
import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { getDashboard } from '@/lib/api/generated/dashboard';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { QueryResult } from '@/lib/api/query-result';
import { applyDeltasToDashboard, getEntryDeltas } from '@/lib/entries/queued-counts';

import { useQueueItems } from './use-sync';

export const RESIDENT_DASHBOARD_QUERY = queryOptions({
  queryKey: ['dashboard'],
  queryFn: () => getDashboard(),
  ...OFFLINE_QUERY_OPTIONS,
});

export function useResidentDashboard(): QueryResult<ResidentDashboard> {
  'use memo';
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(RESIDENT_DASHBOARD_QUERY);
  const items = useQueueItems();
  const deltas = getEntryDeltas(items, dataUpdatedAt);
  const dashboard = data?.resident ? applyDeltasToDashboard(data.resident, deltas) : undefined;
  return { data: dashboard, error, fetchStatus, refetch };
}
