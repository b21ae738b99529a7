import CalendarX from 'lucide-react-native/icons/calendar-x';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { FirstEntryState } from '@/components/entries/first-entry-state';
import { openNewEntry } from '@/components/entries/new-entry-action';
import { EmptyState } from '@/components/ui/empty-state';

import type { LogbookFilters } from './use-logbook-filters';

interface LogbookEmptyStateProps {
  filters: LogbookFilters;
  isOwn: boolean;
}

export function LogbookEmptyState({ filters, isOwn }: LogbookEmptyStateProps): ReactNode {
  const { week, type, status, search } = filters;
  if (isOwn && week && !type && !status && !search.text) {
    const action = { label: 'Add an entry', onPress: () => openNewEntry({ week }) };
    return <EmptyState icon={CalendarX} title="No entries in this week" action={action} />;
  }
  if (filters.isActive) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="No entries found"
        action={{ label: 'Show all entries', onPress: filters.clearFilters }}
      />
    );
  }
  if (isOwn) return <FirstEntryState />;
  return (
    <EmptyState
      icon={NotebookText}
      title="No entries yet"
      message="Entries appear here once the resident submits them."
    />
  );
}
