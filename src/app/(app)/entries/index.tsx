import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Logbook } from '@/components/logbook/logbook';
import { RoleGuard } from '@/components/session/role-guard';
import { FACULTY_ROLES } from '@/lib/roles';

export default function ResidentLogbookScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  if (!residentId) return <Redirect href="/" />;
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <Logbook residentId={residentId} />
    </RoleGuard>
  );
}
