import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AwaitingApprovalScreen } from '@/components/account/awaiting-approval-screen';
import { PushListener } from '@/components/notifications/push-listener';
import { SessionGuard } from '@/components/session/session-guard';
import { SyncProvider } from '@/components/sync/sync-provider';
import { useAccount } from '@/hooks/use-account';

function AppStack(): ReactNode {
  const { college, role, status } = useAccount();
  if (!college) return <Redirect href="/profile-setup" />;
  // A resident can save drafts before approval; faculty wait at the route that they opened.
  if (status === 'pending_link' && role !== 'resident') return <AwaitingApprovalScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <PushListener />
    </>
  );
}

export default function AppLayout(): ReactNode {
  return (
    <SessionGuard>
      <SyncProvider>
        <AppStack />
      </SyncProvider>
    </SessionGuard>
  );
}
