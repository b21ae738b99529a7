import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTextColumnStyle } from '@/hooks/use-text-column';
import type { MonthActivity } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-1">
      <Text variant="heading" className="font-extrabold">
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** A period's entries by kind, and their mean score. With large text they wrap in pairs. */
export function FigureRow({ figures }: { figures: Omit<MonthActivity, 'month'> }): ReactNode {
  const pairStyle = useTextColumnStyle(142);
  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
      <View className="flex-row gap-1.5" style={pairStyle}>
        <Figure label="Procedures" value={formatNumber(figures.clinical_count)} />
        <Figure label="Academic" value={formatNumber(figures.academic_count)} />
      </View>
      <View className="flex-row gap-1.5" style={pairStyle}>
        <Figure label="Teaching" value={formatNumber(figures.teaching_count)} />
        <Figure label="Mean score" value={figures.mean_score?.toFixed(1) ?? '–'} />
      </View>
    </View>
  );
}
