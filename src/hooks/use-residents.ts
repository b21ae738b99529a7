import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FacultyDashboard, ResidentOverview } from '@/lib/api/generated/api.schemas';
import { getDashboard } from '@/lib/api/generated/dashboard';
import { getResidentOverview } from '@/lib/api/generated/residents';

export function useFacultyDashboard(): UseQueryResult<FacultyDashboard | undefined> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => getDashboard(),
    select: ({ faculty }) => faculty ?? undefined,
  });
}

export function useResidentOverview(residentId: string): UseQueryResult<ResidentOverview> {
  return useQuery({
    queryKey: ['resident-overview', residentId],
    queryFn: () => getResidentOverview(residentId),
  });
}
