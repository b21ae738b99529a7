import { openTab } from '@/components/navigation/open-tab';
import type { PeopleFilter } from '@/lib/admin/people';

export function openPeople(filter: PeopleFilter, departmentId = ''): void {
  openTab({ pathname: '/people', params: { filter, departmentId } });
}
