import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  QuarterAppraisals,
  QuarterDetail,
  ResidentAppraisals,
} from '@/lib/api/generated/api.schemas';
import { getQuarterAppraisals, getResidentAppraisals } from '@/lib/api/generated/appraisals';
import { getQuarterDetail } from '@/lib/api/generated/residents';
import type { QuarterKey } from '@/lib/appraisals/quarters';

import { useScreenQuery } from './use-screen-query';

/** Without `quarter`, the server chooses the latest one that is due. */
export function useQuarterAppraisals(quarter?: QuarterKey): UseQueryResult<QuarterAppraisals> {
  const params = { year: quarter?.year, quarter: quarter?.number };
  return useScreenQuery({
    queryKey: ['quarter-appraisals', params],
    queryFn: () => getQuarterAppraisals(params),
  });
}

export function useResidentAppraisals(residentId?: string): UseQueryResult<ResidentAppraisals> {
  return useQuery({
    queryKey: ['resident-appraisals', residentId],
    queryFn: () => getResidentAppraisals({ resident_id: residentId }),
  });
}

export function useQuarterDetail(
  residentId: string,
  { year, number }: QuarterKey,
): UseQueryResult<QuarterDetail> {
  return useQuery({
    queryKey: ['quarter-detail', residentId, year, number],
    queryFn: () => getQuarterDetail(residentId, year, number),
    // The form takes its initial values from this data, so it must not open on a cached draft.
    gcTime: 0,
  });
}
