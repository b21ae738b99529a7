import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useMonths } from '@/hooks/use-months';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { formatShortMonth } from '@/lib/dates';
import { canSignOff, describeMonthEntries } from '@/lib/reviews/months';

import { MonthBadge } from './month-badge';
import { MonthChips } from './month-chips';
import { MonthScreen } from './month-screen';
import { MonthlyListScreen } from './monthly-list-screen';
import { SignOffBar } from './sign-off-bar';

const monthParamSchema = z.iso.date().nullable().catch(null);

/** Every resident's record for one calendar month, or all the months that await the user. */
export function MonthsByMonth(): ReactNode {
  const calendarMonth = monthParamSchema.parse(useLocalSearchParams().month);
  const { selectedId, openDetail } = useDetailSelection(
    'openMonth',
    (monthId) => `/months/${monthId}`,
  );
  const query = useMonths(calendarMonth ? { month: calendarMonth } : { needs_my_sign_off: true });
  const months = query.data ?? [];
  const reviewedMonths = months.filter(canSignOff);

  return (
    <SplitView
      hasItems={months.length > 0}
      placeholder={{
        icon: CalendarCheck,
        title: 'Choose a month',
        message: 'Its entries and sign-offs open here.',
      }}
      detail={selectedId && <MonthScreen key={selectedId} monthId={selectedId} />}
      list={
        <MonthlyListScreen
          view="month"
          header={
            <MonthChips
              value={calendarMonth}
              onChange={(month) => router.setParams({ month: month ?? undefined })}
            />
          }
          items={months}
          getKey={(month) => month.id}
          renderItem={(month) => (
            <ListRow
              title={month.resident_name}
              subtitle={`${formatShortMonth(month.month)} · ${canSignOff(month) ? 'Ready' : describeMonthEntries(month)}`}
              leading={<Avatar name={month.resident_name} />}
              trailing={<MonthBadge month={month} />}
              selected={month.id === selectedId}
              onPress={() => openDetail(month.id)}
            />
          )}
          empty={
            <QueryState query={query}>
              {() => (
                <EmptyState
                  icon={CheckCheck}
                  tone="success"
                  title="Nothing to sign off"
                  message="Each resident’s month appears here on the 1st of the next, and again after a late entry."
                />
              )}
            </QueryState>
          }
          pagination={query}
          onRefresh={invalidateAllQueries}
          footer={reviewedMonths.length > 0 && <SignOffBar months={reviewedMonths} />}
        />
      }
    />
  );
}
