import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { usePushPermission } from '@/hooks/use-push-permission';

import { PushPermissionPanel } from './push-permission-panel';

export function PushSettingsRow(): ReactNode {
  const permission = usePushPermission();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Bell}
        tone="warning"
        title="Notifications"
        value={permission && (permission === 'granted' ? 'On' : 'Off')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title="On this device" onClose={() => setIsOpen(false)}>
        {permission && <PushPermissionPanel permission={permission} />}
      </Sheet>
    </>
  );
}
