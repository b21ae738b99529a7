import type { ReactNode } from 'react';

import { RoleTabs } from '@/components/navigation/role-tabs';
import { RoleGuard } from '@/components/session/role-guard';
import { FACULTY_ROLES } from '@/lib/roles';

export default function FacultyLayout(): ReactNode {
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <RoleTabs />
    </RoleGuard>
  );
}
