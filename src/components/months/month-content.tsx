import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';

import { StackScreen } from '@/components/navigation/stack-screen';
import { BulkVerifyBar } from '@/components/reviews/bulk-verify-bar';
import { ChangedEntriesSheet } from '@/components/reviews/changed-entries-sheet';
import { useEntrySelection } from '@/components/reviews/use-entry-selection';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MissingWeeksBanner } from '@/components/weeks/missing-weeks-banner';
import { useAccount } from '@/hooks/use-account';
import { useMonthEntries } from '@/hooks/use-months';
import type { ChangedEntry, Entry, MonthDetail } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { formatMonth } from '@/lib/dates';
import { getReviewPath } from '@/lib/reviews/filters';
import { canSignOff } from '@/lib/reviews/months';
import { formatCount } from '@/lib/text';

import { MonthBadge } from './month-badge';
import { MonthEntries } from './month-entries';
import { MonthFigures } from './month-figures';
import { MonthSignatures } from './month-signatures';
import { SignOffButton } from './sign-off-button';

function openEntry(entry: Entry): void {
  router.push(`/entries/${entry.id}`);
}

/** One resident's month: the HOD verifies it, the guide signs it, and anyone else reads it. */
export function MonthContent({ detail }: { detail: MonthDetail }): ReactNode {
  const month = detail.verification;
  const account = useAccount();
  const isHod = account.role === 'hod';
  const canDecide = isHod || account.id === detail.guide?.id;
  const submittedQuery = useMonthEntries(month, ['submitted']);
  const reviewedQuery = useMonthEntries(month, ['returned', 'verified']);
  const submittedEntries = submittedQuery.data;
  const selection = useEntrySelection(submittedEntries, { startsSelected: true });
  const [changedEntries, setChangedEntries] = useState<ChangedEntry[]>([]);

  function openReview(entry: Entry): void {
    router.push(getReviewPath(entry.id, { residentId: month.resident_id, month: month.month }));
  }

  function renderFooter(): ReactNode {
    if (canSignOff(month))
      return <SignOffButton label={`Sign off ${formatMonth(month.month)}`} monthIds={[month.id]} />;
    const firstEntry = submittedEntries?.[0];
    if (!canDecide || !firstEntry) return null;
    if (isHod)
      return <BulkVerifyBar entries={selection.selectedEntries} onVerified={setChangedEntries} />;
    return (
      <Button
        icon={ListChecks}
        label={`Review ${formatCount(month.submitted_count, 'entry', 'entries')}`}
        onPress={() => openReview(firstEntry)}
      />
    );
  }

  return (
    <StackScreen
      title={formatMonth(month.month)}
      actions={<MonthBadge month={month} />}
      footer={renderFooter()}
      onRefresh={invalidateAllQueries}
    >
      <MonthFigures detail={detail} />
      {account.role === 'resident' && month.status === 'pending' && (
        <Banner
          tone="muted"
          icon={Clock}
          message={
            month.submitted_count > 0
              ? 'Waiting for your guide or head of department to review your entries.'
              : 'Waiting for your head of department to sign off.'
          }
        />
      )}
      <MissingWeeksBanner weeks={detail.missing_weeks} />
      <MonthEntries
        title="Awaiting review"
        query={submittedQuery}
        selection={isHod ? selection : undefined}
        onOpen={canDecide ? openReview : openEntry}
      />
      {submittedEntries && (
        <>
          <MonthSignatures detail={detail} />
          <MonthEntries title="Reviewed" query={reviewedQuery} onOpen={openEntry} />
        </>
      )}
      <ChangedEntriesSheet entries={changedEntries} onClose={() => setChangedEntries([])} />
    </StackScreen>
  );
}
