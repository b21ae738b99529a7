import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { openNewEntry } from '@/components/entries/new-entry-action';
import { Banner } from '@/components/ui/banner';
import { useAccount } from '@/hooks/use-account';
import type { CourseWeek } from '@/lib/api/generated/api.schemas';
import { formatWeek } from '@/lib/dates';

function describeLeave(weeks: readonly CourseWeek[]): string {
  const leaveCount = weeks.filter(({ status }) => status === 'on_leave').length;
  if (leaveCount === 0) return '';
  return leaveCount === weeks.length ? ' · On leave' : ` · ${leaveCount} on leave`;
}

interface MissingWeeksBannerProps {
  /** Most recent first. */
  weeks: readonly CourseWeek[];
  className?: string;
}

/** One alert for any number of missing weeks. Add opens the form on the latest working week. */
export function MissingWeeksBanner({ weeks, className }: MissingWeeksBannerProps): ReactNode {
  const isResident = useAccount().role === 'resident';
  const latestWeek = weeks.find(({ status }) => status === 'missing') ?? weeks[0];
  if (!latestWeek) return null;
  const weekText = formatWeek(latestWeek.week_start);
  const summary =
    weeks.length === 1
      ? `Missing week: ${weekText}`
      : `${weeks.length} missing weeks, latest ${weekText}`;
  const addAction = { label: 'Add', onPress: () => openNewEntry({ week: latestWeek.week_start }) };
  return (
    <Banner
      icon={CalendarX}
      tone={latestWeek.status === 'missing' ? 'destructive' : 'muted'}
      message={summary + describeLeave(weeks)}
      action={isResident ? addAction : undefined}
      className={className}
    />
  );
}
