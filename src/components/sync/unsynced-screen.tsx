import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { EntryFields } from '@/components/entries/entry-fields';
import { goBack } from '@/components/navigation/go-back';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { PeriodFields } from '@/components/postings/period-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { RowContent } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useOnline } from '@/hooks/use-online';
import { useQueueActions } from '@/hooks/use-queue-actions';
import { useSyncState, useUnsyncedItems } from '@/hooks/use-sync';
import { isSendable } from '@/lib/sync/items';
import { NEW_RECORD_REVISION, type QueueItem } from '@/lib/sync/types';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

import { UnsyncedCard, getItemSummary, getKeepLabel } from './unsynced-card';

/** Orders refused items first, then the latest change first. */
function compareItems(first: QueueItem, second: QueueItem): number {
  const rejectionOrder = Number(second.rejection !== null) - Number(first.rejection !== null);
  return rejectionOrder || second.changedAt - first.changedAt;
}

function describeDiscard(item: QueueItem): string {
  const { title } = getItemSummary(item);
  return item.record.revision === NEW_RECORD_REVISION
    ? `“${title}” is only on this device, so it will be lost.`
    : `Your unsynced change to “${title}” will be lost.`;
}

function ConnectionBanner(): ReactNode {
  const { isSyncing, errorMessage } = useSyncState();
  const isOnline = useOnline();
  if (isSyncing) return <Banner icon={CloudUpload} message="Syncing…" />;
  if (!isOnline) {
    const message =
      'You’re offline. Your work is saved on this device and syncs when you reconnect.';
    return <Banner tone="muted" icon={WifiOff} message={message} />;
  }
  if (!errorMessage) return null;
  return (
    <Banner tone="warning" icon={CloudOff} message={`${errorMessage} Countersign keeps trying.`} />
  );
}

export function UnsyncedScreen(): ReactNode {
  const items = useUnsyncedItems().sort(compareItems);
  const { retryItem, keepItem, discardItem } = useQueueActions();
  const [dialog, setDialog] = useState<{ name: 'review' | 'discard'; itemId: string } | null>(null);
  // An item that syncs meanwhile closes its dialog.
  const dialogItem = items.find(({ id }) => id === dialog?.itemId);
  const closeDialog = (): void => setDialog(null);

  function reportAction(action: Promise<void>, successMessage?: string): void {
    closeDialog();
    action.then(
      () => successMessage && showSuccessToast(successMessage),
      (error: Error) => showErrorToast(error.message),
    );
  }

  function keepVersion(item: QueueItem): void {
    reportAction(keepItem(item), item.kind === 'entry' ? 'Kept as a new draft' : 'Saved again');
  }

  return (
    <>
      <StackListScreen
        title="Unsynced"
        header={items.some(isSendable) && <ConnectionBanner />}
        items={items}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <UnsyncedCard
            item={item}
            onRetry={() => reportAction(retryItem(item))}
            onKeep={() => keepVersion(item)}
            onReview={() => setDialog({ name: 'review', itemId: item.id })}
            onDiscard={() => setDialog({ name: 'discard', itemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is synced"
            message="What you save without a signal waits here until it reaches your college."
            action={{ label: 'Done', onPress: goBack }}
          />
        }
      />
      {dialogItem && dialog?.name === 'review' && (
        <Sheet
          open
          title="Your version"
          onClose={closeDialog}
          footer={
            <Button label={getKeepLabel(dialogItem)} onPress={() => keepVersion(dialogItem)} />
          }
        >
          <RowContent {...getItemSummary(dialogItem)} />
          {dialogItem.kind === 'entry' ? (
            <EntryFields entry={dialogItem.record} />
          ) : (
            <PeriodFields period={dialogItem.record} />
          )}
        </Sheet>
      )}
      {dialogItem && dialog?.name === 'discard' && (
        <ConfirmDialog
          open
          destructive
          title="Discard this change?"
          message={describeDiscard(dialogItem)}
          confirmLabel="Discard change"
          onConfirm={() => reportAction(discardItem(dialogItem), 'Change discarded')}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
