import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useRequestPushPermission } from '@/hooks/use-push-permission';
import type { UserRole } from '@/lib/api/generated/api.schemas';
import type { PushPermission } from '@/lib/push/push-gateway';
import { showErrorToast } from '@/lib/toast';

const HAS_SETTINGS_APP = Platform.OS !== 'web';
const SETTINGS_NAME = HAS_SETTINGS_APP ? 'Settings' : 'your browser’s site settings';
const OTHER_CHANNELS = 'Reminders still reach your inbox here and your email.';

const TOPICS: Record<UserRole, string> = {
  resident: 'when an entry is verified or returned, and on Saturday if your week is empty',
  guide: 'of documents to review, and a summary of your residents on Monday',
  hod: 'of overdue months and appraisals, and a summary of your residents on Monday',
  admin: 'when people are waiting for approval or for a guide',
};

function describePermission(permission: PushPermission, role: UserRole) {
  return {
    undetermined: { title: 'Turn on notifications', message: `Get notified ${TOPICS[role]}.` },
    granted: {
      title: 'Notifications are on',
      message: `You are notified ${TOPICS[role]}. You can change this in ${SETTINGS_NAME}.`,
    },
    denied: {
      title: 'Notifications are off',
      message: `${OTHER_CHANNELS} You can allow notifications in ${SETTINGS_NAME}.`,
    },
    unsupported: { title: 'This browser can’t show notifications', message: OTHER_CHANNELS },
  }[permission];
}

interface PushPermissionPanelProps {
  permission: PushPermission;
  onDismiss?: () => void;
}

/** Explains `permission` and offers the action that changes it. Only that action prompts. */
export function PushPermissionPanel({
  permission,
  onDismiss,
}: PushPermissionPanelProps): ReactNode {
  const { title, message } = describePermission(permission, useAccount().role);
  const request = useRequestPushPermission();
  const isOff = permission === 'denied' || permission === 'unsupported';
  const action =
    permission === 'undetermined'
      ? { label: 'Turn on', onPress: requestPermission, loading: request.isPending }
      : HAS_SETTINGS_APP && { label: 'Open Settings', onPress: openSettings };

  function requestPermission(): void {
    request.mutate(undefined, {
      onError: () => showErrorToast('Couldn’t turn on notifications', `Try ${SETTINGS_NAME}.`),
    });
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={isOff ? BellOff : BellRing} tone={isOff ? 'muted' : 'primary'} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {(action || onDismiss) && (
        <View className="flex-row flex-wrap justify-end gap-2">
          {onDismiss && (
            <Button
              variant="ghost"
              size="small"
              label={action ? 'Not now' : 'Got it'}
              onPress={onDismiss}
            />
          )}
          {action && <Button size="small" className={onDismiss ? '' : 'flex-1'} {...action} />}
        </View>
      )}
    </View>
  );
}
