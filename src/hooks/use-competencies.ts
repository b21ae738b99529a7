import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ModuleProgress } from '@/lib/api/generated/api.schemas';
import { listCompetencies } from '@/lib/api/generated/competencies';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { QueryResult } from '@/lib/api/query-result';
import { applyDeltasToCompetency, getEntryDeltas } from '@/lib/entries/queued-counts';

import { useAccount } from './use-account';
import { useQueueItems } from './use-sync';

/** Loads a resident's module with their progress. The user's own is also kept for offline use. */
export function useCompetencies(residentId?: string): UseQueryResult<ModuleProgress> {
  const account = useAccount();
  const params = { resident_id: residentId ?? account.id };
  return useQuery({
    queryKey: ['competencies', params],
    queryFn: () => listCompetencies(params),
    ...(params.resident_id === account.id && OFFLINE_QUERY_OPTIONS),
  });
}

export function useLocalCompetencies(residentId?: string): QueryResult<ModuleProgress> {
  'use memo';
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useCompetencies(residentId);
  const items = useQueueItems();
  const deltas = getEntryDeltas(items, dataUpdatedAt);
  const progress = data && {
    ...data,
    results: data.results.map((competency) => applyDeltasToCompetency(competency, deltas)),
  };
  return { data: progress, error, fetchStatus, refetch };
}
