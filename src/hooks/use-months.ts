import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Entry,
  EntryStatus,
  ListMonthsParams,
  Month,
  MonthDetail,
  MonthSignOffResult,
  MonthSummary,
} from '@/lib/api/generated/api.schemas';
import { listEntries } from '@/lib/api/generated/entries';
import {
  getMonthDetail,
  getMonthSummary,
  listMonths,
  signOffMonths,
} from '@/lib/api/generated/monthly-verifications';
import { MAX_PAGE_SIZE } from '@/lib/api/pagination';
import { getMonthEnd } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

import { usePagedQuery } from './use-paged-query';
import { useScreenQuery } from './use-screen-query';

export function useMonths(params: ListMonthsParams): UseInfiniteQueryResult<Month[]> {
  return usePagedQuery(['months', params], (cursor) =>
    listMonths({ ...params, page_size: MAX_PAGE_SIZE, cursor }),
  );
}

export function useMonthSummary(residentId?: string): UseQueryResult<MonthSummary> {
  return useScreenQuery({
    queryKey: ['month-summary', residentId],
    queryFn: () => getMonthSummary({ resident_id: residentId }),
  });
}

export function useMonthDetail(monthId: string): UseQueryResult<MonthDetail> {
  return useQuery({ queryKey: ['month', monthId], queryFn: () => getMonthDetail(monthId) });
}

export function useMonthEntries(
  { resident_id, month }: Month,
  statuses: EntryStatus[],
): UseInfiniteQueryResult<Entry[]> {
  return usePagedQuery(['month-entries', resident_id, month, statuses], (cursor) =>
    listEntries({
      resident_id,
      start_date: month,
      end_date: getMonthEnd(month),
      status: statuses,
      ordering: 'oldest',
      page_size: MAX_PAGE_SIZE,
      cursor,
    }),
  );
}

function showSignOffResult(result: MonthSignOffResult): void {
  const summary = `${formatCount(result.signed_off_count, 'month')} signed off`;
  if (result.unreviewed_months.length === 0) return showSuccessToast(summary);
  const names = [...new Set(result.unreviewed_months.map((month) => month.resident_name))];
  showErrorToast(
    `${formatCount(result.unreviewed_months.length, 'month')} not signed off`,
    `Review the new entries from ${names.join(', ')} first. ${summary}.`,
  );
}

/** Signs the months with the given ids, and shows the result in a toast. */
export function useMonthSignOff(): UseMutationResult<MonthSignOffResult, Error, string[]> {
  return useMutation({ mutationFn: (ids) => signOffMonths({ ids }), onSuccess: showSignOffResult });
}
