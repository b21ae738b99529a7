import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FacultyDashboard, ResidentOverview } from '@/lib/api/generated/api.schemas';
import { getDashboard, getUnreadyResidents } from '@/lib/api/generated/dashboard';
import { getResidentOverview } from '@/lib/api/generated/residents';

import { useAccount } from './use-account';
import { useScreenQuery } from './use-screen-query';

export function useFacultyDashboard(): UseQueryResult<FacultyDashboard | undefined> {
  return useScreenQuery({
    queryKey: ['dashboard'],
    queryFn: () => getDashboard(),
    select: ({ faculty }) => faculty ?? undefined,
  });
}

export function useUnreadyResidentIds(enabled: boolean): UseQueryResult<string[]> {
  return useScreenQuery({
    queryKey: ['unready-residents'],
    queryFn: async () => (await getUnreadyResidents()).resident_ids,
    enabled,
  });
}

export function useResidentOverview(residentId: string): UseQueryResult<ResidentOverview> {
  return useScreenQuery({
    queryKey: ['resident-overview', residentId],
    queryFn: () => getResidentOverview(residentId),
  });
}

/** Returns the name of `residentId` for faculty. A resident needs none on their own records. */
export function useResidentName(residentId: string | undefined): string | undefined {
  const isResident = useAccount().role === 'resident';
  return useQuery({
    queryKey: ['resident-overview', residentId],
    queryFn: residentId && !isResident ? () => getResidentOverview(residentId) : skipToken,
    select: ({ standing }) => standing.resident.full_name,
    staleTime: Infinity,
  }).data;
}
