import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SettingsRow } from '@/components/ui/list-row';
import { signOut } from '@/lib/session/session-actions';

export function SignOutRow(): ReactNode {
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
        message="You’ll need a connection to sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
