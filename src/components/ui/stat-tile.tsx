import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextColumnStyle } from '@/hooks/use-text-column';
import { formatNumber } from '@/lib/text';
import type { Tone } from '@/lib/theme/tones';

import { Card } from './card';
import { IconTile } from './icon';
import { Text } from './text';

interface StatTileProps {
  icon: LucideIcon;
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
}

/** A figure with its icon and label. Tiles in one `flex-row gap-3` view share its width. */
export function StatTile({ icon, label, value, tone, onPress }: StatTileProps): ReactNode {
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  const labelStyle = useTextColumnStyle(72);
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      className="flex-1 justify-between gap-1.5 p-3"
    >
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <IconTile icon={icon} tone={tone} size="small" solid />
        <View className="self-center" style={labelStyle}>
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {valueText}
      </Text>
    </Card>
  );
}
