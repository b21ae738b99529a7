import { memo, type ReactNode } from 'react';

import { GroupLabel } from '@/components/ui/section-header';
import { formatWeekLabel, type WeekLabel } from '@/lib/entries/logbook-items';

interface LogbookWeekLabelProps extends WeekLabel {
  today: string;
  isFirst: boolean;
}

export const LogbookWeekLabel = memo(function LogbookWeekLabel({
  today,
  isFirst,
  ...label
}: LogbookWeekLabelProps): ReactNode {
  return (
    <GroupLabel
      title={formatWeekLabel(label, today)}
      className={isFirst ? 'pb-2.5 pt-1' : 'pb-2.5 pt-4'}
    />
  );
});
