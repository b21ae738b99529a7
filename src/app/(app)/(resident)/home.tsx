import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NEW_ENTRY_ACTION, OFFLINE_LOGGING_MESSAGE } from '@/components/entries/new-entry-action';
import {
  AccountAlert,
  ThesisRevisionAlert,
  UnfinishedEntryAlert,
} from '@/components/home/home-alerts';
import { HomeSummary } from '@/components/home/home-summary';
import { Shortcuts } from '@/components/home/shortcuts';
import { TabScreen } from '@/components/navigation/tab-screen';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { CategoryProgress } from '@/components/progress/category-progress';
import { UnsyncedBanner } from '@/components/sync/unsynced-banner';
import { FloatingButton } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { HomeSkeleton } from '@/components/ui/skeleton';
import { useAccount, useResidentProfile } from '@/hooks/use-account';
import { useResidentDashboard } from '@/hooks/use-resident-dashboard';
import { isAccessDenied } from '@/lib/api/errors';
import { invalidateAllQueries } from '@/lib/api/query-client';

export default function HomeScreen(): ReactNode {
  'use memo';
  const account = useAccount();
  const { specialty, course_year } = useResidentProfile();
  const query = useResidentDashboard();

  return (
    <TabScreen
      title={account.full_name}
      eyebrow={`${specialty.display_name} · Year ${course_year}`}
      actions={<NotificationBell />}
      onRefresh={invalidateAllQueries}
      // Logging needs no server data.
      floatingButton={
        !query.data && !isAccessDenied(query.error) && <FloatingButton {...NEW_ENTRY_ACTION} />
      }
    >
      <UnsyncedBanner />
      <AccountAlert />
      <UnfinishedEntryAlert />
      <QueryState
        query={query}
        skeleton={<HomeSkeleton />}
        offlineMessage={OFFLINE_LOGGING_MESSAGE}
      >
        {(dashboard) => <HomeSummary dashboard={dashboard} />}
      </QueryState>
      <ThesisRevisionAlert />
      <Shortcuts />
      {query.data && (
        <>
          <SectionHeader
            title="Competency progress"
            action={{ label: 'See all', onPress: () => router.navigate('/progress') }}
          />
          <CategoryProgress summary={query.data.progress} />
        </>
      )}
    </TabScreen>
  );
}
