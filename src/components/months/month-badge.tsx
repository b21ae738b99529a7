import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Month } from '@/lib/api/generated/api.schemas';

export const MONTH_BADGES = {
  done: { label: 'Verified', tone: 'success', icon: BadgeCheck },
  pending: { label: 'Pending', tone: 'warning', icon: Clock },
  overdue: { label: 'Overdue', tone: 'destructive', icon: CalendarClock },
} satisfies Record<string, ComponentProps<typeof Badge>>;

export function MonthBadge({ month }: { month: Month }): ReactNode {
  return <Badge {...MONTH_BADGES[month.is_overdue ? 'overdue' : month.status]} />;
}
