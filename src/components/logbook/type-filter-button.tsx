import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { SelectSheet } from '@/components/ui/select-sheet';
import { ENTRY_TYPES } from '@/lib/entries/entry-types';
import { createOptions, ENTRY_TYPE_LABELS } from '@/lib/entries/labels';

import type { LogbookFilters } from './use-logbook-filters';

const TYPE_OPTIONS = createOptions(ENTRY_TYPES, ENTRY_TYPE_LABELS);

export function TypeFilterButton({ filters }: { filters: LogbookFilters }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ListFilter}
        label="Filter by type"
        tone={filters.type ? 'primary' : 'default'}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        open={isOpen}
        title="Type of entry"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => filters.setFilters({ type: type === filters.type ? undefined : type })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
