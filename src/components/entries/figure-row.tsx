import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTextColumnStyle } from '@/hooks/use-text-column';
import type { MonthActivity } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';

/** A period's entries by kind, and their mean score. */
export function FigureRow({ figures }: { figures: Omit<MonthActivity, 'month'> }): ReactNode {
  const valuesByLabel = {
    Procedures: formatNumber(figures.clinical_count),
    Academic: formatNumber(figures.academic_count),
    Teaching: formatNumber(figures.teaching_count),
    'Mean score': figures.mean_score?.toFixed(1) ?? '–',
  };
  const cellStyle = useTextColumnStyle(68);
  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <View key={label} accessible style={cellStyle}>
          <Text variant="heading" className="font-extrabold">
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
