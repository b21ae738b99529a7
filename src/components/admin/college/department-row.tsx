import Building2 from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Icon, IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { DepartmentDetail } from '@/lib/api/generated/api.schemas';
import { formatCount, formatNumber } from '@/lib/text';

function getWarning({ specialties, hod }: DepartmentDetail): string | null {
  if (specialties.length === 0) return 'No specialty';
  return hod ? null : 'No HOD';
}

interface DepartmentRowProps {
  department: DepartmentDetail;
  selected: boolean;
  onPress: () => void;
}

export function DepartmentRow({ department, ...rowProps }: DepartmentRowProps): ReactNode {
  const warning = getWarning(department);
  const counts = `${formatCount(department.resident_count, 'resident')} · ${formatNumber(department.faculty.length)} faculty`;
  return (
    <ListRow
      {...rowProps}
      title={department.name}
      subtitle={department.hod ? `Head: ${department.hod.full_name}\n${counts}` : counts}
      leading={<IconTile icon={Building2} />}
      trailing={
        warning ? (
          <Badge tone="warning" icon={TriangleAlert} label={warning} />
        ) : (
          <Icon icon={ChevronRight} tone="muted" size={18} />
        )
      }
    />
  );
}
