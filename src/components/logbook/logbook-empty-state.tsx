import NotebookText from 'lucide-react-native/icons/notebook-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { FirstEntryState } from '@/components/entries/first-entry-state';
import { EmptyState } from '@/components/ui/empty-state';

import type { LogbookFilters } from './use-logbook-filters';

interface LogbookEmptyStateProps {
  filters: LogbookFilters;
  isOwn: boolean;
}

export function LogbookEmptyState({ filters, isOwn }: LogbookEmptyStateProps): ReactNode {
  if (filters.isActive) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={filters.week ? 'No entries found in this week' : 'No entries found'}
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
