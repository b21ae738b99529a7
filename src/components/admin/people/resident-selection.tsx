/** A selection holds residents of one department, because their guide must be from it. */
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Person } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';
import { showErrorToast } from '@/lib/toast';

function isSelectable(resident: Person, selection: Person[]): boolean {
  return selection.every(({ department }) => department?.id === resident.department?.id);
}

function listUnselected(residents: Person[], selection: Person[]): Person[] {
  return residents.filter(
    (resident) =>
      isSelectable(resident, selection) && !selection.some(({ id }) => id === resident.id),
  );
}

function describeSelection(selection: Person[] | null): string {
  if (!selection) return 'Link several to a guide';
  const department = selection.at(0)?.department;
  return department
    ? `${formatNumber(selection.length)} selected in ${department.name}`
    : 'Choose residents of one department';
}

type ResidentQuery = UseInfiniteQueryResult<Person[]>;

async function fetchRemainingPages(query: ResidentQuery): Promise<Person[]> {
  let result = query;
  while (result.hasNextPage) result = await result.fetchNextPage({ throwOnError: true });
  return result.data ?? [];
}

/** Adds the `residents` of the selected department, or else of the first resident's. */
function extendSelection(selection: Person[], residents: Person[]): Person[] {
  const initialSelection = selection.length > 0 ? selection : residents.slice(0, 1);
  return [...initialSelection, ...listUnselected(residents, initialSelection)];
}

interface SelectAllButtonProps {
  query: ResidentQuery;
  selection: Person[];
  onChange: (selection: Person[]) => void;
}

/** Selects a department's listed residents, including the pages that have not loaded. */
function SelectAllButton({ query, selection, onChange }: SelectAllButtonProps): ReactNode {
  const { mutate: loadResidents, isPending } = useMutation({
    meta: { isLocal: true },
    mutationFn: fetchRemainingPages,
    onError: (error) => showErrorToast(error.message),
  });
  const unselected = listUnselected(query.data ?? [], selection);
  const departmentIds = new Set(
    [...selection, ...unselected].map(({ department }) => department?.id),
  );
  if (departmentIds.size !== 1 || (unselected.length === 0 && !query.hasNextPage)) return null;

  function selectAll(): void {
    loadResidents(query, {
      onSuccess: (residents) => onChange(extendSelection(selection, residents)),
    });
  }

  return <Button variant="link" label="Select all" loading={isPending} onPress={selectAll} />;
}

interface SelectionBarProps {
  query: ResidentQuery;
  /** Null outside selection mode. */
  selection: Person[] | null;
  onChange: (selection: Person[] | null) => void;
}

export function SelectionBar({ query, selection, onChange }: SelectionBarProps): ReactNode {
  const description = describeSelection(selection);
  useAnnouncement(selection && description);

  return (
    <View className="-my-2 flex-row items-center gap-3 px-1">
      <Text variant="secondary" aria-live="polite" className="flex-1">
        {description}
      </Text>
      {selection && <SelectAllButton query={query} selection={selection} onChange={onChange} />}
      <Button
        variant="link"
        label={selection ? 'Cancel' : 'Select'}
        onPress={() => onChange(selection ? null : [])}
      />
    </View>
  );
}

interface SelectableResidentRowProps {
  resident: Person;
  selection: Person[];
  onChange: (selection: Person[]) => void;
}

export function SelectableResidentRow({
  resident,
  selection,
  onChange,
}: SelectableResidentRowProps): ReactNode {
  const otherResidents = selection.filter(({ id }) => id !== resident.id);
  const guideName = resident.course?.guide?.full_name ?? 'No guide';
  return (
    <CheckboxRow
      title={resident.full_name}
      subtitle={`${resident.department?.name} · ${guideName}`}
      checked={otherResidents.length < selection.length}
      disabled={!isSelectable(resident, selection)}
      onChange={(checked) => onChange(checked ? [...otherResidents, resident] : otherResidents)}
    />
  );
}
