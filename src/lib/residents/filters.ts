import { z } from 'zod';

import type { ResidentStanding } from '@/lib/api/generated/api.schemas';
import { containsWords } from '@/lib/text';

export const residentFilterSchema = z.enum([
  'attention',
  'all',
  'pending',
  'overdue',
  'missingWeeks',
  'appraisalDue',
  'notReady',
]);

export type ResidentFilter = z.infer<typeof residentFilterSchema>;

interface FilterDefinition {
  value: ResidentFilter;
  label: string;
  emptyTitle: string;
  /** Undefined until the filter's own data has loaded. */
  matches?: (standing: ResidentStanding) => boolean;
}

export interface ResidentGroup extends FilterDefinition {
  standings: ResidentStanding[];
  count?: number;
}

export const COMMON_FILTERS: FilterDefinition[] = [
  {
    value: 'attention',
    label: 'Needs attention',
    emptyTitle: 'Everyone is up to date',
    matches: (standing) => standing.needs_attention,
  },
  { value: 'all', label: 'All', emptyTitle: 'No residents', matches: () => true },
  {
    value: 'pending',
    label: 'Pending',
    emptyTitle: 'Nobody is waiting for a review',
    matches: (standing) => standing.pending_entry_count + standing.pending_thesis_count > 0,
  },
  {
    value: 'overdue',
    label: 'Overdue',
    emptyTitle: 'No month is overdue',
    matches: (standing) => standing.overdue_months.length > 0,
  },
  {
    value: 'missingWeeks',
    label: 'Missing weeks',
    emptyTitle: 'Nobody has a missing week',
    matches: (standing) => standing.missing_week_count > 0,
  },
  {
    value: 'appraisalDue',
    label: 'Appraisal due',
    emptyTitle: 'No appraisal is due',
    matches: (standing) => standing.due_quarters.length > 0,
  },
];

export function createReadinessFilter(unreadyIds: string[] | undefined): FilterDefinition {
  return {
    value: 'notReady',
    label: 'Final year, not ready',
    emptyTitle: 'No final-year resident is behind',
    matches: unreadyIds && (({ resident }) => unreadyIds.includes(resident.id)),
  };
}

/** Applies each of `filters` to the residents whose name matches `searchText`. */
export function groupResidents(
  allStandings: readonly ResidentStanding[],
  filters: readonly FilterDefinition[],
  searchText: string,
): ResidentGroup[] {
  const namedStandings = allStandings.filter(({ resident }) =>
    containsWords(resident.full_name, searchText),
  );
  return filters.map((filter) => {
    const standings = filter.matches && namedStandings.filter(filter.matches);
    return { ...filter, standings: standings ?? [], count: standings?.length };
  });
}
