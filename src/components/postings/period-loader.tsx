import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { DetailSkeleton, FormSkeleton } from '@/components/ui/skeleton';
import { usePeriods } from '@/hooks/use-periods';
import type { LocalPeriod } from '@/lib/sync/types';

interface PeriodLoaderProps {
  periodId: string;
  residentId?: string;
  /** Keeps the version that loaded first, as a form must to detect a conflict. */
  keepsFirstVersion?: boolean;
  children: (period: LocalPeriod) => ReactNode;
}

/** Renders `children` with the period, or a whole screen that says why it is missing. */
export function PeriodLoader({
  periodId,
  residentId,
  keepsFirstVersion,
  children,
}: PeriodLoaderProps): ReactNode {
  const query = usePeriods(residentId);
  const [firstVersion, setFirstVersion] = useState<LocalPeriod>();
  const period = firstVersion ?? query.data?.find(({ id }) => id === periodId);
  if (keepsFirstVersion && period && !firstVersion) setFirstVersion(period);

  if (period) return children(period);
  return (
    <StackScreen title="Posting">
      <QueryState
        query={query}
        skeleton={keepsFirstVersion ? <FormSkeleton /> : <DetailSkeleton />}
      >
        {() => (
          <EmptyState
            icon={SearchX}
            tone="muted"
            title="This isn’t in the logbook"
            message="It may have been deleted."
            action={{
              label: 'See postings',
              onPress: () => router.dismissTo({ pathname: '/postings', params: { residentId } }),
            }}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
