import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResidentScreen } from '@/components/residents/resident-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { FACULTY_ROLES } from '@/lib/roles';

export default function ResidentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={FACULTY_ROLES}>
      <ResidentScreen residentId={id} />
    </RoleGuard>
  );
}
