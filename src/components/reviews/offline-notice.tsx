import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useOnline } from '@/hooks/use-online';

/** Explains the disabled buttons below it while the device is offline. */
export function OfflineNotice(): ReactNode {
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message="You’re offline. Verification needs a connection."
    />
  );
}
