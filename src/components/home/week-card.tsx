import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NEW_ENTRY_ACTION } from '@/components/entries/new-entry-action';
import { Button } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { mergeClassNames } from '@/lib/class-names';
import { formatWeek, formatWeekday, getWeekDates, getWeekStart } from '@/lib/dates';
import { formatCount } from '@/lib/text';

interface DayCellProps {
  date: string;
  entryCount: number;
  isToday: boolean;
}

function DayCell({ date, entryCount, isToday }: DayCellProps): ReactNode {
  'use memo';
  const weekday = formatWeekday(date);
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${formatCount(entryCount, 'entry', 'entries')}`}
      className={mergeClassNames(
        'flex-1 items-center rounded-xl border border-transparent py-1',
        entryCount > 0 ? 'bg-white/20' : 'bg-white/10',
        isToday && 'border-white',
      )}
    >
      <Text variant="caption" tone="white" maxFontSizeMultiplier={1.3}>
        {weekday.charAt(0)}
      </Text>
      <Text variant="strong" tone="white" maxFontSizeMultiplier={1.3} className="font-extrabold">
        {entryCount || '·'}
      </Text>
    </View>
  );
}

export function WeekCard({ dayCounts }: { dayCounts: Record<string, number> }): ReactNode {
  'use memo';
  const today = useToday();
  const weekStart = getWeekStart(today);
  const days = getWeekDates(weekStart).map((date) => ({ date, entryCount: dayCounts[date] ?? 0 }));
  const entryCount = days.reduce((total, day) => total + day.entryCount, 0);
  return (
    <GradientCard>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="secondary" tone="white" maxFontSizeMultiplier={1.5}>
            This week · {formatWeek(weekStart)}
          </Text>
          <Text variant="title" tone="white" maxFontSizeMultiplier={1.5}>
            {formatCount(entryCount, 'entry', 'entries')}
          </Text>
        </View>
        <Button {...NEW_ENTRY_ACTION} variant="onGradient" size="small" />
      </View>
      <View className="flex-row gap-1.5">
        {days.map((day) => (
          <DayCell key={day.date} {...day} isToday={day.date === today} />
        ))}
      </View>
    </GradientCard>
  );
}
