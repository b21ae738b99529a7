import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useEntryWrites } from '@/hooks/use-entry-writes';
import { useQueuedAction } from '@/hooks/use-queued-action';
import { isEditable, isReturnedEntry } from '@/lib/entries/status';
import type { LocalEntry } from '@/lib/sync/types';
import { showSuccessToast } from '@/lib/toast';

import { openNewEntry } from './new-entry-action';
import { showSaveToast } from './save-toast';

const DELETE_DIALOG = {
  title: 'Delete this draft?',
  message: 'It will be removed from your logbook. This can’t be undone.',
  confirmLabel: 'Delete draft',
};
const WITHDRAW_DIALOG = {
  title: 'Withdraw this entry?',
  message:
    'It will leave your logbook and its counts, and can’t be resubmitted. Its history is kept.',
  confirmLabel: 'Withdraw entry',
};

interface EntryActionsProps {
  entry: LocalEntry;
  onRemoved: () => void;
}

/** The resident's actions on their own entry. */
export function EntryActions({ entry, onRemoved }: EntryActionsProps): ReactNode {
  const { submitEntries, deleteEntry, withdrawEntry } = useEntryWrites();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isLocked = !isEditable(entry);
  const isReturned = isReturnedEntry(entry);

  const submitEntry = useQueuedAction(async () => showSaveToast(await submitEntries([entry])));
  const removeEntry = useQueuedAction(async () => {
    setIsDialogOpen(false);
    await (isReturned ? withdrawEntry(entry) : deleteEntry(entry));
    showSuccessToast(isReturned ? 'Entry withdrawn' : 'Draft deleted');
    onRemoved();
  });

  function openPrefilledEntry(): void {
    const { type, title, competency_id } = entry;
    openNewEntry({ type, title, competencyId: competency_id ?? undefined });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label="Edit"
          icon={isLocked ? Lock : undefined}
          disabled={isLocked}
          onPress={() => router.navigate(`/entries/${entry.id}/edit`)}
          className="grow"
        />
        <Button
          variant="secondary"
          label={isReturned ? 'Withdraw' : 'Delete'}
          tone={isLocked ? 'default' : 'destructive'}
          disabled={isLocked}
          onPress={() => setIsDialogOpen(true)}
          className="grow"
        />
        <Button
          variant={isLocked ? 'primary' : 'secondary'}
          label="Log again"
          icon={Copy}
          onPress={openPrefilledEntry}
          className="grow"
        />
      </View>
      {!isLocked && entry.status !== 'submitted' && (
        <Button label={isReturned ? 'Resubmit' : 'Submit'} onPress={submitEntry} />
      )}
      <ConfirmDialog
        {...(isReturned ? WITHDRAW_DIALOG : DELETE_DIALOG)}
        destructive
        open={isDialogOpen}
        onConfirm={removeEntry}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
