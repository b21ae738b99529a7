import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CorrectionScreen } from '@/components/admin/people/correction-screen';
import { RoleGuard } from '@/components/session/role-guard';

export default function CorrectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={['admin']}>
      <CorrectionScreen personId={id} />
    </RoleGuard>
  );
}
