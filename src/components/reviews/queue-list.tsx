import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TabListScreen } from '@/components/navigation/tab-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useQueueSummary, useReviewQueue } from '@/hooks/use-review-queue';
import type { ChangedEntry } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';
import { formatCount, formatNumber } from '@/lib/text';

import { BulkVerifyBar } from './bulk-verify-bar';
import { ChangedEntriesSheet } from './changed-entries-sheet';
import { QueueEmptyState } from './queue-empty-state';
import { QueueFilterChips } from './queue-filter-chips';
import { QueueRow } from './queue-row';
import { QueueSwitch } from './queue-switch';
import { SelectAllButton } from './select-all-button';
import { useEntrySelection } from './use-entry-selection';

interface QueueListProps {
  filters: ReviewQueueFilters;
  openEntryId: string | null;
  onOpenEntry: (entryId: string) => void;
}

/** The entries that await review. The HOD can select some and verify them together. */
export function QueueList({ filters, openEntryId, onOpenEntry }: QueueListProps): ReactNode {
  const isHod = useAccount().role === 'hod';
  const query = useReviewQueue(filters);
  const entryCount = useQueueSummary(filters).data?.entry_count;
  const items = query.data ?? [];
  const selection = useEntrySelection(
    items.map((item) => item.entry),
    { hasUnlistedEntries: query.hasNextPage },
  );
  const [isSelectionMode, setSelectionMode] = useState(false);
  const [changedEntries, setChangedEntries] = useState<ChangedEntry[]>([]);
  const isSelecting = isSelectionMode && items.length > 0;

  function toggleSelectionMode(): void {
    selection.replaceSelection([]);
    setSelectionMode(!isSelectionMode);
  }

  function handleVerified(entries: ChangedEntry[]): void {
    toggleSelectionMode();
    setChangedEntries(entries);
  }

  return (
    <>
      <TabListScreen
        title="Review"
        eyebrow={
          entryCount
            ? `${formatCount(entryCount, 'entry', 'entries')} · oldest first`
            : 'Submitted entries'
        }
        actions={
          <>
            {isHod && items.length > 0 && (
              <Button
                variant="secondary"
                size="small"
                label={isSelecting ? 'Cancel' : 'Select'}
                onPress={toggleSelectionMode}
              />
            )}
            <NotificationBell />
          </>
        }
        header={
          <>
            {!isSelecting && <QueueSwitch segment="entries" filters={filters} />}
            <QueueFilterChips {...filters} />
            {isSelecting && (
              <View className="-my-2.5 flex-row items-center justify-between gap-3">
                <Text
                  variant="section"
                  className="shrink"
                >{`${formatNumber(selection.selectedEntries.length)} selected`}</Text>
                <SelectAllButton filters={filters} selection={selection} />
              </View>
            )}
          </>
        }
        layout="grouped"
        items={items}
        getKey={(item) => item.entry.id}
        renderItem={(item) => (
          <QueueRow
            item={item}
            selection={isSelecting ? selection : null}
            isOpen={item.entry.id === openEntryId}
            onOpen={() => onOpenEntry(item.entry.id)}
          />
        )}
        empty={<QueryState query={query}>{() => <QueueEmptyState {...filters} />}</QueryState>}
        pagination={query}
        onRefresh={invalidateAllQueries}
        footer={
          isSelecting &&
          selection.selectedEntries.length > 0 && (
            <BulkVerifyBar entries={selection.selectedEntries} onVerified={handleVerified} />
          )
        }
      />
      <ChangedEntriesSheet entries={changedEntries} onClose={() => setChangedEntries([])} />
    </>
  );
}
