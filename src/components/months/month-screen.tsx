import type { ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useMonthDetail } from '@/hooks/use-months';

import { MonthContent } from './month-content';

export function MonthScreen({ monthId }: { monthId: string }): ReactNode {
  const query = useMonthDetail(monthId);
  if (query.data) return <MonthContent detail={query.data} />;
  return (
    <StackScreen title="Monthly verification">
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {() => null}
      </QueryState>
    </StackScreen>
  );
}
