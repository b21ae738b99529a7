import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { CountSource, type ItemCountsBySource } from '@/lib/api/generated/api.schemas';
import { mergeClassNames } from '@/lib/class-names';
import { COUNT_SOURCE_LABELS } from '@/lib/competencies/labels';
import { COUNT_SOURCE_TONES } from '@/lib/modules/items';
import { formatCount } from '@/lib/text';
import { FILL_CLASS_NAMES } from '@/lib/theme/tones';

const LEGEND_CAPTIONS: Record<CountSource, string> = {
  curriculum: 'The curriculum prints this number.',
  default: 'In the curriculum, without a number.',
  starter: 'A suggestion for the department to check.',
  college: 'Added or changed by your college.',
};

interface CountSourcesProps {
  counts: ItemCountsBySource;
}

function getUsedSources(counts: ItemCountsBySource): CountSource[] {
  return Object.values(CountSource).filter((source) => counts[source] > 0);
}

/** Shows each source's share of the items. The adjacent text gives the same figures. */
export function CountSourceBar({ counts }: CountSourcesProps): ReactNode {
  return (
    <View aria-hidden className="h-[7px] flex-row gap-[3px]">
      {getUsedSources(counts).map((source) => (
        <View
          key={source}
          className={mergeClassNames(
            'min-w-[7px] rounded-full',
            FILL_CLASS_NAMES[COUNT_SOURCE_TONES[source]],
          )}
          style={{ flex: counts[source] }}
        />
      ))}
    </View>
  );
}

export function CountSourceLegend({ counts }: CountSourcesProps): ReactNode {
  return (
    <View className="gap-2">
      {getUsedSources(counts).map((source) => (
        <View key={source} accessible className="flex-row items-center gap-2.5">
          <View
            className={mergeClassNames(
              'h-2.5 w-2.5 rounded-full',
              FILL_CLASS_NAMES[COUNT_SOURCE_TONES[source]],
            )}
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-2.5">
              <Text variant="label">{COUNT_SOURCE_LABELS[source]}</Text>
              <Text variant="label">{formatCount(counts[source], 'item')}</Text>
            </View>
            <Text variant="caption">{LEGEND_CAPTIONS[source]}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
