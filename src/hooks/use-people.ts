import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  CountPeopleParams,
  ListPeopleParams,
  PeopleCounts,
  Person,
} from '@/lib/api/generated/api.schemas';
import { countPeople, getPerson, listPeople } from '@/lib/api/generated/people';

import { usePagedQuery } from './use-paged-query';

/** An office keeps these screens open while people sign up. */
export const SIGN_UP_POLL_INTERVAL_MS = 60_000;

export function usePeople(filters: ListPeopleParams): UseInfiniteQueryResult<Person[]> {
  return usePagedQuery(['people', filters], (cursor) => listPeople({ ...filters, cursor }));
}

export function usePeopleCounts(filters: CountPeopleParams = {}): UseQueryResult<PeopleCounts> {
  return useQuery({
    queryKey: ['people', 'counts', filters],
    queryFn: () => countPeople(filters),
    placeholderData: keepPreviousData,
    refetchInterval: SIGN_UP_POLL_INTERVAL_MS,
  });
}

export function usePerson(personId: string): UseQueryResult<Person> {
  return useQuery({ queryKey: ['people', personId], queryFn: () => getPerson(personId) });
}
