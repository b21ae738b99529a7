import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { AdminLogEntry } from '@/lib/api/generated/api.schemas';
import { formatTimestamp } from '@/lib/dates';

interface AdminLogRowProps {
  entry: AdminLogEntry;
  numberOfLines?: number;
}

export function AdminLogRow({ entry, numberOfLines }: AdminLogRowProps): ReactNode {
  return (
    <View className="gap-0.5 px-3.5 py-3">
      <Text numberOfLines={numberOfLines}>{entry.description}</Text>
      <Text variant="caption">
        {entry.actor_name} · {formatTimestamp(entry.created_at)}
      </Text>
    </View>
  );
}
