import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePeople, usePeopleCounts } from '@/hooks/use-people';
import { PEOPLE_FILTERS, type PeopleFilter } from '@/lib/admin/people';
import type { PeopleCounts, Person } from '@/lib/api/generated/api.schemas';

export interface PeopleSearch {
  text: string;
  filter: PeopleFilter;
  /** Empty for all departments. */
  departmentId: string;
  counts: PeopleCounts | undefined;
  query: UseInfiniteQueryResult<Person[]>;
  setText: (text: string) => void;
  setFilter: (filter: PeopleFilter) => void;
  setDepartmentId: (departmentId: string) => void;
  refetch: () => Promise<unknown>;
}

/** The filters are route parameters, so that other screens can link to them. */
export function usePeopleSearch(): PeopleSearch {
  const params = useLocalSearchParams<{ filter?: string; departmentId?: string }>();
  const [text, setText] = useState('');
  const criteria = {
    search: useDebouncedValue(text.trim()) || undefined,
    department_id: params.departmentId || undefined,
  };
  const countsQuery = usePeopleCounts(criteria);
  const waitingCount = countsQuery.data?.waiting;
  // The first count chooses the default, so that polling and searching do not switch the filter.
  const [initialWaitingCount, setInitialWaitingCount] = useState(waitingCount);
  if (initialWaitingCount === undefined && waitingCount !== undefined) {
    setInitialWaitingCount(waitingCount);
  }
  const defaultFilter = initialWaitingCount === 0 ? 'total' : 'waiting';
  const filter =
    PEOPLE_FILTERS.find(({ value }) => value === params.filter)?.value ?? defaultFilter;
  const query = usePeople({ ...criteria, group: filter === 'total' ? undefined : filter });
  const { refetch: refetchPeople } = query;

  // Only the counts are polled. The list follows when they show a new sign-up.
  useEffect(() => {
    void refetchPeople({ cancelRefetch: false });
  }, [refetchPeople, waitingCount]);

  return {
    text,
    filter,
    departmentId: params.departmentId ?? '',
    counts: countsQuery.data,
    query,
    setText,
    setFilter: (newFilter) => router.setParams({ filter: newFilter }),
    setDepartmentId: (departmentId) => router.setParams({ departmentId }),
    refetch: () => Promise.all([refetchPeople(), countsQuery.refetch()]),
  };
}
