/** A selection holds residents of one department, because their guide must be from it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated/api.schemas';

function isSelectable(resident: Person, selection: Person[]): boolean {
  return selection.every(({ department }) => department?.id === resident.department?.id);
}

function describeSelection(selection: Person[] | null): string {
  if (!selection) return 'Link several residents at once';
  const department = selection.at(0)?.department;
  return department
    ? `${selection.length} selected in ${department.name}`
    : 'Choose residents of one department';
}

interface SelectionBarProps {
  /** The loaded rows. */
  residents: Person[];
  /** Null outside selection mode. */
  selection: Person[] | null;
  onChange: (selection: Person[] | null) => void;
}

export function SelectionBar({ residents, selection, onChange }: SelectionBarProps): ReactNode {
  const selected = selection ?? [];
  const remaining = residents.filter(
    (resident) =>
      isSelectable(resident, selected) && !selected.some(({ id }) => id === resident.id),
  );
  const canSelectAll = new Set(remaining.map(({ department }) => department?.id)).size === 1;

  return (
    <View className="-my-2 flex-row items-center gap-3 px-1">
      <Text variant="secondary" aria-live="polite" className="flex-1">
        {describeSelection(selection)}
      </Text>
      {selection && canSelectAll && (
        <Button
          variant="link"
          label="Select all"
          onPress={() => onChange([...selection, ...remaining])}
        />
      )}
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
