import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { RoleGuard } from '@/components/session/role-guard';

export default function ModuleLayout(): ReactNode {
  return (
    <RoleGuard roles={['admin']}>
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
