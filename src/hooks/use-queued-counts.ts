/** A resident's counts, with their unsynced entries included. */
import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ModuleProgress, ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { getDashboard } from '@/lib/api/generated/dashboard';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import {
  applyDeltasToCompetency,
  applyDeltasToDashboard,
  getEntryDeltas,
} from '@/lib/entries/queued-counts';

import { useCompetencies } from './use-competencies';
import type { LocalQuery } from './use-entries';
import { useQueueItems } from './use-sync';

export const RESIDENT_DASHBOARD_QUERY = queryOptions({
  queryKey: ['dashboard'],
  queryFn: () => getDashboard(),
  ...OFFLINE_QUERY_OPTIONS,
});

export function useResidentDashboard(): LocalQuery<ResidentDashboard> {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(RESIDENT_DASHBOARD_QUERY);
  const deltas = getEntryDeltas(useQueueItems(), dataUpdatedAt);
  const dashboard = data?.resident ? applyDeltasToDashboard(data.resident, deltas) : undefined;
  return { data: dashboard, error, fetchStatus, refetch };
}

export function useLocalCompetencies(residentId?: string): LocalQuery<ModuleProgress> {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useCompetencies(residentId);
  const deltas = getEntryDeltas(useQueueItems(), dataUpdatedAt);
  const progress = data && {
    ...data,
    results: data.results.map((competency) => applyDeltasToCompetency(competency, deltas)),
  };
  return { data: progress, error, fetchStatus, refetch };
}
