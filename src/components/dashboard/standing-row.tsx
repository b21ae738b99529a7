import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { WeekStrip } from '@/components/weeks/week-strip';
import type { ResidentStanding } from '@/lib/api/generated/api.schemas';
import { describeEnrolment, describeMissingWeeks, listOpenWork } from '@/lib/residents/standing';

interface StandingRowProps {
  standing: ResidentStanding;
  selected: boolean;
  onPress: () => void;
}

/** The most urgent work is the badge, and the rest is a line below the weeks. */
export function StandingRow({ standing, selected, onPress }: StandingRowProps): ReactNode {
  const { resident, recent_weeks: weeks } = standing;
  const [urgentWork, ...otherWork] = listOpenWork(standing);
  const missingWeeksText = describeMissingWeeks(standing);
  return (
    <ListRow
      title={resident.full_name}
      subtitle={describeEnrolment(resident)}
      leading={
        <Avatar name={resident.full_name} tone={resident.is_enrolled ? 'primary' : 'muted'} />
      }
      trailing={urgentWork && <Badge {...urgentWork} />}
      selected={selected}
      onPress={onPress}
    >
      {weeks.length > 0 && <WeekStrip weeks={weeks} />}
      {missingWeeksText ? <Text variant="caption">Whole course: {missingWeeksText}</Text> : null}
      {otherWork.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3.5">
          {otherWork.map(({ label, tone }) => (
            <Text key={label} variant="caption" tone={tone} className="font-bold">
              {label}
            </Text>
          ))}
        </View>
      )}
    </ListRow>
  );
}
