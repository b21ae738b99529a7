import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useUnreadyResidentIds } from '@/hooks/use-residents';
import type { ResidentStanding } from '@/lib/api/generated/api.schemas';
import {
  COMMON_FILTERS,
  createReadinessFilter,
  groupResidents,
  residentFilterSchema,
  type ResidentFilter,
  type ResidentGroup,
} from '@/lib/residents/filters';

export interface ResidentFilterState {
  searchText: string;
  setSearchText: (searchText: string) => void;
  filter: ResidentFilter;
  setFilter: (filter: ResidentFilter) => void;
  groups: ResidentGroup[];
  selectedGroup: ResidentGroup | undefined;
  /** Null unless the readiness filter is selected, because only that filter loads it. */
  readinessQuery: UseQueryResult | null;
}

function setFilter(filter: ResidentFilter): void {
  router.setParams({ filter });
}

/** Until the user chooses a filter, it shows those who need attention, and searches everyone. */
export function useResidentFilter(standings: readonly ResidentStanding[]): ResidentFilterState {
  const { role } = useAccount();
  const [searchText, setSearchText] = useState('');
  const { data: chosenFilter } = residentFilterSchema.safeParse(useLocalSearchParams().filter);
  const isAttentionNeeded = standings.some((standing) => standing.needs_attention);
  const filter = chosenFilter ?? (isAttentionNeeded && !searchText ? 'attention' : 'all');

  const unreadyIdsQuery = useUnreadyResidentIds(role === 'hod' && filter === 'notReady');
  const readinessQuery = unreadyIdsQuery.isEnabled ? unreadyIdsQuery : null;
  const hodFilters = role === 'hod' ? [createReadinessFilter(readinessQuery?.data)] : [];

  const groups = groupResidents(standings, [...COMMON_FILTERS, ...hodFilters], searchText);
  const selectedGroup = groups.find(({ value }) => value === filter);
  return { searchText, setSearchText, filter, setFilter, groups, selectedGroup, readinessQuery };
}
