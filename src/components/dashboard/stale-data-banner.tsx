import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useOnline } from '@/hooks/use-online';

/** Warns that the data of `query` on screen could not be refreshed. */
export function StaleDataBanner({ query }: { query: UseQueryResult }): ReactNode {
  const isOnline = useOnline();
  if (!isOnline) {
    return (
      <Banner tone="muted" icon={WifiOff} message="You’re offline. This may be out of date." />
    );
  }
  if (!query.isRefetchError) return null;
  return (
    <Banner
      tone="warning"
      message="Couldn’t refresh. This may be out of date."
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
