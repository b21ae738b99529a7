import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { CardSkeleton, FormSkeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import { useQuarterDetail } from '@/hooks/use-appraisals';
import { canWriteAppraisal, type QuarterKey } from '@/lib/appraisals/quarters';

import { AppraisalBadge } from './appraisal-badge';
import { AppraisalCard } from './appraisal-card';
import { AppraisalForm } from './appraisal-form';
import { QuarterFigures } from './quarter-figures';

interface AppraisalScreenProps {
  residentId: string;
  quarter: QuarterKey;
}

/** A resident's quarter: the form while the HOD can write its appraisal, and otherwise read-only. */
export function AppraisalScreen({ residentId, quarter }: AppraisalScreenProps): ReactNode {
  const { role } = useAccount();
  const query = useQuarterDetail(residentId, quarter);
  const row = query.data?.resident_quarter;
  // An open form keeps its text when a refetch finds the appraisal submitted on another device.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && row && canWriteAppraisal(role, row)) setIsFormOpen(true);

  if (isFormOpen && query.data) {
    return <AppraisalForm detail={query.data} onDuplicate={query.refetch} />;
  }
  return (
    <StackScreen
      title="Quarterly appraisal"
      actions={row && <AppraisalBadge row={row} />}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <CardSkeleton />
            <FormSkeleton />
          </>
        }
      >
        {(detail) => (
          <>
            <QuarterFigures detail={detail} />
            {row?.appraisal ? (
              <>
                <AppraisalCard title="Scores" appraisal={row.appraisal} />
                <Banner
                  tone="muted"
                  icon={LockKeyhole}
                  message="A submitted appraisal can’t be changed."
                />
              </>
            ) : (
              <EmptyState
                icon={ClipboardPen}
                tone="warning"
                title="Not submitted yet"
                message="The scores appear here once the head of department submits the appraisal."
              />
            )}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
