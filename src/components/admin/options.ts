/** Builds the `options` and `emptyMessage` of the admin's pickers from their queries. */
import type { UseQueryResult } from '@tanstack/react-query';

import type { OptionsProps, SelectOption } from '@/components/ui/select-sheet';
import type { Department, DepartmentDetail, Specialty } from '@/lib/api/generated/api.schemas';
import { formatCount } from '@/lib/text';

export function getEmptyMessage(query: UseQueryResult, loadedMessage: string): string {
  if (query.data) return loadedMessage;
  return query.isFetching ? 'Loading…' : 'Couldn’t load the choices. Check your connection.';
}

export function toDepartmentOption({ id, name }: Department): SelectOption<string> {
  return { value: id, label: name };
}

export function toSpecialtyOption(specialty: Specialty): SelectOption<string> {
  const description = formatCount(specialty.course_years, 'year');
  return { value: specialty.id, label: specialty.display_name, description };
}

export function getFacultyOptions(
  query: UseQueryResult<DepartmentDetail>,
  excludedIds: (string | undefined)[] = [],
): OptionsProps<string> {
  const faculty = query.data?.faculty ?? [];
  const options = faculty
    .filter(({ id }) => !excludedIds.includes(id))
    .map((member) => ({
      value: member.id,
      label: member.full_name,
      description: [member.designation, formatCount(member.resident_count, 'resident')]
        .filter(Boolean)
        .join(' · '),
    }));
  const message = `This department has no ${faculty.length > 0 ? 'other ' : ''}faculty yet. Approve or import them in People.`;
  return { options, emptyMessage: getEmptyMessage(query, message) };
}
