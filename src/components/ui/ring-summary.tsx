import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useTextColumnStyle } from '@/hooks/use-text-column';

import { ProgressRing } from './progress';
import { Text } from './text';

interface RingSummaryProps extends ComponentProps<typeof ProgressRing> {
  /** States the fraction that the ring draws. */
  title: string;
  description: string;
}

/** A ProgressRing beside its text, which moves below the ring when it is large. */
export function RingSummary({ title, description, ...ringProps }: RingSummaryProps): ReactNode {
  const columnStyle = useTextColumnStyle(150);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
      <ProgressRing {...ringProps} />
      <View className="gap-0.5" style={columnStyle}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </View>
  );
}
