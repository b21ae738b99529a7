import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';

import { AccountDetails } from '@/components/account/account-details';
import { CloseAccountRow } from '@/components/account/close-account-row';
import { SignOutRow } from '@/components/account/sign-out-row';
import { PlainScreen } from '@/components/navigation/plain-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';
import { ACCOUNT_QUERY } from '@/lib/session/account-query';
import { showErrorToast, showInfoToast } from '@/lib/toast';

function openProfileSetup(): void {
  router.push('/profile-setup');
}

export function AwaitingApprovalScreen(): ReactNode {
  const account = useAccount();
  const { refetch } = useQuery({ ...ACCOUNT_QUERY, networkMode: 'always' });

  async function checkApproval(): Promise<void> {
    const { data, error } = await refetch();
    if (error) showErrorToast(error.message);
    else if (data?.status === 'pending_link') showInfoToast('Not approved yet');
  }

  return (
    <PlainScreen onRefresh={checkApproval} contentClassName="pt-3">
      {account.decline_reason ? (
        <EmptyState
          icon={Undo2}
          tone="warning"
          title="Your profile was declined"
          message={`Your college’s admin wrote: ${account.decline_reason}`}
          action={{ label: 'Correct and resend', onPress: openProfileSetup }}
        />
      ) : (
        <EmptyState
          icon={Hourglass}
          title="Waiting for approval"
          message="Your college’s admin has your details. We’ll email you when you are approved."
          action={{ label: 'Check again', onPress: checkApproval }}
        />
      )}

      <AccountDetails account={account} showsName />
      <ListGroup>
        <SettingsRow icon={UserPen} title="Edit details" onPress={openProfileSetup} />
        <SignOutRow />
        <CloseAccountRow />
      </ListGroup>
    </PlainScreen>
  );
}
