import { router, useLocalSearchParams } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';

import { AppraisalRow } from '@/components/appraisals/appraisal-row';
import { AppraisalScreen } from '@/components/appraisals/appraisal-screen';
import { QuarterPicker } from '@/components/appraisals/quarter-picker';
import { QuarterProgress } from '@/components/appraisals/quarter-progress';
import { StaleDataBanner } from '@/components/dashboard/stale-data-banner';
import { SplitView } from '@/components/navigation/split-view';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import { useQuarterAppraisals } from '@/hooks/use-appraisals';
import type { Quarter, ResidentQuarter } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import {
  canWriteAppraisal,
  getAppraisalPath,
  quarterParamsSchema,
} from '@/lib/appraisals/quarters';

function getRowPath({ resident, quarter }: ResidentQuarter): string {
  return getAppraisalPath(resident.id, quarter);
}

function selectQuarter({ year, number }: Quarter): void {
  router.setParams({ year, quarter: number });
}

export default function AppraisalsTab(): ReactNode {
  const { role } = useAccount();
  const { data: params } = quarterParamsSchema.safeParse(useLocalSearchParams());
  const quarter = params && { year: params.year, number: params.quarter };
  const query = useQuarterAppraisals(quarter);
  const rows = query.data?.results ?? [];
  const { selectedId, openDetail } = useDetailSelection('openResident', getResidentPath);
  const selectedRow = rows.find(
    (row) => row.resident.id === selectedId && !canWriteAppraisal(role, row),
  );

  function getResidentPath(residentId: string): string {
    return query.data ? getAppraisalPath(residentId, query.data.quarter) : '/appraisals';
  }

  function openRow(row: ResidentQuarter): void {
    // The form is always a route, where leaving it with unsaved input asks first.
    if (canWriteAppraisal(role, row)) router.push(getRowPath(row));
    else openDetail(row.resident.id);
  }

  return (
    <SplitView
      hasItems={rows.length > 0}
      placeholder={{
        icon: ClipboardPen,
        title: 'Choose a resident',
        message: 'Their appraisal for the quarter opens here.',
      }}
      detail={
        selectedRow && (
          <AppraisalScreen
            key={getRowPath(selectedRow)}
            residentId={selectedRow.resident.id}
            quarter={selectedRow.quarter}
          />
        )
      }
      list={
        <TabListScreen
          title="Appraisals"
          eyebrow={role === 'hod' ? 'Quarterly and AETCOM scores' : 'By the head of department'}
          actions={<NotificationBell />}
          header={
            <>
              {query.data && <StaleDataBanner query={query} />}
              <QuarterPicker quarter={quarter} onChange={selectQuarter} />
              {query.data && rows.length > 0 && <QuarterProgress appraisals={query.data} />}
            </>
          }
          layout="grouped"
          items={rows}
          getKey={getRowPath}
          renderItem={(row) => (
            <AppraisalRow row={row} selected={row === selectedRow} onPress={() => openRow(row)} />
          )}
          empty={
            <QueryState query={query} skeleton={<SummarySkeleton />}>
              {() => (
                <EmptyState
                  icon={ClipboardPen}
                  tone="warning"
                  title="Nobody to appraise yet"
                  message="A resident appears here once the college admin has linked them and their course has begun."
                />
              )}
            </QueryState>
          }
          onRefresh={invalidateAllQueries}
        />
      }
    />
  );
}
