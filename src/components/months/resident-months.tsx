import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RingSummary } from '@/components/ui/ring-summary';
import { ListSkeleton, SummarySkeleton } from '@/components/ui/skeleton';
import { useMonths, useMonthSummary } from '@/hooks/use-months';
import { useResidentName } from '@/hooks/use-residents';
import type { Month, MonthSummary } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { formatDate, formatMonth } from '@/lib/dates';
import { canSignOff, describeMonthEntries } from '@/lib/reviews/months';
import { formatCount } from '@/lib/text';

import { MonthBadge } from './month-badge';
import { NoMonthsState } from './no-months-state';
import { SignOffBar } from './sign-off-bar';

function SummaryCard({ summary }: { summary: MonthSummary }): ReactNode {
  const counts = summary.residents.at(0);
  const nextDate = summary.next_verification_date;
  const description = nextDate
    ? `Next verification: ${formatDate(nextDate)}`
    : 'The course has ended.';
  if (!counts) return <Banner tone="muted" message={description} />;
  return (
    <Card>
      <RingSummary
        label="Verified months"
        value={counts.done_count}
        max={counts.total_count}
        title={`${counts.done_count} of ${formatCount(counts.total_count, 'month')} verified`}
        description={description}
      />
    </Card>
  );
}

function describeMonth(month: Month): string {
  return `${describeMonthEntries(month)} · ${month.guide_signed_off_at ? 'Guide signed' : 'Guide to sign'}`;
}

/** One resident's months. Without `residentId` they are the signed-in resident's own. */
export function ResidentMonths({ residentId }: { residentId?: string }): ReactNode {
  const query = useMonths({ resident_id: residentId });
  const { data: summary } = useMonthSummary(residentId);
  const residentName = useResidentName(residentId);
  const months = query.data ?? [];
  const reviewedMonths = months.filter(canSignOff);
  return (
    <StackListScreen
      title="Monthly verification"
      subtitle={residentName}
      header={summary && <SummaryCard summary={summary} />}
      layout="grouped"
      items={months}
      getKey={(month) => month.id}
      renderItem={(month) => (
        <ListRow
          title={formatMonth(month.month)}
          subtitle={describeMonth(month)}
          trailing={<MonthBadge month={month} />}
          onPress={() => router.push(`/months/${month.id}`)}
        />
      )}
      empty={
        <QueryState query={query} skeleton={summary ? <ListSkeleton /> : <SummarySkeleton />}>
          {() => <NoMonthsState />}
        </QueryState>
      }
      pagination={query}
      onRefresh={invalidateAllQueries}
      footer={reviewedMonths.length > 0 && <SignOffBar months={reviewedMonths} />}
    />
  );
}
