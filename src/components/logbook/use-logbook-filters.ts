import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useSearchToggle, type SearchToggle } from '@/components/ui/use-search-toggle';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { EntryStatus, EntryType, type ListEntriesParams } from '@/lib/api/generated/api.schemas';
import { shiftDate } from '@/lib/dates';

const paramsSchema = z.object({
  status: z.enum(EntryStatus).optional().catch(undefined),
  type: z.enum(EntryType).optional().catch(undefined),
  week: z.iso.date().optional().catch(undefined),
});

type FilterParams = z.infer<typeof paramsSchema>;

export interface LogbookFilters extends FilterParams {
  search: SearchToggle;
  isActive: boolean;
  queryParams: ListEntriesParams;
  clearFilters: () => void;
}

export function setLogbookFilters(changes: FilterParams): void {
  router.setParams(changes);
}

/** The filters are route parameters, so that other screens can link to a filtered list. */
function useFilterParams(): FilterParams {
  return paramsSchema.parse(useLocalSearchParams());
}

export function useLogbookFilters(): LogbookFilters {
  'use memo';
  const { status, type, week } = useFilterParams();
  const search = useSearchToggle('Title, diagnosis, case or notes');
  const searchText = useDebouncedValue(search.text.trim());

  return {
    status,
    type,
    week,
    search,
    isActive: Boolean(status || type || week || searchText),
    queryParams: {
      status: status && [status],
      type: type && [type],
      start_date: week,
      end_date: week && shiftDate(week, 6),
      search: searchText || undefined,
    },
    clearFilters: () => {
      search.close();
      setLogbookFilters({ status: undefined, type: undefined, week: undefined });
    },
  };
}
