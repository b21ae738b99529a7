import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExamReadiness } from '@/lib/api/generated/api.schemas';
import { getExamReadiness } from '@/lib/api/generated/exam-readiness';

export function useExamReadiness(residentId?: string): UseQueryResult<ExamReadiness> {
  return useQuery({
    queryKey: ['exam-readiness', residentId],
    queryFn: () => getExamReadiness({ resident_id: residentId }),
  });
}
