import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppraisalHistory } from '@/components/appraisals/appraisal-history';
import { StackScreen } from '@/components/navigation/stack-screen';
import { QueryState } from '@/components/ui/query-state';
import { ChartSkeleton } from '@/components/ui/skeleton';
import { useResidentAppraisals } from '@/hooks/use-appraisals';

export default function ResidentAppraisalsScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  const query = useResidentAppraisals(residentId);
  return (
    <StackScreen
      title="Appraisals"
      subtitle={residentId && query.data?.resident.full_name}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ChartSkeleton />}>
        {({ results }) => <AppraisalHistory rows={results} />}
      </QueryState>
    </StackScreen>
  );
}
