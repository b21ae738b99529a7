import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { DashboardTiles } from '@/components/dashboard/dashboard-tiles';
import { NoResidentsState } from '@/components/dashboard/no-residents-state';
import { EmptyFilterState, ResidentFilters } from '@/components/dashboard/resident-filters';
import { StaleDataBanner } from '@/components/dashboard/stale-data-banner';
import { StandingRow } from '@/components/dashboard/standing-row';
import { useResidentFilter } from '@/components/dashboard/use-resident-filter';
import { ComplianceReportButton } from '@/components/exports/compliance-report-button';
import { SplitView } from '@/components/navigation/split-view';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ResidentScreen } from '@/components/residents/resident-screen';
import { QueryState } from '@/components/ui/query-state';
import { ChipRowSkeleton, DashboardSkeleton, Skeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import { useFacultyDashboard } from '@/hooks/use-residents';
import { isAccessDenied } from '@/lib/api/errors';
import { invalidateAllQueries } from '@/lib/api/query-client';

export default function DashboardTab(): ReactNode {
  const { full_name: fullName, role, department } = useAccount();
  const query = useFacultyDashboard();
  const standings = query.data?.residents ?? [];
  const filterState = useResidentFilter(standings);
  const opensAtReadiness = filterState.filter === 'notReady';
  const { selectedId, openDetail } = useDetailSelection(
    'openResident',
    (id) => `/residents/${id}${opensAtReadiness ? '?segment=readiness' : ''}`,
  );
  const hasResidents = standings.length > 0;

  return (
    <SplitView
      hasItems={hasResidents}
      placeholder={{
        icon: UserRound,
        title: 'Choose a resident',
        message: 'Their activity, progress and records open here.',
      }}
      detail={
        selectedId && (
          <ResidentScreen
            key={selectedId}
            residentId={selectedId}
            opensAtReadiness={opensAtReadiness}
          />
        )
      }
      list={
        <TabListScreen
          title={fullName}
          eyebrow={[role === 'hod' ? 'Head' : 'Guide', department?.name].join(' · ')}
          actions={
            <>
              {role === 'hod' && !isAccessDenied(query.error) && <ComplianceReportButton />}
              <NotificationBell />
            </>
          }
          header={
            hasResidents && (
              <>
                <StaleDataBanner query={query} />
                {/* Without the tiles, search results fit above a phone's keyboard. */}
                {filterState.searchText === '' && <DashboardTiles standings={standings} />}
                <ResidentFilters state={filterState} />
              </>
            )
          }
          layout="grouped"
          items={filterState.selectedGroup?.standings ?? []}
          getKey={({ resident }) => resident.id}
          renderItem={(standing) => (
            <StandingRow
              standing={standing}
              selected={standing.resident.id === selectedId}
              onPress={() => openDetail(standing.resident.id)}
            />
          )}
          empty={
            <QueryState
              query={query}
              skeleton={
                <DashboardSkeleton>
                  <Skeleton className="h-12 rounded-field" />
                  <ChipRowSkeleton />
                </DashboardSkeleton>
              }
            >
              {() =>
                hasResidents ? <EmptyFilterState state={filterState} /> : <NoResidentsState />
              }
            </QueryState>
          }
          onRefresh={invalidateAllQueries}
        />
      }
    />
  );
}
