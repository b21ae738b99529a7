import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { ResidentQuarter } from '@/lib/api/generated/api.schemas';

export function AppraisalBadge({ row }: { row: ResidentQuarter }): ReactNode {
  if (row.appraisal?.status === 'submitted') {
    return <Badge tone="success" icon={BadgeCheck} label="Submitted" />;
  }
  if (row.appraisal && row.is_due)
    return <Badge tone="warning" icon={Pencil} label="Draft · due" />;
  if (row.appraisal) return <Badge icon={Pencil} label="Draft" />;
  if (row.is_due) return <Badge tone="warning" icon={Clock} label="Due" />;
  return <Badge icon={CircleDashed} label="Not started" />;
}
