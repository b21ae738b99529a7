import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandPanel } from '@/components/auth/brand-panel';
import { useSessionStore } from '@/lib/session/session-store';

export default function AuthLayout(): ReactNode {
  const { session, requestedPath } = useSessionStore();
  if (session) return <Redirect href={requestedPath} />;
  return (
    <View className="flex-1 flex-row bg-background">
      <BrandPanel />
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}
