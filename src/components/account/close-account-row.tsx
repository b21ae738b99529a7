import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { SettingsRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import type { Account, UserRole } from '@/lib/api/generated/api.schemas';
import { closeAccount } from '@/lib/api/generated/me';
import { endSession } from '@/lib/session/session-actions';
import { eraseDeviceData } from '@/lib/sync/erase-device-data';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toast';

const schema = z.object({ password: z.string().min(1, 'Enter your password.') });

const KEPT_RECORDS: Record<UserRole, string> = {
  resident: 'Your college keeps your logbook. Export it first if you need a copy.',
  guide:
    'Your college keeps your feedback and verifications, and finds your residents a new guide.',
  hod: 'Your college keeps your verifications and appraisals, and appoints a new head.',
  admin: 'Your college keeps your entries in the admin log.',
};

function describeClosure({ role, approved_at }: Account): string {
  if (approved_at) {
    return `You won’t be able to sign in unless an admin enables your account. ${KEPT_RECORDS[role]}`;
  }
  const records = role === 'resident' ? 'profile, drafts, attachments and postings' : 'profile';
  return `Your account will be erased with your ${records}. This can’t be undone.`;
}

interface CloseAccountDialogProps {
  unsyncedCount: number;
  onCancel: () => void;
}

function CloseAccountDialog({ unsyncedCount, onCancel }: CloseAccountDialogProps): ReactNode {
  const account = useAccount();
  const form = useApiForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async (values) => {
      const closure = await closeAccount(values);
      await endSession('signed_out');
      if (closure.is_erased) await eraseDeviceData(account.id);
      showSuccessToast(closure.is_erased ? 'Account erased' : 'Account closed');
    },
  });

  return (
    <ConfirmDialog
      open
      destructive
      title="Close your account?"
      message={describeClosure(account)}
      confirmLabel={account.approved_at ? 'Close my account' : 'Erase my account'}
      loading={form.isSubmitting}
      error={form.error?.message}
      onConfirm={form.submit}
      onCancel={onCancel}
    >
      {account.approved_at && unsyncedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unsyncedCount, 'unsynced item')} on this device won’t reach your logbook.`}
        />
      )}
      <ControlledTextField
        control={form.control}
        name="password"
        {...PASSWORD_FIELD_PROPS}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmDialog>
  );
}

export function CloseAccountRow({ unsyncedCount = 0 }: { unsyncedCount?: number }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={UserX}
        tone="destructive"
        title="Close account"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CloseAccountDialog unsyncedCount={unsyncedCount} onCancel={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
