import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { usePushPermission } from '@/hooks/use-push-permission';
import { usePushPromptStore } from '@/lib/push/prompt-store';

import { PushPermissionPanel } from './push-permission-panel';

/** Offers to turn on notifications, until they are on or the user dismisses the offer. */
export function PushPrompt(): ReactNode {
  const permission = usePushPermission();
  const { isDismissed } = usePushPromptStore();
  if (isDismissed || (permission !== 'undetermined' && permission !== 'denied')) return null;
  return (
    <Card>
      <PushPermissionPanel
        permission={permission}
        onDismiss={() => usePushPromptStore.setState({ isDismissed: true })}
      />
    </Card>
  );
}
