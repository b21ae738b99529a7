import type { PeopleCounts, Person } from '@/lib/api/generated/api.schemas';
import { USER_ROLE_LABELS } from '@/lib/roles';

/** A group of the People list, or `total` for everyone. */
export type PeopleFilter = keyof PeopleCounts;

export const PEOPLE_FILTERS: { value: PeopleFilter; label: string; isAlwaysShown?: boolean }[] = [
  { value: 'waiting', label: 'Waiting', isAlwaysShown: true },
  { value: 'without_guide', label: 'No guide' },
  { value: 'total', label: 'All', isAlwaysShown: true },
  { value: 'residents', label: 'Residents', isAlwaysShown: true },
  { value: 'faculty', label: 'Faculty', isAlwaysShown: true },
  { value: 'admins', label: 'Admins', isAlwaysShown: true },
  { value: 'invited', label: 'Invited' },
  { value: 'declined', label: 'Declined' },
  { value: 'disabled', label: 'Disabled' },
];

/** Examples: "Paediatrics · 2026 batch", "Professor · Anaesthesiology", "Admin". */
export function describePerson({ role, designation, department, course }: Person): string {
  if (course) return `${department?.name} · ${course.batch_year}\u00a0batch`;
  return [designation || USER_ROLE_LABELS[role], department?.name].filter(Boolean).join(' · ');
}
