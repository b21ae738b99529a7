import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonScreen } from '@/components/admin/people/person-screen';
import { RoleGuard } from '@/components/session/role-guard';

export default function PersonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={['admin']}>
      <PersonScreen personId={id} onOpenPerson={(personId) => router.push(`/people/${personId}`)} />
    </RoleGuard>
  );
}
