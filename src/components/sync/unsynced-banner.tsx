import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useSyncState, useUnsyncedItems } from '@/hooks/use-sync';
import { mergeClassNames } from '@/lib/class-names';
import type { QueueItem } from '@/lib/sync/types';
import { formatCount } from '@/lib/text';
import { TINT_CLASS_NAMES } from '@/lib/theme/tones';

/** On a fast connection a write syncs sooner than this, and the banner never shifts the screen. */
const SYNCING_DELAY_MS = 1500;

const WAITING = { tone: 'muted', icon: CloudOff, detail: 'saved on this device' } as const;
const SYNCING = { tone: 'primary', icon: CloudUpload, detail: 'syncing…' } as const;

function UnsyncedButton({ items }: { items: QueueItem[] }): ReactNode {
  const { isSyncing, errorMessage } = useSyncState();
  const isOnline = useOnline();
  const [isDelayOver, setDelayOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDelayOver(true), SYNCING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const rejectedCount = items.filter((item) => item.rejection).length;
  if (isOnline && !errorMessage && rejectedCount === 0 && !isDelayOver) return null;

  const rejectedDetail = formatCount(rejectedCount, 'needs attention', 'need attention');
  const progress = isSyncing ? SYNCING : WAITING;
  const { tone, icon, detail } = rejectedCount
    ? ({ tone: 'destructive', icon: CircleAlert, detail: rejectedDetail } as const)
    : progress;
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/unsynced')}
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2.5 rounded-field px-3 py-2.5 active:opacity-70',
        TINT_CLASS_NAMES[tone],
      )}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <View aria-live="polite" className="flex-1 flex-row flex-wrap gap-x-1">
        <Text variant="label" tone={tone}>
          {formatCount(items.length, 'unsynced', 'unsynced')}
        </Text>
        <Text variant="label" tone={tone} className="font-semibold">
          · {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone={tone} size={18} />
    </Pressable>
  );
}

/** Counts the records with unsent writes and opens their list. Otherwise it notes being offline. */
export function UnsyncedBanner(): ReactNode {
  const items = useUnsyncedItems();
  const isOnline = useOnline();
  if (items.length > 0) return <UnsyncedButton items={items} />;
  if (isOnline) return null;
  return (
    <Banner tone="muted" icon={WifiOff} message="You’re offline · new entries will sync later" />
  );
}
