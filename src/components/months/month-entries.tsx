import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { SelectableEntryRow } from '@/components/reviews/selectable-entry-row';
import type { EntrySelection } from '@/components/reviews/use-entry-selection';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { formatDayAndMonth } from '@/lib/dates';
import { describeEntry } from '@/lib/entries/labels';

/** Replaces the Submitted badge, which would repeat the heading in every row. */
const CHEVRON = <Icon icon={ChevronRight} tone="muted" size={18} />;

interface MonthEntriesProps {
  title: string;
  query: UseInfiniteQueryResult<Entry[]>;
  /** Makes the rows checkboxes. */
  selection?: EntrySelection;
  onOpen: (entry: Entry) => void;
}

export function MonthEntries({ title, query, selection, onOpen }: MonthEntriesProps): ReactNode {
  const entries = query.data;
  if (!entries) return <QueryState query={query}>{() => null}</QueryState>;
  if (entries.length === 0) return null;
  const isAllSelected = selection?.selectedEntries.length === entries.length;
  const selectionAction = selection && {
    label: isAllSelected ? 'Select none' : 'Select all',
    onPress: () => selection.replaceSelection(isAllSelected ? [] : entries),
  };
  return (
    <>
      <SectionHeader title={title} action={selectionAction} />
      <ListGroup>
        {entries.map((entry) =>
          selection ? (
            <SelectableEntryRow
              key={entry.id}
              entry={entry}
              subtitle={describeEntry(entry, formatDayAndMonth)}
              selection={selection}
              onOpen={() => onOpen(entry)}
            />
          ) : (
            <EntryRow
              key={entry.id}
              entry={entry}
              subtitle={describeEntry(entry, formatDayAndMonth)}
              {...(entry.status === 'submitted' && { trailing: CHEVRON })}
              onPress={() => onOpen(entry)}
            />
          ),
        )}
      </ListGroup>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label="Load more"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
