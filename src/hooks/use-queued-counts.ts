/** A resident's counts, with their unsynced entries included. */
import { useQuery } from '@tanstack/react-query';

import type { ModuleProgress, ResidentDashboard } from '@/lib/api/generated/api.schemas';
import { getDashboard } from '@/lib/api/generated/dashboard';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import {
  applyDeltasToCompetency,
  applyDeltasToDashboard,
  type EntryDelta,
} from '@/lib/entries/queued-counts';

import { useCompetencies } from './use-competencies';
import { useEntryChanges, type LocalQuery } from './use-entries';

function useEntryDeltas(fetchedAt: number): EntryDelta[] {
  return useEntryChanges(fetchedAt).flatMap(({ original, current }) => [
    ...(original ? [{ entry: original, amount: -1 }] : []),
    ...(current ? [{ entry: current, amount: 1 }] : []),
  ]);
}

export function useResidentDashboard(): LocalQuery<ResidentDashboard> {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    queryKey: ['dashboard'],
    queryFn: () => getDashboard(),
    ...OFFLINE_QUERY_OPTIONS,
  });
  const deltas = useEntryDeltas(dataUpdatedAt);
  const dashboard = data?.resident ? applyDeltasToDashboard(data.resident, deltas) : undefined;
  return { data: dashboard, error, fetchStatus, refetch };
}

export function useLocalCompetencies(residentId?: string): LocalQuery<ModuleProgress> {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useCompetencies(residentId);
  const deltas = useEntryDeltas(dataUpdatedAt);
  const progress = data && {
    ...data,
    results: data.results.map((competency) => applyDeltasToCompetency(competency, deltas)),
  };
  return { data: progress, error, fetchStatus, refetch };
}
