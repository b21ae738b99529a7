import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AwaitingApprovalScreen } from '@/components/account/awaiting-approval-screen';
import { SideRailLayout } from '@/components/navigation/side-rail';
import { TabVisitsProvider } from '@/components/navigation/tab-visits';
import { PushListener } from '@/components/notifications/push-listener';
import { SessionGuard } from '@/components/session/session-guard';
import { SyncProvider } from '@/components/sync/sync-provider';
import { useAccount } from '@/hooks/use-account';

const SCREEN_OPTIONS = {
  headerShown: false,
  // In a browser, a screen below a card loses its layout, and FlashList would mount all its rows.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function AppStack(): ReactNode {
  const { college, role, status } = useAccount();
  if (!college) return <Redirect href="/profile-setup" />;
  // A resident can save drafts before approval; faculty wait at the route that they opened.
  if (status === 'pending_link' && role !== 'resident') return <AwaitingApprovalScreen />;
  return (
    <TabVisitsProvider>
      <SideRailLayout>
        <Stack screenOptions={SCREEN_OPTIONS} />
        <PushListener />
      </SideRailLayout>
    </TabVisitsProvider>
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
