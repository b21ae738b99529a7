import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { IconButton } from '@/components/ui/icon-button';
import type { Entry } from '@/lib/api/generated/api.schemas';

import type { EntrySelection } from './use-entry-selection';

interface SelectableEntryRowProps {
  entry: Entry;
  subtitle: string;
  selection: EntrySelection;
  onOpen: () => void;
}

export function SelectableEntryRow({
  entry,
  subtitle,
  selection,
  onOpen,
}: SelectableEntryRowProps): ReactNode {
  return (
    <View className="flex-row items-center pr-1">
      <CheckboxRow
        title={entry.title}
        subtitle={subtitle}
        checked={selection.isSelected(entry)}
        onChange={() => selection.toggleEntry(entry)}
        className="flex-1 pr-0"
      />
      <IconButton
        variant="plain"
        tone="muted"
        icon={ChevronRight}
        label={`Open ${entry.title}`}
        onPress={onOpen}
      />
    </View>
  );
}
