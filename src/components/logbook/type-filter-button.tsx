import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { SelectSheet } from '@/components/ui/select-sheet';
import type { EntryType } from '@/lib/api/generated/api.schemas';
import { ENTRY_TYPES } from '@/lib/entries/entry-types';
import { createOptions, ENTRY_TYPE_LABELS } from '@/lib/entries/labels';

import { setLogbookFilters } from './use-logbook-filters';

const TYPE_OPTIONS = createOptions(ENTRY_TYPES, ENTRY_TYPE_LABELS);

export const TypeFilterButton = memo(function TypeFilterButton({
  value,
}: {
  value?: EntryType;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ListFilter}
        label="Filter by type"
        tone={value ? 'primary' : 'default'}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        open={isOpen}
        title="Type of entry"
        options={TYPE_OPTIONS}
        value={value}
        onChange={(type) => setLogbookFilters({ type: type === value ? undefined : type })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
