import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodDetail } from '@/components/postings/period-detail';
import { PeriodLoader } from '@/components/postings/period-loader';

export default function PostingScreen(): ReactNode {
  const { id, residentId } = useLocalSearchParams<{ id: string; residentId?: string }>();
  return (
    <PeriodLoader periodId={id} residentId={residentId}>
      {(period) => <PeriodDetail period={period} />}
    </PeriodLoader>
  );
}
