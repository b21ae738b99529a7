/** The signed-in admin's college. */
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { listAdminLog } from '@/lib/api/generated/admin-log';
import type {
  AdminLogEntry,
  CollegeOverview,
  DepartmentDetail,
  Specialty,
} from '@/lib/api/generated/api.schemas';
import { getCollegeOverview } from '@/lib/api/generated/college';
import { getDepartment, listDepartmentDetails } from '@/lib/api/generated/departments';
import { listSpecialties } from '@/lib/api/generated/specialties';

import { usePagedQuery } from './use-paged-query';
import { SIGN_UP_POLL_INTERVAL_MS } from './use-people';
import { useScreenQuery } from './use-screen-query';

export function useCollegeOverview(): UseQueryResult<CollegeOverview> {
  return useScreenQuery({
    queryKey: ['college', 'overview'],
    queryFn: () => getCollegeOverview(),
    refetchInterval: SIGN_UP_POLL_INTERVAL_MS,
  });
}

export function useDepartmentDetails(): UseQueryResult<DepartmentDetail[]> {
  return useScreenQuery({ queryKey: ['departments'], queryFn: () => listDepartmentDetails() });
}

export function useDepartmentDetail(departmentId: string): UseQueryResult<DepartmentDetail> {
  return useQuery({
    queryKey: ['departments', departmentId],
    queryFn: () => getDepartment(departmentId),
  });
}

export function useSpecialties(): UseQueryResult<Specialty[]> {
  return useQuery({ queryKey: ['specialties'], queryFn: () => listSpecialties() });
}

export function useAdminLog(search: string): UseInfiniteQueryResult<AdminLogEntry[]> {
  return usePagedQuery(['admin-log', search], (cursor) => listAdminLog({ search, cursor }));
}
