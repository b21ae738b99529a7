import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TransferProgress({ label, progress, onCancel }: TransferProgressProps): ReactNode {
  return (
    <View className="-mt-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="secondary">{Math.floor(progress * 100)}%</Text>
        <Button variant="link" size="small" label="Cancel" onPress={onCancel} />
      </View>
      <ProgressBar label={label} value={progress} max={1} />
    </View>
  );
}
