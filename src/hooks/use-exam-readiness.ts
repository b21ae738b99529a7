import type { UseQueryResult } from '@tanstack/react-query';

import type { ExamReadiness } from '@/lib/api/generated/api.schemas';
import { getExamReadiness } from '@/lib/api/generated/exam-readiness';

import { useScreenQuery } from './use-screen-query';

export function useExamReadiness(residentId?: string): UseQueryResult<ExamReadiness> {
  return useScreenQuery({
    queryKey: ['exam-readiness', residentId],
    queryFn: () => getExamReadiness({ resident_id: residentId }),
  });
}
