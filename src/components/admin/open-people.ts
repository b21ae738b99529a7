import { router } from 'expo-router';

import type { PeopleFilter } from '@/lib/admin/people';

/** Opens the People tab with these filters, from another tab or from a screen above the tabs. */
export function openPeople(filter: PeopleFilter, departmentId = ''): void {
  const href = { pathname: '/people', params: { filter, departmentId } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
