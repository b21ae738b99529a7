import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResidentMonths } from '@/components/months/resident-months';
import { RoleGuard } from '@/components/session/role-guard';
import { FACULTY_ROLES } from '@/lib/roles';

export default function MonthsRoute(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  return (
    <RoleGuard roles={residentId ? ['resident', ...FACULTY_ROLES] : ['resident']}>
      <ResidentMonths residentId={residentId} />
    </RoleGuard>
  );
}
