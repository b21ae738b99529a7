import { useState } from 'react';

import type { FacultyDashboard } from '@/lib/api/generated/api.schemas';
import { groupResidents, type ResidentFilter, type ResidentGroup } from '@/lib/residents/filters';

export interface ResidentFilterState {
  searchText: string;
  setSearchText: (searchText: string) => void;
  filter: ResidentFilter;
  setFilter: (filter: ResidentFilter) => void;
  groups: ResidentGroup[];
  selectedGroup: ResidentGroup | undefined;
}

/** Until the user chooses a filter, it shows those who need attention, and searches everyone. */
export function useResidentFilter(dashboard: FacultyDashboard | undefined): ResidentFilterState {
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setFilter] = useState<ResidentFilter | null>(null);
  const isAttentionNeeded = dashboard?.residents.some((standing) => standing.needs_attention);
  const filter = chosenFilter ?? (isAttentionNeeded && !searchText ? 'attention' : 'all');
  const groups = dashboard ? groupResidents(dashboard, searchText) : [];
  const selectedGroup = groups.find(({ value }) => value === filter);
  return { searchText, setSearchText, filter, setFilter, groups, selectedGroup };
}
