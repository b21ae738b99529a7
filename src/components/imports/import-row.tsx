import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ImportOutcome, ImportRow } from '@/lib/api/generated/api.schemas';
import type { Tone } from '@/lib/theme/tones';

export const OUTCOME_BADGES: Record<
  ImportOutcome,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  error: { label: 'Error', icon: CircleAlert, tone: 'destructive' },
  kept: { label: 'Kept', icon: ShieldCheck, tone: 'academic' },
  updated: { label: 'Changed', icon: Pencil, tone: 'primary' },
  added: { label: 'New', icon: Plus, tone: 'success' },
  unchanged: { label: 'No change', icon: Equal, tone: 'muted' },
};

export function ImportResultRow({ row }: { row: ImportRow }): ReactNode {
  const badge = OUTCOME_BADGES[row.outcome];
  return (
    <ListRow
      title={row.title || row.location}
      subtitle={row.title ? row.location : undefined}
      trailing={<Badge {...badge} />}
    >
      {row.detail ? (
        <Text variant="secondary" className="-mt-1.5">
          {row.detail}
        </Text>
      ) : null}
      {row.messages.map((message) => (
        <Text
          key={message}
          variant="secondary"
          tone={row.outcome === 'error' ? 'destructive' : 'default'}
          className="-mt-1"
        >
          {message}
        </Text>
      ))}
    </ListRow>
  );
}
