import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PushListener } from '@/components/notifications/push-listener';
import { SessionGuard } from '@/components/session/session-guard';
import { SyncProvider } from '@/components/sync/sync-provider';
import { useAccount } from '@/hooks/use-account';

function AppStack(): ReactNode {
  const { college, role, status } = useAccount();
  if (!college) return <Redirect href="/profile-setup" />;
  // A resident can save drafts before approval; faculty can do nothing yet.
  if (status === 'pending_link' && role !== 'resident') {
    return <Redirect href="/awaiting-approval" />;
  }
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
