import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { useMonthSummary } from '@/hooks/use-months';
import type { ResidentMonthCounts } from '@/lib/api/generated/api.schemas';
import { containsWords } from '@/lib/text';

import { MONTH_BADGES } from './month-badge';
import { MonthlyListScreen } from './monthly-list-screen';
import { NoMonthsState } from './no-months-state';
import { ResidentMonths } from './resident-months';

function CountsBadge({ counts }: { counts: ResidentMonthCounts }): ReactNode {
  const pendingCount = counts.total_count - counts.done_count;
  if (counts.overdue_count > 0)
    return <Badge {...MONTH_BADGES.overdue} label={`${counts.overdue_count} overdue`} />;
  if (counts.unsigned_count > 0)
    return <Badge {...MONTH_BADGES.pending} label={`${counts.unsigned_count} to sign`} />;
  if (pendingCount > 0)
    return <Badge {...MONTH_BADGES.pending} label={`${pendingCount} pending`} />;
  return <Badge {...MONTH_BADGES.done} label="Up to date" />;
}

export function MonthsByResident(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { selectedId, openDetail } = useDetailSelection(
    'openResident',
    (id) => `/months?residentId=${id}`,
  );
  const query = useMonthSummary();
  const residents = query.data?.residents ?? [];

  return (
    <SplitView
      hasItems={residents.length > 0}
      placeholder={{
        icon: Users,
        title: 'Choose a resident',
        message: 'Their months and sign-offs open here.',
      }}
      detail={selectedId && <ResidentMonths key={selectedId} residentId={selectedId} />}
      list={
        <MonthlyListScreen
          view="resident"
          header={
            residents.length > 0 && (
              <SearchField
                placeholder="Search residents"
                value={searchText}
                onChangeText={setSearchText}
              />
            )
          }
          items={residents.filter((row) => containsWords(row.resident_name, searchText))}
          getKey={(row) => row.resident_id}
          renderItem={(row) => (
            <ListRow
              title={row.resident_name}
              subtitle={`${row.done_count} of ${row.total_count} verified`}
              leading={<Avatar name={row.resident_name} />}
              trailing={<CountsBadge counts={row} />}
              selected={row.resident_id === selectedId}
              onPress={() => openDetail(row.resident_id)}
            >
              <ProgressBar
                label="Verified months"
                tone="success"
                value={row.done_count}
                max={row.total_count}
              />
            </ListRow>
          )}
          empty={
            <QueryState query={query}>
              {() =>
                residents.length === 0 ? (
                  <NoMonthsState />
                ) : (
                  <EmptyState
                    icon={SearchX}
                    title="No resident matches"
                    message="Try fewer letters."
                  />
                )
              }
            </QueryState>
          }
          onRefresh={query.refetch}
        />
      }
    />
  );
}
