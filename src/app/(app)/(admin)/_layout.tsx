import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';

export default function AdminLayout(): ReactNode {
  return (
    <RoleGuard roles={['admin']}>
      <RoleTabs />
    </RoleGuard>
  );
}
