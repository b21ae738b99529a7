import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Divider, ListGroup } from '@/components/ui/list-group';
import { QueryState } from '@/components/ui/query-state';
import { RingSummary } from '@/components/ui/ring-summary';
import { GroupLabel } from '@/components/ui/section-header';
import { SummarySkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useExamReadiness } from '@/hooks/use-exam-readiness';
import type { ExamReadiness as Readiness, RequirementKey } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';

import { LaggingItemList, PaceCard } from './pace';
import { RequirementRow } from './requirement-row';

const GROUPS = ['Course certificates', 'Research', 'District residency', 'Logbook'] as const;

const GROUPS_BY_KEY: Record<RequirementKey, (typeof GROUPS)[number]> = {
  research_methodology: 'Course certificates',
  ethics_course: 'Course certificates',
  bcls: 'Course certificates',
  acls: 'Course certificates',
  research_output: 'Research',
  final_thesis: 'Research',
  drp_posting: 'District residency',
  drp_certificate: 'District residency',
  monthly_sign_offs: 'Logbook',
  appraisals: 'Logbook',
  competencies: 'Logbook',
};

function ReadinessSummary({ readiness }: { readiness: Readiness }): ReactNode {
  const { is_ready: isReady, met_count: metCount, requirements } = readiness;
  return (
    <Card>
      <RingSummary
        label="Requirements met"
        value={metCount}
        max={requirements.length}
        title={`${isReady ? 'All' : `${metCount} of`} ${requirements.length} requirements met`}
        description={`Course end date: ${formatDate(readiness.course_end_date)}`}
      />
      <Divider />
      <Text variant="caption">
        The university decides eligibility for the exam. Attendance is not tracked here.
      </Text>
    </Card>
  );
}

export function ReadinessOverview({ readiness }: { readiness: Readiness }): ReactNode {
  return (
    <>
      <ReadinessSummary readiness={readiness} />
      {readiness.pace && <PaceCard pace={readiness.pace} />}
    </>
  );
}

interface ReadinessChecklistProps {
  readiness: Readiness;
  residentId?: string;
}

export function ReadinessChecklist({ readiness, residentId }: ReadinessChecklistProps): ReactNode {
  return (
    <>
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <GroupLabel title={group} className="pt-1" />
          <ListGroup>
            {readiness.requirements
              .filter(({ key }) => GROUPS_BY_KEY[key] === group)
              .map((requirement) => (
                <RequirementRow
                  key={requirement.key}
                  requirement={requirement}
                  residentId={residentId}
                />
              ))}
          </ListGroup>
        </Fragment>
      ))}
      <LaggingItemList items={readiness.pace?.lagging_items ?? []} residentId={residentId} />
    </>
  );
}

/** The checklist and pace of `residentId`, in one column. */
export function ExamReadiness({ residentId }: { residentId: string }): ReactNode {
  const query = useExamReadiness(residentId);
  return (
    <QueryState query={query} skeleton={<SummarySkeleton />}>
      {(readiness) => (
        <>
          <ReadinessOverview readiness={readiness} />
          <ReadinessChecklist readiness={readiness} residentId={residentId} />
        </>
      )}
    </QueryState>
  );
}
