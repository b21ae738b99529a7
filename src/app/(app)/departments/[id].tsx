import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DepartmentScreen } from '@/components/admin/college/department-screen';
import { goBack } from '@/components/navigation/go-back';
import { RoleGuard } from '@/components/session/role-guard';

export default function DepartmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={['admin']}>
      <DepartmentScreen departmentId={id} onRemoved={goBack} />
    </RoleGuard>
  );
}
