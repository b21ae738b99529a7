import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FacultyDashboard, ResidentOverview } from '@/lib/api/generated/api.schemas';
import { getDashboard, getUnreadyResidents } from '@/lib/api/generated/dashboard';
import { getResidentOverview } from '@/lib/api/generated/residents';

export function useFacultyDashboard(): UseQueryResult<FacultyDashboard | undefined> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => getDashboard(),
    select: ({ faculty }) => faculty ?? undefined,
  });
}

export function useUnreadyResidentIds(enabled: boolean): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['unready-residents'],
    queryFn: async () => (await getUnreadyResidents()).resident_ids,
    enabled,
  });
}

export function useResidentOverview(residentId: string): UseQueryResult<ResidentOverview> {
  return useQuery({
    queryKey: ['resident-overview', residentId],
    queryFn: () => getResidentOverview(residentId),
  });
}
