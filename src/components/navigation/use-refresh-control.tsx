import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

// An offline query pauses instead of settling, so the spinner needs its own limit.
const SPINNER_TIMEOUT_MS = 8000;

/** Reloads a screen's data. The spinner stays until a returned promise settles. */
export type RefreshHandler = () => unknown;

/** Returns the pull-to-refresh control for a scroll view. Browsers have no such gesture. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refreshData = async (): Promise<void> => {
    setIsRefreshing(true);
    const timeout = setTimeout(() => setIsRefreshing(false), SPINNER_TIMEOUT_MS);
    try {
      await onRefresh();
    } finally {
      clearTimeout(timeout);
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.popover}
    />
  );
}
