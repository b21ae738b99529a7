/** The colleges, departments and specialties that a profile can name. */
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { College, Department, Specialty } from '@/lib/api/generated/api.schemas';
import { listColleges, listDepartments } from '@/lib/api/generated/colleges';
import { listOfferedSpecialties } from '@/lib/api/generated/departments';

export function useColleges(): UseQueryResult<College[]> {
  return useQuery({ queryKey: ['colleges'], queryFn: () => listColleges() });
}

export function useDepartments(collegeId: string | undefined): UseQueryResult<Department[]> {
  return useQuery({
    queryKey: ['colleges', collegeId, 'departments'],
    queryFn: collegeId ? () => listDepartments(collegeId) : skipToken,
  });
}

export function useOfferedSpecialties(
  departmentId: string | undefined,
): UseQueryResult<Specialty[]> {
  return useQuery({
    queryKey: ['departments', departmentId, 'specialties'],
    queryFn: departmentId ? () => listOfferedSpecialties(departmentId) : skipToken,
  });
}
