import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { CourseWeek, WeekStatus } from '@/lib/api/generated/api.schemas';
import { describeLoggedWeeks } from '@/lib/entries/weeks';

import { WeekMark } from './week-strip';

const LEGEND = [
  { status: 'missing', label: 'missing' },
  { status: 'on_leave', label: 'on leave' },
] as const;

const WeekCell = memo(function WeekCell({ status }: { status: WeekStatus }): ReactNode {
  return (
    <View className="w-[3.84%] p-px">
      <WeekMark status={status} className="h-2.5" />
    </View>
  );
});

/** Every week of a course so far, half a year to a row. */
export function CourseWeeks({ weeks }: { weeks: readonly CourseWeek[] }): ReactNode {
  'use memo';
  const legend = LEGEND.map((item) => ({
    ...item,
    weekCount: weeks.filter((week) => week.status === item.status).length,
  })).filter(({ weekCount }) => weekCount > 0);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="label" className="grow">
          {describeLoggedWeeks(weeks)}
        </Text>
        {legend.map(({ status, label, weekCount }) => (
          <View key={status} className="flex-row items-center gap-1">
            <WeekMark status={status} className="h-2.5 w-2.5" />
            <Text variant="caption">
              {weekCount} {label}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden className="-m-px flex-row flex-wrap">
        {weeks.map((week) => (
          <WeekCell key={week.week_start} status={week.status} />
        ))}
      </View>
    </View>
  );
}
