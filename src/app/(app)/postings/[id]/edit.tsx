import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodForm } from '@/components/postings/period-form';
import { PeriodLoader } from '@/components/postings/period-loader';
import { RoleGuard } from '@/components/session/role-guard';
import { getPeriodKind } from '@/lib/postings';

export default function EditPostingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={['resident']}>
      <PeriodLoader periodId={id} keepsFirstVersion>
        {(period) => <PeriodForm kind={getPeriodKind(period)} period={period} />}
      </PeriodLoader>
    </RoleGuard>
  );
}
