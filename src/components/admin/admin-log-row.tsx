import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import type { AdminLogEntry } from '@/lib/api/generated/api.schemas';
import { formatTime, formatTimestamp } from '@/lib/dates';

interface AdminLogRowProps {
  entry: AdminLogEntry;
  numberOfLines?: number;
  /** For a row below the label of its day. */
  hidesDate?: boolean;
}

export function AdminLogRow({ entry, numberOfLines, hidesDate }: AdminLogRowProps): ReactNode {
  const timeText = hidesDate ? formatTime(entry.created_at) : formatTimestamp(entry.created_at);
  return (
    <View className="flex-row items-center gap-2.5 px-3.5 py-3">
      <Avatar name={entry.actor_name} tone="success" />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={numberOfLines}>{entry.description}</Text>
        <Text variant="caption">
          {entry.actor_name} · {timeText}
        </Text>
      </View>
    </View>
  );
}
