import { router, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';

import { FigureRow } from '@/components/entries/figure-row';
import { StackScreen } from '@/components/navigation/stack-screen';
import { ExamReadiness } from '@/components/readiness/exam-readiness';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { useResidentOverview } from '@/hooks/use-residents';
import type { ResidentOverview } from '@/lib/api/generated/api.schemas';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { describeEnrolment } from '@/lib/residents/standing';

import { OpenWorkList } from './open-work-list';
import { ResidentActivity } from './resident-activity';
import { ResidentProgress } from './resident-progress';
import { ResidentRecords } from './resident-records';

const SEGMENT_OPTIONS = [
  { value: 'activity', label: 'Activity' },
  { value: 'progress', label: 'Progress' },
  { value: 'records', label: 'Records' },
  { value: 'readiness', label: 'Exam' },
] as const;

function ResidentCard({ overview }: { overview: ResidentOverview }): ReactNode {
  const { resident } = overview.standing;
  const { guide, specialty } = overview.profile;
  return (
    <Card className="gap-2.5">
      <RowContent
        title={`${specialty.display_name} · ${describeEnrolment(resident)}`}
        subtitle={guide ? `Guide: ${guide.full_name}` : 'No guide linked'}
        leading={<Avatar name={resident.full_name} />}
      />
      <FigureRow figures={overview} />
    </Card>
  );
}

interface ResidentScreenProps {
  residentId: string;
  /** Applies while the route has no `segment` parameter. */
  opensAtReadiness?: boolean;
}

/** The faculty's page for one resident. */
export function ResidentScreen({ residentId, opensAtReadiness }: ResidentScreenProps): ReactNode {
  const query = useResidentOverview(residentId);
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment =
    SEGMENT_OPTIONS.find(({ value }) => value === params.segment)?.value ??
    (opensAtReadiness ? 'readiness' : 'activity');
  return (
    <StackScreen
      title={query.data?.standing.resident.full_name ?? 'Resident'}
      actions={
        query.data && (
          <Button
            variant="secondary"
            size="small"
            icon={FileDown}
            label="Export"
            onPress={() => router.push(`/export?residentId=${residentId}`)}
          />
        )
      }
      onRefresh={invalidateAllQueries}
    >
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(overview) => (
          <>
            <ResidentCard overview={overview} />
            <SegmentedControl
              label="Section"
              options={SEGMENT_OPTIONS}
              value={segment}
              onChange={(value) => router.setParams({ segment: value })}
            />
            {segment === 'activity' && (
              <>
                <OpenWorkList standing={overview.standing} />
                <ResidentActivity overview={overview} />
              </>
            )}
            {segment === 'progress' && <ResidentProgress residentId={residentId} />}
            {segment === 'records' && <ResidentRecords overview={overview} />}
            {segment === 'readiness' && <ExamReadiness residentId={residentId} />}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
