import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { ResidentQuarter } from '@/lib/api/generated/api.schemas';
import { getSubmittedAppraisal } from '@/lib/appraisals/quarters';
import { calculateDomainMean } from '@/lib/appraisals/scores';
import { describeEnrolment } from '@/lib/residents/standing';

import { AppraisalBadge } from './appraisal-badge';

interface AppraisalRowProps {
  row: ResidentQuarter;
  selected: boolean;
  onPress: () => void;
}

export function AppraisalRow({ row, selected, onPress }: AppraisalRowProps): ReactNode {
  const appraisal = getSubmittedAppraisal(row);
  return (
    <ListRow
      title={row.resident.full_name}
      subtitle={
        appraisal
          ? `Mean ${calculateDomainMean(appraisal)?.toFixed(1)} · AETCOM ${appraisal.aetcom_score}`
          : describeEnrolment(row.resident)
      }
      leading={<Avatar name={row.resident.full_name} />}
      trailing={<AppraisalBadge row={row} />}
      selected={selected}
      onPress={onPress}
    />
  );
}
