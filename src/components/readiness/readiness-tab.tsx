import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { StackScreen } from '@/components/navigation/stack-screen';
import { TabScreen } from '@/components/navigation/tab-screen';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useExamReadiness } from '@/hooks/use-exam-readiness';
import { useWideLayout } from '@/hooks/use-wide-layout';

import { ReadinessChecklist, ReadinessOverview } from './exam-readiness';

const PLACEHOLDER = {
  icon: ClipboardCheck,
  title: 'Requirements',
  message: 'Your checklist opens here.',
};

interface ReadinessTabProps {
  title: string;
  eyebrow: string;
  header: ReactNode;
}

/** The signed-in resident's pace, with the checklist below it or, when wide, beside it. */
export function ReadinessTab({ header, ...heading }: ReadinessTabProps): ReactNode {
  const isWide = useWideLayout();
  const query = useExamReadiness();
  const checklist = query.data && <ReadinessChecklist readiness={query.data} />;
  return (
    <SplitView
      hasItems={query.data !== undefined}
      placeholder={PLACEHOLDER}
      detail={
        checklist && (
          <StackScreen title={PLACEHOLDER.title} onRefresh={query.refetch}>
            {checklist}
          </StackScreen>
        )
      }
      list={
        <TabScreen {...heading} onRefresh={query.refetch}>
          {header}
          <QueryState query={query} skeleton={<SummarySkeleton />}>
            {(readiness) => <ReadinessOverview readiness={readiness} />}
          </QueryState>
          {!isWide && checklist}
        </TabScreen>
      }
    />
  );
}
