import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodForm } from '@/components/postings/period-form';
import { RoleGuard } from '@/components/session/role-guard';

export default function NewPostingScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return (
    <RoleGuard roles={['resident']}>
      <PeriodForm kind={kind === 'rotation' || kind === 'leave' ? kind : 'drp'} />
    </RoleGuard>
  );
}
