import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { CategoryProgress } from '@/components/progress/category-progress';
import { ProgressSummaryCard } from '@/components/progress/progress-summary-card';
import { ListGroup } from '@/components/ui/list-group';
import { SettingsRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useCompetencies } from '@/hooks/use-competencies';
import { formatCount } from '@/lib/text';

export function ResidentProgress({ residentId }: { residentId: string }): ReactNode {
  const query = useCompetencies(residentId);
  return (
    <QueryState query={query} skeleton={<SummarySkeleton />}>
      {({ summary }) =>
        summary.item_count === 0 ? (
          <CategoryProgress summary={summary} />
        ) : (
          <>
            <ProgressSummaryCard summary={summary} />
            <CategoryProgress summary={summary} />
            <ListGroup>
              <SettingsRow
                icon={Target}
                title="All competencies"
                value={formatCount(summary.item_count, 'item')}
                onPress={() => router.push(`/competencies?residentId=${residentId}`)}
              />
            </ListGroup>
          </>
        )
      }
    </QueryState>
  );
}
