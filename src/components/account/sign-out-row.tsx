import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SettingsRow } from '@/components/ui/list-row';
import { signOut } from '@/lib/session/session-actions';
import { formatCount } from '@/lib/text';

const UNSYNCED_WARNING =
  'Unsynced work stays on this device, and is sent only after you sign in here again.';

function getSignOutMessage(unsyncedCount: number | null): string {
  if (unsyncedCount === null) return UNSYNCED_WARNING;
  if (unsyncedCount === 0) return 'You’ll need a connection to sign in again.';
  const count = formatCount(unsyncedCount, 'item hasn’t', 'items haven’t');
  return `${count} synced yet. ${UNSYNCED_WARNING}`;
}

/** `unsyncedCount` is null where the queue is not available. */
export function SignOutRow({ unsyncedCount = 0 }: { unsyncedCount?: number | null }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={LogOut}
        tone="muted"
        title="Sign out"
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        open={isDialogOpen}
        title="Sign out?"
        message={getSignOutMessage(unsyncedCount)}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
