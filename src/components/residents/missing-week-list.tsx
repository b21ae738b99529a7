import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { CourseWeek } from '@/lib/api/generated/api.schemas';
import { formatWeek } from '@/lib/dates';
import { isMissingWeek } from '@/lib/entries/weeks';

const COLLAPSED_WEEK_COUNT = 6;

/** The dates of the missing ones among `weeks`, most recent first. */
export function MissingWeekList({ weeks }: { weeks: readonly CourseWeek[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const missingWeeks = weeks.filter(isMissingWeek).reverse();
  if (missingWeeks.length === 0) return null;
  const shownWeeks = isExpanded ? missingWeeks : missingWeeks.slice(0, COLLAPSED_WEEK_COUNT);
  return (
    <View className="gap-2">
      <Text variant="label">Missing weeks</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {shownWeeks.map(({ week_start: weekStart, status }) => (
          <Badge
            key={weekStart}
            icon={CalendarX}
            tone={status === 'missing' ? 'destructive' : 'muted'}
            label={formatWeek(weekStart) + (status === 'on_leave' ? ' · On leave' : '')}
          />
        ))}
      </View>
      {shownWeeks.length < missingWeeks.length && (
        <Button
          variant="link"
          label={`Show all ${missingWeeks.length}`}
          onPress={() => setIsExpanded(true)}
          className="-my-2 self-start"
        />
      )}
    </View>
  );
}
