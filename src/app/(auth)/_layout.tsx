import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionStore } from '@/lib/session/session-store';

export default function AuthLayout(): ReactNode {
  const { session, requestedPath } = useSessionStore();
  if (session) return <Redirect href={requestedPath} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
