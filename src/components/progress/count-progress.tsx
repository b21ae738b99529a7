import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { ProgressCount } from '@/lib/api/generated/api.schemas';

/** A bar that turns green when its requirement is met. Pending entries are a lighter shade. */
export function CountBar({ label, count }: { label: string; count: ProgressCount }): ReactNode {
  return (
    <ProgressBar
      label={label}
      value={count.achieved}
      max={count.required}
      pending={count.pending}
      tone={count.achieved >= count.required ? 'success' : 'primary'}
    />
  );
}

interface CountProgressProps {
  title: string;
  count: ProgressCount;
  countText: string;
}

/** A ListGroup row with a title, a figure and a bar. */
export function CountProgress({ title, count, countText }: CountProgressProps): ReactNode {
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text variant="secondary" className="max-w-[50%]">
          {countText}
        </Text>
      </View>
      <CountBar label={title} count={count} />
    </View>
  );
}
