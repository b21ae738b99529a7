import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ModuleProgress } from '@/lib/api/generated/api.schemas';
import { listCompetencies } from '@/lib/api/generated/competencies';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';

import { useAccount } from './use-account';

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
