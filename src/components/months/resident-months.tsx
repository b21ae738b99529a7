import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackListScreen } from '@/components/navigation/stack-screen';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ProgressRing } from '@/components/ui/progress';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useMonths, useMonthSummary } from '@/hooks/use-months';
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
  return (
    <Card className="flex-row items-center gap-3.5">
      {counts && (
        <ProgressRing label="Verified months" value={counts.done_count} max={counts.total_count} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="section">
          {counts
            ? `${counts.done_count} of ${formatCount(counts.total_count, 'month')} verified`
            : 'Nothing is due yet'}
        </Text>
        <Text variant="secondary">
          {nextDate ? `Next verification: ${formatDate(nextDate)}` : 'The course has ended.'}
        </Text>
      </View>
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
  const months = query.data ?? [];
  const reviewedMonths = months.filter(canSignOff);
  return (
    <StackListScreen
      title="Monthly verification"
      subtitle={residentId && summary?.residents.at(0)?.resident_name}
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
      empty={<QueryState query={query}>{() => <NoMonthsState />}</QueryState>}
      pagination={query}
      onRefresh={invalidateAllQueries}
      footer={reviewedMonths.length > 0 && <SignOffBar months={reviewedMonths} />}
    />
  );
}
