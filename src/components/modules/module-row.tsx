import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Icon, IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { ItemCountsBySource, ModuleSummary } from '@/lib/api/generated/api.schemas';
import { COUNT_SOURCE_LABELS } from '@/lib/competencies/labels';
import { getTotalCount, isStarterList } from '@/lib/modules/items';
import { formatCount, formatNumber } from '@/lib/text';

interface ModuleRowProps {
  summary: ModuleSummary;
  selected: boolean;
  onPress: () => void;
}

function describeCounts(counts: ItemCountsBySource): string {
  const details = [
    formatCount(getTotalCount(counts), 'item'),
    counts.curriculum > 0 && formatCount(counts.curriculum, 'national count'),
    counts.college > 0 && `${formatNumber(counts.college)} set by college`,
  ];
  return details.filter(Boolean).join(' · ');
}

function ModuleStatus({ counts }: { counts: ItemCountsBySource }): ReactNode {
  if (getTotalCount(counts) === 0)
    return <Badge tone="destructive" icon={TriangleAlert} label="Empty" />;
  if (isStarterList(counts)) return <Badge tone="warning" label={COUNT_SOURCE_LABELS.starter} />;
  return <Icon icon={ChevronRight} tone="muted" size={18} />;
}

export function ModuleRow({ summary, ...rowProps }: ModuleRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      title={summary.specialty.display_name}
      subtitle={describeCounts(summary.active_item_counts)}
      leading={<IconTile icon={BookOpenText} tone="academic" />}
      trailing={<ModuleStatus counts={summary.active_item_counts} />}
    />
  );
}
