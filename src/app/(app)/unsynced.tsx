import type { ReactNode } from 'react';

import { RoleGuard } from '@/components/session/role-guard';
import { UnsyncedScreen } from '@/components/sync/unsynced-screen';

export default function UnsyncedRoute(): ReactNode {
  return (
    <RoleGuard roles={['resident']}>
      <UnsyncedScreen />
    </RoleGuard>
  );
}
