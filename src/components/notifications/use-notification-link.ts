import { router, usePathname } from 'expo-router';

import { openTab } from '@/components/navigation/open-tab';
import { findTab } from '@/components/navigation/tabs';
import { useAccount } from '@/hooks/use-account';
import { HOME_PATHS } from '@/lib/roles';

/** Returns the function that opens a notification's `path`, without duplicating an open screen. */
export function useNotificationLink(): (path: string) => void {
  const { role } = useAccount();
  const currentPath = usePathname();
  return (path) => {
    if (path === '/') openTab(HOME_PATHS[role]);
    else if (findTab(role, path)) openTab(path);
    else if (path !== currentPath) router.push(path);
  };
}
