import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CourseWeek, WeekStatus } from '@/lib/api/generated/api.schemas';
import { mergeClassNames } from '@/lib/class-names';
import { describeLoggedWeeks } from '@/lib/entries/weeks';

const STRIP_WEEK_COUNT = 12;

// A week without an entry is hollow, so that colour is not the only difference.
const STATUS_CLASS_NAMES: Record<WeekStatus, string> = {
  logged: 'bg-success/80',
  missing: 'border border-destructive',
  on_leave: 'border border-muted-foreground',
  open: 'bg-border',
};

interface WeekMarkProps {
  status: WeekStatus;
  className: string;
}

export function WeekMark({ status, className }: WeekMarkProps): ReactNode {
  return (
    <View className={mergeClassNames('rounded-[3px]', STATUS_CLASS_NAMES[status], className)} />
  );
}

/** One row with a bar for each of `weeks`. A course with fewer weeks fills only part of it. */
export function WeekStrip({ weeks }: { weeks: readonly CourseWeek[] }): ReactNode {
  return (
    <View accessible role="img" aria-label={describeLoggedWeeks(weeks)} className="flex-row gap-1">
      {weeks.map((week) => (
        <WeekMark key={week.week_start} status={week.status} className="h-2 flex-1" />
      ))}
      {weeks.length < STRIP_WEEK_COUNT && (
        <View style={{ flex: STRIP_WEEK_COUNT - weeks.length }} />
      )}
    </View>
  );
}
