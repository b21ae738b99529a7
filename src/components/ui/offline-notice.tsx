import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useOnline } from '@/hooks/use-online';

import { Banner } from './banner';

/** While the device is offline, says that `feature`, such as "Export", needs a connection. */
export function OfflineNotice({ feature }: { feature: string }): ReactNode {
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={`You’re offline. ${feature} needs a connection.`}
    />
  );
}
