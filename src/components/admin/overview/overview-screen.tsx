import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AdminLogRow } from '@/components/admin/admin-log-row';
import { openPeople } from '@/components/admin/open-people';
import { TabScreen } from '@/components/navigation/tab-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ListGroup } from '@/components/ui/list-group';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { DashboardSkeleton } from '@/components/ui/skeleton';
import { StatTile } from '@/components/ui/stat-tile';
import { useAccount } from '@/hooks/use-account';
import { useCollegeOverview } from '@/hooks/use-college';
import { useWideLayout } from '@/hooks/use-wide-layout';
import type { PeopleFilter } from '@/lib/admin/people';
import type { AdminLogEntry, PeopleCounts } from '@/lib/api/generated/api.schemas';
import { mergeClassNames } from '@/lib/class-names';

import { AttentionLists } from './attention-lists';
import { SetupChecklist } from './setup-checklist';

function PeopleTiles({ counts }: { counts: PeopleCounts }): ReactNode {
  const isWide = useWideLayout();
  const pairClassName = mergeClassNames('flex-row gap-3', isWide && 'flex-1');

  function getTileProps(filter: PeopleFilter): { value: number; onPress: () => void } {
    return { value: counts[filter], onPress: () => openPeople(filter) };
  }

  return (
    <View className={mergeClassNames('gap-3', isWide && 'flex-row')}>
      <View className={pairClassName}>
        <StatTile icon={Hourglass} tone="warning" label="Waiting" {...getTileProps('waiting')} />
        <StatTile
          icon={Unlink}
          tone="destructive"
          label="No guide"
          {...getTileProps('without_guide')}
        />
      </View>
      <View className={pairClassName}>
        <StatTile icon={Stethoscope} label="Residents" {...getTileProps('residents')} />
        <StatTile
          icon={GraduationCap}
          tone="academic"
          label="Faculty"
          {...getTileProps('faculty')}
        />
      </View>
    </View>
  );
}

function RecentActions({ entries }: { entries: AdminLogEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent changes"
        action={{ label: 'Admin log', onPress: () => router.push('/admin-log') }}
      />
      <ListGroup>
        {entries.map((entry) => (
          <AdminLogRow key={entry.id} entry={entry} numberOfLines={2} />
        ))}
      </ListGroup>
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const { college } = useAccount();
  const query = useCollegeOverview();
  return (
    <TabScreen
      title="Overview"
      eyebrow={college?.name}
      actions={<NotificationBell />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {(overview) => (
          <>
            {Object.values(overview.setup).includes(false) && (
              <SetupChecklist setup={overview.setup} />
            )}
            {overview.setup.has_people && <PeopleTiles counts={overview.people_counts} />}
            <AttentionLists overview={overview} />
            <RecentActions entries={overview.recent_actions} />
          </>
        )}
      </QueryState>
    </TabScreen>
  );
}
