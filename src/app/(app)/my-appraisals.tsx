import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppraisalHistory } from '@/components/appraisals/appraisal-history';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { useResidentAppraisals } from '@/hooks/use-appraisals';
import { describeEnrolment } from '@/lib/residents/standing';

export default function ResidentAppraisalsScreen(): ReactNode {
  const { residentId } = useLocalSearchParams<{ residentId?: string }>();
  const query = useResidentAppraisals(residentId);
  return (
    <StackScreen title="Appraisals" onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeleton cardCount={3} />}>
        {({ resident, results }) => (
          <>
            {residentId ? (
              <Card>
                <RowContent
                  title={resident.full_name}
                  subtitle={describeEnrolment(resident)}
                  leading={<Avatar name={resident.full_name} />}
                />
              </Card>
            ) : null}
            <AppraisalHistory rows={results} />
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
