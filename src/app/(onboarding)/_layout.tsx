import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionGuard } from '@/components/session/session-guard';
import { useAccount } from '@/hooks/use-account';

function OnboardingStack(): ReactNode {
  const { status } = useAccount();
  if (status !== 'pending_link') return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function OnboardingLayout(): ReactNode {
  return (
    <SessionGuard>
      <OnboardingStack />
    </SessionGuard>
  );
}
