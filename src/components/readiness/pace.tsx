import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, RowContent } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress';
import { GroupLabel } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { LaggingItem, Pace } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

const STATUS_BADGES = {
  ahead: { label: 'Ahead', tone: 'success', icon: TrendingUp },
  on_track: { label: 'On track', tone: 'success', icon: Check },
  behind: { label: 'Behind', tone: 'warning', icon: TrendingDown },
} as const;

function PaceBar({
  label,
  percent,
  tone,
}: {
  label: string;
  percent: number;
  tone: Tone;
}): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="label">{percent}%</Text>
      </View>
      <ProgressBar label={label} value={percent} max={100} tone={tone} />
    </View>
  );
}

export function PaceCard({ pace }: { pace: Pace }): ReactNode {
  const badge = STATUS_BADGES[pace.status];
  return (
    <Card>
      <RowContent title="Pace" trailing={<Badge {...badge} />} />
      <PaceBar
        label="Required entries verified"
        percent={pace.achieved_percent}
        tone={badge.tone}
      />
      <PaceBar label="Course time passed" percent={pace.elapsed_percent} tone="muted" />
    </Card>
  );
}

interface LaggingItemListProps {
  items: LaggingItem[];
  residentId?: string;
}

export function LaggingItemList({ items, residentId }: LaggingItemListProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <>
      <GroupLabel title="Furthest behind" className="pt-1" />
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.competency_id}
            title={item.title}
            subtitle={`${formatNumber(item.achieved_count)} of ${formatNumber(item.required_count)} · ${formatNumber(item.expected_count)} expected by now`}
            trailing={<Badge tone="warning" label={`${formatNumber(item.shortfall)} behind`} />}
            onPress={() =>
              router.push({
                pathname: `/competencies/${item.competency_id}`,
                params: { residentId },
              })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
