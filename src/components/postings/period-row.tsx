import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';

import { SyncBadge } from '@/components/sync/sync-badge';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { formatDateSpan, getPeriodKind, getPostingStatus } from '@/lib/postings';
import type { LocalPeriod, Period } from '@/lib/sync/types';

import { PERIOD_KINDS, getPeriodTitle } from './period-labels';

const STATUS_BADGES = {
  planned: { label: 'Planned', tone: 'muted', icon: CalendarClock },
  ongoing: { label: 'Ongoing', tone: 'primary', icon: CircleDot },
  completed: { label: 'Completed', tone: 'success', icon: CircleCheck },
} as const;

export function PeriodIcon({ period }: { period: Period }): ReactNode {
  const { icon, tone } = PERIOD_KINDS[getPeriodKind(period)];
  return <IconTile icon={icon} tone={tone} />;
}

export function PeriodBadge({ period }: { period: LocalPeriod }): ReactNode {
  if (period.sync) return <SyncBadge state={period.sync.state} />;
  const status = getPostingStatus(period);
  const isPastLeave = status === 'completed' && getPeriodKind(period) === 'leave';
  return isPastLeave ? (
    <Badge icon={CircleCheck} label="Taken" />
  ) : (
    <Badge {...STATUS_BADGES[status]} />
  );
}

export function PeriodRow({
  period,
  onPress,
}: {
  period: LocalPeriod;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={getPeriodTitle(period)}
      subtitle={formatDateSpan(period)}
      leading={<PeriodIcon period={period} />}
      trailing={<PeriodBadge period={period} />}
      onPress={onPress}
    />
  );
}
