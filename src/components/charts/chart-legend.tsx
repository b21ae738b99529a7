import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export interface LegendItem {
  label: string;
  color: string;
  /** Draws an outline, so that colour is not the only difference between two series. */
  isHollow?: boolean;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, color, isHollow }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full border-2"
            style={{ borderColor: color, backgroundColor: isHollow ? undefined : color }}
          />
          <Text variant="caption" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
